import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";
import type { ColorToken } from "@/theme/colors";
import { typography } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

type TextVariant = keyof typeof typography;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: "center" | "right";
}

/** League Spartan sits high in its line by this fraction of the font size. */
const BASELINE_OFFSET = 0.08;

/** Headings are large already; at 200% one word would no longer fit a line. */
const HEADING_SCALE_LIMITS: Partial<Record<TextVariant, number>> = {
  title: 1.3,
  heading: 1.5,
  subheading: 1.8,
};

const variantStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typography).map(([variant, style]) => [
      variant,
      { ...style, includeFontPadding: false, top: Math.round(style.fontSize * BASELINE_OFFSET) },
    ]),
  ),
);

const nestedStyles = StyleSheet.create({
  strong: { fontFamily: typography.bodyStrong.fontFamily },
});

export function Text({
  variant = "body",
  color = "textPrimary",
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={HEADING_SCALE_LIMITS[variant]}
      style={[variantStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

/** Bold words inside a `Text`. */
export function Strong({ children }: { children: ReactNode }): ReactNode {
  return <NativeText style={nestedStyles.strong}>{children}</NativeText>;
}
