import colorRoundsData from "../data/colorRounds.json" with { type: "json" };
import type { ColorRound } from "./schemas/colorRound.ts";

export type { ColorRound };

export const colorRounds = colorRoundsData as ColorRound[];
