import { distance } from "fastest-levenshtein";
import { getStem, isSearchWord, type Lexicon, listSimilarWords } from "./lexicon.ts";

const MINIMUM_PREFIX_LENGTH = 3;
const MINIMUM_SHORT_KEYWORD_TYPO_LENGTH = 3;
const MINIMUM_SWAP_LENGTH = 4;
const MINIMUM_STEM_TYPO_LENGTH = 4;
const MINIMUM_ONE_TYPO_LENGTH = 5;
const MINIMUM_DROPPED_LETTER_LENGTH = 7;
const MINIMUM_VARIANT_TYPO_LENGTH = 7;
const MINIMUM_INITIAL_TYPO_LENGTH = 6;
const MINIMUM_TWO_TYPO_LENGTH = 8;
const MINIMUM_JOINED_WORD_LENGTH = 3;
const MAXIMUM_CORRECTABLE_LENGTH = 24;
const ALPHABET = [..."abcdefghijklmnopqrstuvwxyz"];

/** Repairs stretched letters ("itchyyy") and a mistyped "-ing" ("liftng"). */
function findRepairedWord(lexicon: Lexicon, word: string): string | undefined {
  return [
    word.replace(/(.)\1{2,}/g, "$1$1"),
    word.replace(/(.)\1+$|(.)\2{2,}/g, "$1$2"),
    word.replace(/(.{3})(ng|in|ig|ign|nig|img|ibg|inf|inh|ung|ong|iing)$/, "$1ing"),
  ].find((repaired) => repaired !== word && isSearchWord(lexicon, repaired));
}

function findShortestCompletion(lexicon: Lexicon, prefix: string): string | undefined {
  if (prefix.length < MINIMUM_PREFIX_LENGTH) return undefined;
  return listSimilarWords(lexicon, prefix)
    .filter((candidate) => candidate.startsWith(prefix))
    .sort((first, second) => first.length - second.length)[0];
}

/** Returns the keyword word that `root` inflects: "flak" gives "flake", and "chipp" gives "chip". */
function findBaseWord(lexicon: Lexicon, root: string): string | undefined {
  const undoubledRoot = root.at(-1) === root.at(-2) ? root.slice(0, -1) : root;
  return [root, `${root}e`, undoubledRoot].find((word) => lexicon.stemsByWord.has(word));
}

/** Restores a letter that was dropped before an inflection, as in "floding" or "rinkles". */
function findDroppedLetterWord(lexicon: Lexicon, word: string): string | undefined {
  const root = word.replace(/(ing|ed|es|s)$/, "");
  if (root === word || word.length < MINIMUM_DROPPED_LETTER_LENGTH) return undefined;
  for (let index = root.length; index >= 0; index--) {
    for (const letter of ALPHABET) {
      // An unstemmed keyword such as "yellowing" differs in meaning from its base word.
      const restoredWord = word.slice(0, index) + letter + word.slice(index);
      if (lexicon.unstemmedWords.has(restoredWord)) return restoredWord;

      const baseWord = findBaseWord(lexicon, root.slice(0, index) + letter + root.slice(index));
      if (baseWord !== undefined) return baseWord;
    }
  }
  return undefined;
}

/** Levenshtein distance counts two swapped letters as two edits, so swaps are tried directly. */
function listLetterSwaps(word: string): string[] {
  return [...word.slice(1)].map(
    (letter, index) => word.slice(0, index) + letter + word.charAt(index) + word.slice(index + 2),
  );
}

function findSwappedWord(lexicon: Lexicon, word: string): string | undefined {
  if (word.length < MINIMUM_SWAP_LENGTH) return undefined;
  return listLetterSwaps(word).find((swapped) => isSearchWord(lexicon, swapped));
}

function isWithinDistance(first: string, second: string, maximumDistance: number): boolean {
  return (
    Math.abs(first.length - second.length) <= maximumDistance &&
    distance(first, second) <= maximumDistance
  );
}

/** Returns whether `word` is one edit from `candidate` and has the same first letter. */
function hasOneTypo(word: string, candidate: string): boolean {
  return word[0] === candidate[0] && isWithinDistance(word, candidate, 1);
}

