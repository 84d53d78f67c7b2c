import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";

interface ScreenProps {
  header?: ReactNode;
  /** Actions pinned above the home bar. */
  footer?: ReactNode;
  /** `fixed` adds no scrolling or padding, for a screen that brings its own list or canvas. */
  body?: "scrolling" | "fixed";
  /** The tab bar already clears the home bar. */
  isTab?: boolean;
  children: ReactNode;
}

/** Content padding of a scrolling screen. Pass it to a `FlatList` inside a `fixed` one. */
export const screenStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
});

export function Screen({
  header,
  footer,
  body = "scrolling",
  isTab = false,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }]}
    >
      {header}
      {body === "scrolling" ? (
        <ScrollView
          contentContainerStyle={screenStyles.content}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          tabIndex={0}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
