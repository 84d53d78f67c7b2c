import type { Design } from "@halfmoon/content";
import type { Theme } from "@/theme/useTheme";
import { mixColors } from "./pigments";

/** The moon stays pale in the dark theme, so that deep skin and black polish stand out on it. */
const BACKDROP_MIXES = {
  light: { groundFraction: 0.44, moonFraction: 0.28, moonBaseHex: "#ffffff" },
  dark: { groundFraction: 0.24, moonFraction: 0.42, moonBaseHex: "#d8d3d3" },
};

/** Returns the ground behind a design and the disc behind its hand, tinted with the design's hue. */
export function getBackdrop(
  { backdropHex }: Design,
  { scheme, colors }: Theme,
): { backgroundColor: string; moonColor: string } {
  const { groundFraction, moonFraction, moonBaseHex } = BACKDROP_MIXES[scheme];
  return {
    backgroundColor: mixColors(colors.surface, backdropHex, groundFraction),
    moonColor: mixColors(moonBaseHex, backdropHex, moonFraction),
  };
}
