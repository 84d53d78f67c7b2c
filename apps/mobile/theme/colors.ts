/** Semantic hues. Each has a text color and a `…Tint` background on which that text stays readable. */
export type Tone = "accent" | "success" | "error" | "warning" | "info" | "secondaryAccent";

export type ThemeColors = Record<
  | Tone
  | `${Tone}Tint`
  | "background"
  | "surface"
  | "surfaceMuted"
  | "border"
  | "textPrimary"
  | "textSecondary",
  string
>;

export type ColorToken = keyof ThemeColors;

export const lightColors: ThemeColors = {
  background: "#fcfaf8",
  surface: "#ffffff",
  surfaceMuted: "#f5eeea",
  border: "#e8e1dc",
  textPrimary: "#32302f",
  textSecondary: "#68625e",
  accent: "#a23f5c",
  accentTint: "#f9e6eb",
  success: "#3d7048",
  successTint: "#e6f1e4",
  error: "#b23a26",
  errorTint: "#fbe6e0",
  warning: "#8a5a12",
  warningTint: "#fbefd9",
  info: "#2a6288",
  infoTint: "#e2eef5",
  secondaryAccent: "#5d47a0",
  secondaryAccentTint: "#ebe6f7",
};

export const darkColors: ThemeColors = {
  background: "#161314",
  surface: "#221e1f",
  surfaceMuted: "#2b2526",
  border: "#383132",
  textPrimary: "#f1ebe8",
  textSecondary: "#b5aca8",
  accent: "#f0a3b8",
  accentTint: "#43262f",
  success: "#9bd0a2",
  successTint: "#233627",
  error: "#f79c8a",
  errorTint: "#44231d",
  warning: "#ecc27a",
  warningTint: "#3d2f18",
  info: "#9ccbea",
  infoTint: "#1e3240",
  secondaryAccent: "#c0b0f0",
  secondaryAccentTint: "#302848",
};

/** The background of color rounds in both themes, because a background shifts perceived color. */
export const NEUTRAL_BACKGROUND = "#f0f0f0";
