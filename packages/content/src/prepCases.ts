import prepCasesData from "../data/prepCases.json" with { type: "json" };
import type { PrepCase } from "./schemas/prepCase.ts";

export type { PrepCase };

export const prepCases = prepCasesData as PrepCase[];
