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

type ThemedStyles<Styles> = (theme: Theme) => Readonly<Styles>;

/** Builds the style sheet of a scheme on its first use. Call it at module level. */
export function createThemedStyles<const Styles extends StyleMap>(
  buildStyles: (colors: ThemeColors) => Styles,
): ThemedStyles<Styles> {
  const sheets: Partial<Record<Theme["scheme"], Readonly<Styles>>> = {};
  return ({ scheme, colors }) => {
    sheets[scheme] ??= StyleSheet.create(buildStyles(colors));
    return sheets[scheme];
  };
}

export function useStyles<Styles>(getStyles: ThemedStyles<Styles>): Readonly<Styles> {
  return getStyles(useTheme());
}
