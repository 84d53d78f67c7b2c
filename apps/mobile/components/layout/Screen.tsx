import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";

interface ScreenProps {
  header?: ReactNode;
  /** Actions pinned above the home bar. */
  footer?: ReactNode;
  /**
   * `fixed` adds no scrolling or padding, for a screen that brings its own list or canvas. `list`
   * does the same and extends under the home bar, for a list styled with `useListContentStyle`.
   */
  body?: "scrolling" | "fixed" | "list";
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

/** Content padding of a list that scrolls under the home bar. */
export function useListContentStyle(): ViewStyle {
  return { ...screenStyles.content, paddingBottom: useSafeAreaInsets().bottom + spacing.xl };
}

export function Screen({
  header,
  footer,
  body = "scrolling",
  isTab = false,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const listContentStyle = useListContentStyle();
  const isUnderHomeBar = body !== "fixed" && !footer && !isTab;
  const paddingBottom = isTab || isUnderHomeBar ? 0 : insets.bottom;
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom }]}>
      {header}
      {body === "scrolling" ? (
        <ScrollView
          contentContainerStyle={isUnderHomeBar ? listContentStyle : screenStyles.content}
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
