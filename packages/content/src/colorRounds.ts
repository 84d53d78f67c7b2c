import colorRoundsData from "../data/colorRounds.json" with { type: "json" };
import type { ColorOption, ColorRound } from "./schemas/colorRound.ts";

export type { ColorMeasure, ColorPicture } from "./schemas/colorRound.ts";
export type { ColorOption, ColorRound };

export const colorRounds = colorRoundsData as ColorRound[];

/** Returns the round's reference color, if it has one, followed by the option's own colors. */
export function getOptionColors(round: ColorRound, option: ColorOption): string[] {
  return [round.referenceHex, option.hex, ...(option.palette ?? [])].filter(
    (hex) => hex !== undefined,
  );
}
