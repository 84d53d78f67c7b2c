import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";

export const TABS = [
  { routeName: "index", label: "Home", icon: "home" },
  { routeName: "train", label: "Train", icon: "locate" },
  { routeName: "designs", label: "Designs", icon: "color-palette" },
  { routeName: "tips", label: "Tips", icon: "bulb" },
] as const;

export function TabBar({ state, navigateToTab }: BottomTabBarProps): ReactNode {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, label, icon }) => {
        const route = state.routes.find(({ name }) => name === routeName);
        const isActive = route === state.routes[state.index];
        const color = isActive ? "accent" : "textSecondary";
        return (
          <Touchable
            key={routeName}
            role="tab"
            label={label}
            aria-selected={isActive}
            onPress={() => route && navigateToTab(route.key)}
            style={styles.tab}
          >
            <Icon name={isActive ? icon : `${icon}-outline`} size={24} color={color} />
            <Text variant="label" color={color} maxFontSizeMultiplier={1.4}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: "center", paddingTop: spacing.sm, paddingBottom: spacing.xs },
}));
