import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { darkColors, lightColors, type ThemeColors } from "./colors";

export interface Theme {
  scheme: "light" | "dark";
  colors: ThemeColors;
}

export const themes: Record<Theme["scheme"], Theme> = {
  light: { scheme: "light", colors: lightColors },
  dark: { scheme: "dark", colors: darkColors },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

type StyleMap = Parameters<typeof StyleSheet.create>[0];

type ThemedStyles<Styles> = Record<Theme["scheme"], Readonly<Styles>>;

/** Builds one style sheet per scheme. Call it at module level. */
export function createThemedStyles<const Styles extends StyleMap>(
  buildStyles: (colors: ThemeColors) => Styles,
): ThemedStyles<Styles> {
  return {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
}

export function useStyles<Styles>(themedStyles: ThemedStyles<Styles>): Readonly<Styles> {
  return themedStyles[useTheme().scheme];
}
