import { type Symptom, searchVocabulary } from "@halfmoon/content";
import { createLexicon, type Lexicon } from "./lexicon.ts";
import { appendValue, type Multimap } from "./multimap.ts";
import { addPhraseRule, type PhraseRules } from "./phrases.ts";

const KEYWORD_WEIGHTS = { strongKeywords: 7, keywords: 3, weakKeywords: 1.4, exclusions: 0 };

type KeywordKind = keyof typeof KEYWORD_WEIGHTS;

const KEYWORD_KINDS = Object.keys(KEYWORD_WEIGHTS) as KeywordKind[];

export interface Keyword {
  symptom: Symptom;
  kind: KeywordKind;
  /** What each matched phrase adds to the score. */
  weight: number;
  /** The names of the phrases that must all occur near each other, in any order. */
  phraseNames: string[];
}

export interface SymptomIndex {
  symptoms: readonly Symptom[];
  lexicon: Lexicon;
  phraseRules: PhraseRules;
  keywordsByFirstPhrase: Multimap<string, Keyword>;
}

function countWeakKeywordUses(symptoms: readonly Symptom[]): Map<string, number> {
  const useCounts = new Map<string, number>();
  for (const keyword of symptoms.flatMap(({ weakKeywords }) => weakKeywords)) {
    useCounts.set(keyword, (useCounts.get(keyword) ?? 0) + 1);
  }
  return useCounts;
}

export function buildSymptomIndex(symptoms: readonly Symptom[]): SymptomIndex {
  const lexicon = createLexicon();
  const phraseRules: PhraseRules = new Map();
  const keywordsByFirstPhrase: Multimap<string, Keyword> = new Map();
  const registeredNames = new Set<string>();
  const weakUseCounts = countWeakKeywordUses(symptoms);

  function registerPhrase(phrase: string): string {
    // The quotes keep a phrase's name apart from the stem with the same spelling.
    const name = `"${phrase}"`;
    if (!registeredNames.has(name)) addPhraseRule(phraseRules, lexicon, name, phrase);
    registeredNames.add(name);
    return name;
  }

  for (const [groupName, phrases] of Object.entries(searchVocabulary.synonymGroups)) {
    for (const phrase of phrases) addPhraseRule(phraseRules, lexicon, groupName, phrase);
  }
  for (const symptom of symptoms) {
    for (const kind of KEYWORD_KINDS) {
      for (const keyword of symptom[kind]) {
        const phraseNames = keyword.split(" + ").map(registerPhrase);
        // The more symptoms share a weak keyword, the less it says about any of them.
        const useCount = kind === "weakKeywords" ? (weakUseCounts.get(keyword) ?? 1) : 1;
        const weight = KEYWORD_WEIGHTS[kind] / Math.sqrt(useCount);
        appendValue(keywordsByFirstPhrase, phraseNames[0], { symptom, kind, weight, phraseNames });
      }
    }
  }
  return { symptoms, lexicon, phraseRules, keywordsByFirstPhrase };
}
