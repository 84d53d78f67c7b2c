import { getShapeGeometry, PHOTO_SLOTS } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { View } from "react-native";
import { BareNail } from "@/components/drawing/BareNail";
import { Drawing } from "@/components/drawing/Drawing";
import { Finger } from "@/components/drawing/Finger";
import { HalfMoonLayers } from "@/components/drawing/HalfMoonLayers";
import { Nail } from "@/components/drawing/Nail";
import { Text } from "@/components/ui/Text";
import { useSkinTone } from "@/state/preferences";
import { radius, spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";
import { SLOT_LABELS } from "./diaryText";

const VIEW_BOX = { x: -130, y: -240, width: 260, height: 320 };

/** Two photo prints of one nail: bare, then painted. */
export function EmptyDiaryPicture(): ReactNode {
  const styles = useStyles(themedStyles);
  const skinTone = useSkinTone("tan");
  const nails = {
    before: (
      <Nail geometry={getShapeGeometry("softSquare", 150)} finish="matte">
        <BareNail skinTone={skinTone} />
      </Nail>
    ),
    after: (
      <Nail geometry={getShapeGeometry("almond")}>
        <HalfMoonLayers />
      </Nail>
    ),
  };
  return (
    <View aria-hidden style={styles.prints}>
      {PHOTO_SLOTS.map((slot) => (
        <View key={slot} style={[styles.print, styles[`${slot}Print`]]}>
          <View style={[styles.picture, styles[`${slot}Picture`]]}>
            <Drawing viewBox={VIEW_BOX} align="bottom">
              <Finger skinTone={skinTone} />
              {nails[slot]}
            </Drawing>
          </View>
          <Text variant="label" color="textSecondary" align="center" allowFontScaling={false}>
            {SLOT_LABELS[slot]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  prints: { flexDirection: "row", paddingBottom: spacing.lg },
  print: {
    width: 124,
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  beforePrint: { transform: [{ translateX: 4 }, { translateY: 6 }, { rotate: "-6deg" }] },
  afterPrint: { transform: [{ translateX: -4 }, { rotate: "5deg" }] },
  picture: { aspectRatio: 4 / 5, borderRadius: spacing.sm, overflow: "hidden" },
  beforePicture: { backgroundColor: colors.surfaceMuted },
  afterPicture: { backgroundColor: colors.accentTint },
}));