/** Repairs one typo in a spelling variant, as in "sweling" for "swelling". */
function findMistypedVariant(lexicon: Lexicon, word: string): string | undefined {
  if (word.length < MINIMUM_VARIANT_TYPO_LENGTH) return undefined;
  return [...lexicon.replacements.keys()].find((variant) => hasOneTypo(word, variant));
}

/** Repairs one typo in a word of `#shortKeyword`, as in "eey" or "blak". */
function findShortKeyword(lexicon: Lexicon, word: string): string | undefined {
  if (word.length < MINIMUM_SHORT_KEYWORD_TYPO_LENGTH) return undefined;
  const swaps = listLetterSwaps(word);
  return lexicon.shortKeywords.find(
    (keyword) => swaps.includes(keyword) || hasOneTypo(word, keyword),
  );
}

/** Compares whole words first, then stems, which covers inflections that no keyword spells out. */
function findOneTypoWord(lexicon: Lexicon, word: string): string | undefined {
  if (word.length < MINIMUM_ONE_TYPO_LENGTH) return undefined;
  const candidates = listSimilarWords(lexicon, word);
  const nearWords = candidates.filter((candidate) => isWithinDistance(word, candidate, 1));
  // A dropped letter is the most common typo, so the longest candidate wins.
  if (nearWords.length > 0)
    return nearWords.sort((first, second) => second.length - first.length)[0];

  const stem = getStem(lexicon, word);
  if (stem === word || stem.length < MINIMUM_STEM_TYPO_LENGTH) return undefined;
  return candidates.find((candidate) => isWithinDistance(stem, getStem(lexicon, candidate), 1));
}

function findInitialTypoWord(lexicon: Lexicon, word: string): string | undefined {
  if (word.length < MINIMUM_INITIAL_TYPO_LENGTH) return undefined;
  for (const ending of [word.slice(1), word]) {
    const initial = ALPHABET.find((letter) => lexicon.stemsByWord.has(letter + ending));
    if (initial) return initial + ending;
  }
  return undefined;
}

function findTwoTypoWord(lexicon: Lexicon, word: string): string | undefined {
  if (word.length < MINIMUM_TWO_TYPO_LENGTH) return undefined;
  return listSimilarWords(lexicon, word).find(
    (candidate) =>
      candidate.length >= MINIMUM_TWO_TYPO_LENGTH - 1 && isWithinDistance(word, candidate, 2),
  );
}

/** Splits words typed without a space, such as "topcoat" or "wontcure". */
function splitJoinedWords(lexicon: Lexicon, word: string): string[] | undefined {
  const { stemsByWord, replacements, stopWords } = lexicon;
  for (let index = word.length - MINIMUM_JOINED_WORD_LENGTH; index >= 2; index--) {
    const head = word.slice(0, index);
    const isHeadKnown = stemsByWord.has(head) || replacements.has(head) || stopWords.has(head);
    if (isHeadKnown && isSearchWord(lexicon, word.slice(index))) return [head, word.slice(index)];
  }
  return undefined;
}

/**
 * Returns the known words that `word` most likely stands for, or `word` itself.
 * `isUnfinished` also allows a completion, for the word that is being typed.
 */
export function correctSpelling(lexicon: Lexicon, word: string, isUnfinished: boolean): string[] {
  const isCorrectable =
    word.length <= MAXIMUM_CORRECTABLE_LENGTH && !lexicon.ordinaryWords.has(word);
  if (!isCorrectable || isSearchWord(lexicon, word)) return [word];

  const likelyWord =
    (isUnfinished ? findShortestCompletion(lexicon, word) : undefined) ??
    findRepairedWord(lexicon, word) ??
    findMistypedVariant(lexicon, word) ??
    findDroppedLetterWord(lexicon, word) ??
    findSwappedWord(lexicon, word) ??
    findOneTypoWord(lexicon, word) ??
    findShortKeyword(lexicon, word);
  if (likelyWord !== undefined) return [likelyWord];

  return (
    splitJoinedWords(lexicon, word) ?? [
      findInitialTypoWord(lexicon, word) ?? findTwoTypoWord(lexicon, word) ?? word,
    ]
  );
}
