import type { Symptom } from "@halfmoon/content";
import { calculateSum } from "../math/statistics.ts";
import { applyExclusions, type KeywordMatch } from "./keywordMatches.ts";
import type { Token } from "./tokenize.ts";

/** A denied fault still counts a little, because "without streaks" is a question about streaks. */
const NEGATED_WEIGHT_FACTOR = 0.3;

export interface ScoredSymptom {
  symptom: Symptom;
  score: number;
  matchedWordCount: number;
  /** Matched by more than weak keywords. For a health symptom, that means by one of its signs. */
  isDescribed: boolean;
}

/** Sums the weights of the distinct words that match. Each counts once, for its best keyword. */
export function scoreSymptom(
  symptom: Symptom,
  matches: KeywordMatch[],
  tokens: Token[],
  negatedIndexes: Set<number>,
): ScoredSymptom {
  const weightsByStem = new Map<string | undefined, number>();
  let isDescribed = false;
  for (const { keyword, spans } of applyExclusions(matches)) {
    const isNegated = spans.some(({ start }) => negatedIndexes.has(start));
    if (isNegated && symptom.isHealthRisk) continue;

    isDescribed ||= keyword.kind !== "weakKeywords";
    const weight = keyword.weight * (isNegated ? NEGATED_WEIGHT_FACTOR : 1);
    for (const { start } of spans) {
      const stem = tokens[start]?.stem;
      weightsByStem.set(stem, Math.max(weight, weightsByStem.get(stem) ?? 0));
    }
  }
  const score = calculateSum([...weightsByStem.values()]);
  return { symptom, score, matchedWordCount: weightsByStem.size, isDescribed };
}
