import { SKIN_TONES, type SkinTone } from "@halfmoon/content";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SKIN_PALETTES } from "@/components/drawing/skinTones";
import { radius, sizes, spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";
import { Touchable } from "./Touchable";

interface SkinTonePickerProps {
  /** `null` selects no swatch. */
  value: SkinTone | null;
  onChange: (tone: SkinTone) => void;
}

export function SkinTonePicker({ value, onChange }: SkinTonePickerProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View role="radiogroup" aria-label="Skin tone" style={styles.group}>
      {SKIN_TONES.map((tone) => {
        const { name, center, edge } = SKIN_PALETTES[tone];
        return (
          <Touchable
            key={tone}
            role="radio"
            label={`${name} skin`}
            aria-checked={tone === value}
            onPress={() => onChange(tone)}
            style={[styles.ring, tone === value && styles.selectedRing]}
          >
            <View style={[styles.swatch, { backgroundColor: center, borderColor: edge }]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  group: { flexDirection: "row", justifyContent: "center", gap: spacing.sm },
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: "transparent",
  },
  selectedRing: { borderColor: colors.textPrimary },
  swatch: { flex: 1, borderRadius: radius.pill, borderWidth: 1 },
}));
