import type { Design } from "@halfmoon/content";
import type { Theme } from "@/theme/useTheme";
import { mixColors } from "./pigments";

const BACKDROP_STRENGTHS = {
  light: { tintFraction: 0.44, moonOpacity: 0.36 },
  // The disc is bright enough for deep skin and black polish to stand out against it.
  dark: { tintFraction: 0.38, moonOpacity: 0.34 },
};

/** Returns the ground behind a design: the theme's surface, tinted with the design's own hue. */
export function getBackdrop(
  design: Design,
  { scheme, colors }: Theme,
): { backgroundColor: string; moonOpacity: number } {
  const { tintFraction, moonOpacity } = BACKDROP_STRENGTHS[scheme];
  return {
    backgroundColor: mixColors(colors.surface, design.backdropHex, tintFraction),
    moonOpacity,
  };
}
