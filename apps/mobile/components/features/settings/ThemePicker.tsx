import { THEME_PREFERENCES, type ThemePreference } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { ThemeColors } from "@/theme/colors";
import { radius, spacing } from "@/theme/tokens";
import { themes, useTheme } from "@/theme/useTheme";

const THEME_NAMES: Record<ThemePreference, string> = {
  light: "Light",
  dark: "Dark",
  system: "System",
};

/** A miniature of Home in `colors`. */
function ScreenMiniature({ colors, style }: { colors: ThemeColors; style?: ViewStyle }): ReactNode {
  return (
    <View style={[styles.miniature, { backgroundColor: colors.surfaceMuted }, style]}>
      <View style={[styles.card, { backgroundColor: colors.surface }]}>
        <View style={[styles.line, { width: "40%", backgroundColor: colors.accent }]} />
        <View style={[styles.line, { width: "85%", backgroundColor: colors.border }]} />
        <View style={[styles.button, { backgroundColor: colors.textPrimary }]} />
      </View>
    </View>
  );
}

function ThemePreview({ preference }: { preference: ThemePreference }): ReactNode {
  if (preference !== "system") {
    return (
      <View style={styles.preview}>
        <ScreenMiniature colors={themes[preference].colors} />
      </View>
    );
  }
  return (
    <View style={styles.preview}>
      <View style={styles.half}>
        <ScreenMiniature colors={themes.light.colors} style={styles.doubleWidth} />
      </View>
      <View style={[styles.half, styles.rightHalf]}>
        <ScreenMiniature colors={themes.dark.colors} style={styles.doubleWidth} />
      </View>
    </View>
  );
}

interface ThemePickerProps {
  value: ThemePreference;
  onChange: (preference: ThemePreference) => void;
}

export function ThemePicker({ value, onChange }: ThemePickerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.group}>
      {THEME_PREFERENCES.map((preference) => {
        const isSelected = preference === value;
        return (
          <Touchable
            key={preference}
            role="radio"
            label={`${THEME_NAMES[preference]} theme`}
            aria-checked={isSelected}
            onPress={() => onChange(preference)}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && { borderColor: colors.textPrimary }]}>
              <ThemePreview preference={preference} />
            </View>
            <Text
              variant={isSelected ? "secondaryStrong" : "secondary"}
              color={isSelected ? "textPrimary" : "textSecondary"}
              align="center"
              maxFontSizeMultiplier={1.6}
            >
              {THEME_NAMES[preference]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", gap: spacing.xs },
  option: { flex: 1, gap: spacing.xs },
  ring: { padding: 2, borderRadius: radius.card, borderWidth: 2, borderColor: "transparent" },
  preview: { flexDirection: "row", borderRadius: radius.control, overflow: "hidden" },
  half: { width: "50%", overflow: "hidden" },
  rightHalf: { alignItems: "flex-end" },
  doubleWidth: { width: "200%" },
  miniature: { width: "100%", padding: spacing.sm + 2 },
  card: { gap: 5, padding: spacing.sm, borderRadius: 7 },
  line: { height: 5, borderRadius: radius.pill },
  button: { height: 11, marginTop: 3, borderRadius: 4 },
});
