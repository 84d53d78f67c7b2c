import { getStem, type Lexicon } from "./lexicon.ts";
import { correctSpelling } from "./spelling.ts";

export const MAXIMUM_QUERY_LENGTH = 300;

const CLAUSE_BREAKS = new Set([",", ".", "but", "though", "although", "however", "except"]);

export interface Token {
  stem: string;
  /** The stop words and punctuation between the previous token and this one. */
  separators: string[];
  startsClause: boolean;
  /** The query does not contain this word as typed. */
  isCorrected: boolean;
}

/** Returns lowercase words without accents or apostrophes, with "," and "." for punctuation. */
export function splitWords(text: string): string[] {
  const normalizedText = text
    .slice(0, MAXIMUM_QUERY_LENGTH)
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['‘’ʼ`\u00ad\u200b]/g, "")
    .replace(/[!?;:()\n–—]| - /g, ".")
    .replace(/\//g, " or ");
  return normalizedText.match(/[a-z0-9]+|[,.]/g) ?? [];
}

export function tokenizeQuery(lexicon: Lexicon, query: string): Token[] {
  const typedWords = splitWords(query);
  const unfinishedIndex = /\s$/.test(query) ? -1 : typedWords.length - 1;
  const words = typedWords
    .flatMap((word, index) => correctSpelling(lexicon, word, index === unfinishedIndex))
    .flatMap((word) => lexicon.replacements.get(word) ?? word);

  const tokens: Token[] = [];
  let separators: string[] = [];
  for (const word of words) {
    if (lexicon.stopWords.has(word) || CLAUSE_BREAKS.has(word)) {
      separators.push(word);
      continue;
    }
    tokens.push({
      stem: getStem(lexicon, word),
      separators,
      startsClause: separators.some((separator) => CLAUSE_BREAKS.has(separator)),
      isCorrected: !typedWords.includes(word),
    });
    separators = [];
  }
  return tokens;
}
