import type { BadgeId } from "@halfmoon/content";
import { clampValue } from "@halfmoon/engine";
import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { BadgeEmblem } from "@/components/drawing/BadgeEmblem";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { BadgeStatus } from "@/state/badgeProgress";
import { useToday } from "@/state/today";
import { spacing } from "@/theme/tokens";
import { BadgeSheet } from "./BadgeSheet";
import { describeBadgeProgress, formatShortDate } from "./progressText";

/** The window width that one column needs at the default text size. */
const COLUMN_WIDTH = 92;

interface BadgeTileProps {
  badge: BadgeStatus;
  columnCount: number;
  onOpen: (badgeId: BadgeId) => void;
}

function BadgeTile({ badge, columnCount, onOpen }: BadgeTileProps): ReactNode {
  const today = useToday();
  const isLocked = badge.earnedDate === null;
  const detail = badge.earnedDate
    ? formatShortDate(badge.earnedDate, today)
    : describeBadgeProgress(badge);
  return (
    <Touchable
      label={`${badge.name}, ${detail}, ${isLocked ? "locked" : "earned"}`}
      onPress={() => onOpen(badge.id)}
      style={[styles.tile, { width: `${Math.floor(100 / columnCount)}%` }]}
    >
      <BadgeEmblem
        badgeId={badge.id}
        height={72}
        isLocked={isLocked}
        fraction={badge.current / badge.required}
      />
      <Text variant="label" align="center" maxFontSizeMultiplier={1.7} style={styles.name}>
        {badge.name}
      </Text>
      <Text
        variant="label"
        color={isLocked ? "textSecondary" : "success"}
        align="center"
        maxFontSizeMultiplier={1.7}
      >
        {detail}
      </Text>
    </Touchable>
  );
}

export function BadgeGrid({ badges }: { badges: readonly BadgeStatus[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const [openBadgeId, setOpenBadgeId] = useState<BadgeId>();
  const openBadge = badges.find(({ id }) => id === openBadgeId);
  const earnedCount = badges.filter(({ earnedDate }) => earnedDate !== null).length;
  const columnCount = clampValue(Math.floor(width / (COLUMN_WIDTH * fontScale)), 2, 4);
  return (
    <>
      <SectionHeader title="Badges" detail={`${earnedCount} of ${badges.length}`} />
      <View style={styles.grid}>
        {badges.map((badge) => (
          <BadgeTile
            key={badge.id}
            badge={badge}
            columnCount={columnCount}
            onOpen={setOpenBadgeId}
          />
        ))}
      </View>
      {openBadge && <BadgeSheet badge={openBadge} onClose={() => setOpenBadgeId(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", rowGap: spacing.lg },
  tile: { alignItems: "center" },
  name: { marginTop: spacing.xs },
});
