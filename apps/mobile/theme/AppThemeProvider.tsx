import type { ThemePreference } from "@halfmoon/engine";
import { NavigationBar } from "expo-navigation-bar";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useLayoutEffect } from "react";
import { useColorScheme } from "react-native";
import { type Theme, ThemeContext, themes } from "./useTheme";

interface AppThemeProviderProps {
  preference: ThemePreference;
  /** Applies the theme to what the operating system draws: sheets, pickers and the keyboard. */
  applyNativeTheme: (preference: ThemePreference, backgroundColor: string) => void;
  children: ReactNode;
}

function buildNavigationTheme({ scheme, colors }: Theme): typeof DefaultTheme {
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
    },
  };
}

export function AppThemeProvider({
  preference,
  applyNativeTheme,
  children,
}: AppThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const theme = themes[preference === "system" ? systemScheme : preference];

  const systemBarStyle = theme.scheme === "dark" ? "light" : "dark";

  useLayoutEffect(() => {
    applyNativeTheme(preference, theme.colors.background);
  }, [applyNativeTheme, preference, theme]);

  return (
    <ThemeContext value={theme}>
      <ThemeProvider value={buildNavigationTheme(theme)}>
        <StatusBar style={systemBarStyle} />
        <NavigationBar style={systemBarStyle} />
        {children}
      </ThemeProvider>
    </ThemeContext>
  );
}
