import type { Design } from "@halfmoon/content";
import { mixColors } from "@halfmoon/engine";
import type { Theme } from "@/theme/useTheme";

/** The moon stays pale in the dark theme, so that deep skin and black polish stand out on it. */
const BACKDROP_MIXES = {
  light: { backgroundFraction: 0.44, moonFraction: 0.28, moonBaseHex: "#ffffff" },
  dark: { backgroundFraction: 0.24, moonFraction: 0.42, moonBaseHex: "#d8d3d3" },
};

/** Returns the background behind a design and the disc behind its hand, tinted with the design's hue. */
export function getBackdrop(
  { backdropHex }: Design,
  { scheme, colors }: Theme,
): { backgroundColor: string; discColor: string } {
  const { backgroundFraction, moonFraction, moonBaseHex } = BACKDROP_MIXES[scheme];
  return {
    backgroundColor: mixColors(colors.surface, backdropHex, backgroundFraction),
    discColor: mixColors(moonBaseHex, backdropHex, moonFraction),
  };
}
