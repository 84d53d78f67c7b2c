import type { Symptom } from "@halfmoon/content";
import { sortByKeys } from "../sortByKeys.ts";
import { findKeywordMatches } from "./keywordMatches.ts";
import { findNegatedIndexes } from "./negation.ts";
import { findSpans } from "./phrases.ts";
import type { SymptomIndex } from "./symptomIndex.ts";
import { type ScoredSymptom, scoreSymptom } from "./symptomScore.ts";
import { tokenizeQuery } from "./tokenize.ts";

const MAXIMUM_RESULT_COUNT = 3;

/** A result matched only by weak keywords needs this fraction of the best score. */
const MINIMUM_WEAK_SCORE_FRACTION = 0.15;

function hasHealthSign({ symptom, isDescribed }: ScoredSymptom): boolean {
  return symptom.isHealthRisk && isDescribed;
}

function hasEmergencySign(candidate: ScoredSymptom): boolean {
  return hasHealthSign(candidate) && candidate.symptom.help?.urgency === "emergency";
}

/** Drops the candidates whose only evidence is a stray weak keyword. */
function selectPlausible(candidates: ScoredSymptom[], isOnTopic: boolean): ScoredSymptom[] {
  const bestScore = Math.max(...candidates.map(({ score }) => score));
  const isAnyDescribed = candidates.some(({ isDescribed }) => isDescribed);
  return candidates.filter(({ symptom, score, matchedWordCount, isDescribed }) => {
    if (isDescribed) return true;
    if (score < bestScore * MINIMUM_WEAK_SCORE_FRACTION) return false;
    if (!isAnyDescribed) return isOnTopic || matchedWordCount > 1;
    return !symptom.isHealthRisk || matchedWordCount > 1;
  });
}

/** "Cracked phone screen" matches nothing, but a health sign counts whatever else is mentioned. */
function selectDespiteOtherSubject(
  candidates: ScoredSymptom[],
  mentionsNails: boolean,
): ScoredSymptom[] {
  return candidates.filter(
    ({ symptom, isDescribed }) => isDescribed && (mentionsNails || symptom.isHealthRisk),
  );
}

/** Returns up to three symptoms: emergencies, then other health signs, then the best overlap. */
export function searchSymptoms(index: SymptomIndex, query: string): Symptom[] {
  const tokens = tokenizeQuery(index.lexicon, query);
  const spansByTerm = findSpans(index.phraseRules, tokens);
  const complaintIndexes = (spansByTerm.get("#complaint") ?? []).map(({ start }) => start);
  const negatedIndexes = findNegatedIndexes(tokens, complaintIndexes);
  const matchesBySymptom = findKeywordMatches(index, spansByTerm);
  const candidates = index.symptoms
    .map((symptom) =>
      scoreSymptom(symptom, matchesBySymptom.get(symptom) ?? [], tokens, negatedIndexes),
    )
    .filter(({ score }) => score > 0);

  const mentionsNails = spansByTerm.has("#nailSubject");
  // A guessed spelling must not hide results, as "texas" read as "teas" would.
  const mentionsOtherSubject = spansByTerm
    .get("#otherSubject")
    ?.some(({ start }) => !tokens[start]?.isCorrected);
  const results = mentionsOtherSubject
    ? selectDespiteOtherSubject(candidates, mentionsNails)
    : selectPlausible(candidates, mentionsNails || tokens.length === 1);
  return sortByKeys(results, (result) => [
    !hasEmergencySign(result),
    !hasHealthSign(result),
    -result.score,
  ])
    .slice(0, MAXIMUM_RESULT_COUNT)
    .map(({ symptom }) => symptom);
}
