import { formatDateKey } from "@halfmoon/engine";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { BadgeEmblem } from "@/components/drawing/BadgeEmblem";
import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Sheet } from "@/components/ui/Sheet";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import type { BadgeStatus } from "@/state/badgeProgress";
import { spacing } from "@/theme/tokens";
import { describeBadgeProgress } from "./progressText";

interface BadgeSheetProps {
  badge: BadgeStatus;
  onClose: () => void;
}

/** Opens on mount, and calls `onClose` once it has left the screen. */
export function BadgeSheet({ badge, onClose }: BadgeSheetProps): ReactNode {
  const [isOpen, setIsOpen] = useState(true);
  const { id, name, rule, earnedDate, current, required } = badge;
  const fraction = current / required;
  return (
    <Sheet title={name} isOpen={isOpen} onClose={onClose}>
      <View style={styles.badge}>
        <BadgeEmblem badgeId={id} height={112} isLocked={earnedDate === null} fraction={fraction} />
        <View style={styles.details}>
          <Text>{rule}</Text>
          {earnedDate ? (
            <Tag
              tone="success"
              icon="checkmark"
              label={`Earned ${formatDateKey(earnedDate, "MMMM D, YYYY")}`}
            />
          ) : (
            <>
              <ProgressBar fraction={fraction} />
              <Text variant="secondary" color="textSecondary">
                {`${describeBadgeProgress(badge)} so far`}
              </Text>
            </>
          )}
        </View>
      </View>
      <Button variant="secondary" label="Close" onPress={() => setIsOpen(false)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  details: { flex: 1, gap: spacing.sm },
});
