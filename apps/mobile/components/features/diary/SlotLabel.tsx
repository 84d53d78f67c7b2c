import type { PhotoSlot } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { radius, spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";
import { SLOT_LABELS } from "./diaryText";

interface SlotLabelProps {
  slot: PhotoSlot;
  side?: "left" | "right";
  maximumFontScale?: number;
}

/** "Before" or "After" in a top corner of the photo that is its parent. */
export function SlotLabel({
  slot,
  side = "left",
  maximumFontScale = 1.5,
}: SlotLabelProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View style={[styles.label, styles[side]]}>
      <Text variant="label" maxFontSizeMultiplier={maximumFontScale}>
        {SLOT_LABELS[slot]}
      </Text>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  label: {
    position: "absolute",
    top: spacing.sm,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs - 1,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  left: { left: spacing.sm },
  right: { right: spacing.sm },
}));
