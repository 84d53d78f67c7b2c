import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import type { Tone } from "@/theme/colors";
import { radius } from "@/theme/tokens";
import { createThemedStyles, useStyles, useTheme } from "@/theme/useTheme";

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Omit it when adjacent text already states the value; the bar is then decorative. */
  label?: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  fraction,
  label,
  tone = "accent",
  style,
}: ProgressBarProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, fraction) * 100);
  const accessibilityProps = label
    ? ({
        accessible: true,
        role: "progressbar",
        "aria-label": label,
        "aria-valuemin": 0,
        "aria-valuemax": 100,
        "aria-valuenow": percent,
      } as const)
    : { "aria-hidden": true };
  return (
    <View {...accessibilityProps} style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  track: {
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
    overflow: "hidden",
  },
  fill: { height: "100%", borderRadius: radius.pill },
}));
