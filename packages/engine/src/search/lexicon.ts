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
  /** Maps each keyword word to its stem. */
  stemsByWord: Map<string, string>;
  stems: Set<string>;
  /** Keyword words by first letter: the candidates for a correction. */
  wordsByInitial: Multimap<string, string>;
}

/** Returns a lexicon of the general vocabulary. `registerWord` adds the keyword words. */
export function createLexicon(): Lexicon {
  const { stopWords, unstemmedWords, spellingVariants, ordinaryWords } = searchVocabulary;
  return {
    stopWords: new Set(stopWords),
    unstemmedWords: new Set(unstemmedWords),
    replacements: new Map(
      Object.entries(spellingVariants).flatMap(([standard, variants]) =>
        variants.map((variant) => [variant, standard.split(" ")]),
      ),
    ),
    ordinaryWords: new Set(ordinaryWords.join(" ").split(" ")),
    stemsByWord: new Map(),
    stems: new Set(),
    wordsByInitial: new Map(),
  };
}

export function getStem(lexicon: Lexicon, word: string): string {
  return lexicon.stemsByWord.get(word) ?? stemmer(word);
}

/** Adds `word` to `lexicon` and returns its stem. */
export function registerWord(lexicon: Lexicon, word: string): string {
  const knownStem = lexicon.stemsByWord.get(word);
  if (knownStem !== undefined) return knownStem;

  const stem = lexicon.unstemmedWords.has(word) ? word : stemmer(word);
  lexicon.stemsByWord.set(word, stem);
  lexicon.stems.add(stem);
  appendValue(lexicon.wordsByInitial, word.charAt(0), word);
  return stem;
}

/** Returns whether `word` is a keyword word in any inflection, a stop word or a variant. */
export function isSearchWord(lexicon: Lexicon, word: string): boolean {
  return (
    lexicon.stopWords.has(word) ||
    lexicon.replacements.has(word) ||
    lexicon.stems.has(getStem(lexicon, word))
  );
}
