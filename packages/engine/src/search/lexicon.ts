import { searchVocabulary } from "@halfmoon/content";
import { stemmer } from "stemmer";
import { appendValue, type Multimap } from "./multimap.ts";

/** The words that the search knows. */
export interface Lexicon {
  stopWords: Set<string>;
  unstemmedWords: Set<string>;
  /** Maps a spelling variant to its standard words. */
  replacements: Map<string, string[]>;
  /** Correctly spelled words that no keyword uses. */
  ordinaryWords: Set<string>;
  /** Words that health signs depend on, corrected below the general length limits. */
  shortKeywords: string[];
  /** Maps each keyword word to its stem. */
  stemsByWord: Map<string, string>;
  stems: Set<string>;
  /** Keyword words by their first two letters. */
  wordsByPrefix: Multimap<string, string>;
  /** Keyword words by their first letter and the last letter of their stem. */
  wordsByOuterLetters: Multimap<string, string>;
}

/** Returns a lexicon of the general vocabulary. `registerWord` adds the keyword words. */
export function createLexicon(): Lexicon {
  const { stopWords, unstemmedWords, spellingVariants, ordinaryWords, synonymGroups } =
    searchVocabulary;
  return {
    stopWords: new Set(stopWords),
    unstemmedWords: new Set(unstemmedWords),
    replacements: new Map(
      Object.entries(spellingVariants).flatMap(([standard, variants]) =>
        variants.map((variant) => [variant, standard.split(" ")]),
      ),
    ),
    ordinaryWords: new Set(ordinaryWords.join(" ").split(" ")),
    shortKeywords: synonymGroups["#shortKeyword"] ?? [],
    stemsByWord: new Map(),
    stems: new Set(),
    wordsByPrefix: new Map(),
    wordsByOuterLetters: new Map(),
  };
}

export function getStem(lexicon: Lexicon, word: string): string {
  return lexicon.stemsByWord.get(word) ?? stemmer(word);
}

function getOuterLetters(stem: string): string {
  return stem.charAt(0) + stem.slice(-1);
}

/** Adds `word` to `lexicon` and returns its stem. */
export function registerWord(lexicon: Lexicon, word: string): string {
  const knownStem = lexicon.stemsByWord.get(word);
  if (knownStem !== undefined) return knownStem;

  const stem = lexicon.unstemmedWords.has(word) ? word : stemmer(word);
  lexicon.stemsByWord.set(word, stem);
  lexicon.stems.add(stem);
  appendValue(lexicon.wordsByPrefix, word.slice(0, 2), word);
  appendValue(lexicon.wordsByOuterLetters, getOuterLetters(stem), word);
  return stem;
}

/**
 * Returns the keyword words worth comparing with `word`. A typo after the first letter leaves
 * either the first two letters or the outer letters of the stem unchanged.
 */
export function listSimilarWords(lexicon: Lexicon, word: string): string[] {
  return [
    ...(lexicon.wordsByPrefix.get(word.slice(0, 2)) ?? []),
    ...(lexicon.wordsByOuterLetters.get(getOuterLetters(getStem(lexicon, word))) ?? []),
  ];
}

/** Returns whether `word` is a keyword word in any inflection, a stop word or a variant. */
export function isSearchWord(lexicon: Lexicon, word: string): boolean {
  return (
    lexicon.stopWords.has(word) ||
    lexicon.replacements.has(word) ||
    lexicon.stems.has(getStem(lexicon, word))
  );
}
