import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { radius, spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";
import { Touchable, type TouchableProps } from "./Touchable";

interface CardProps {
  /** `list` has no vertical padding or gap, for a stack of `ListRow`s. */
  variant?: "outlined" | "muted" | "list";
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ variant = "outlined", style, children }: CardProps): ReactNode {
  const styles = useStyles(themedStyles);
  return <View style={[styles.outlined, styles[variant], style]}>{children}</View>;
}

export function TouchableCard({ style, ...props }: TouchableProps): ReactNode {
  const styles = useStyles(themedStyles);
  return <Touchable style={[styles.outlined, style]} {...props} />;
}

const themedStyles = createThemedStyles((colors) => ({
  outlined: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  muted: { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
  list: { gap: 0, paddingVertical: spacing.xs },
}));
