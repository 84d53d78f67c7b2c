import type { Design } from "@halfmoon/content";
import type { Theme } from "@/theme/useTheme";
import { mixColors } from "./pigments";

const BACKDROP_STRENGTHS = {
  light: { tintFraction: 0.3, moonOpacity: 0.42 },
  dark: { tintFraction: 0.26, moonOpacity: 0.09 },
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
