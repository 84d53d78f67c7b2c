import type { Token } from "./tokenize.ts";

/** "not" also stands for "no", "never", "doesn’t" and the like, through the spelling variants. */
const NEGATION_STEMS = new Set(["not", "without"]);
/** A negation reaches past these, as in "doesn’t feel sore" or "no sign of pus". */
const TRANSPARENT_STEMS = new Set([
  "feel",
  "look",
  "even",
  "sign",
  "notic",
  "caus",
  "much",
  "other",
]);
const SCOPE_BREAKS = new Set([
  ".",
  "but",
  "just",
  "only",
  "and",
  "though",
  "although",
  "however",
  "except",
  "so",
]);
const MAXIMUM_LIST_LENGTH = 6;

function hasScopeBreak(token: Token): boolean {
  return token.separators.some((separator) => SCOPE_BREAKS.has(separator));
}

function findNegatedIndex(tokens: Token[], negationIndex: number): number | undefined {
  for (let index = negationIndex + 1; index < tokens.length; index++) {
    const token = tokens[index] as Token;
    if (token.startsClause || hasScopeBreak(token)) return undefined;
    if (!TRANSPARENT_STEMS.has(token.stem)) return index;
  }
  return undefined;
}

/** Returns the index of the last item of a list like "pain, itching or pus" that begins at `start`. */
function findListEnd(tokens: Token[], start: number): number {
  let end = start;
  for (let index = start + 1; index < start + MAXIMUM_LIST_LENGTH; index++) {
    const token = tokens[index];
    if (!token || hasScopeBreak(token)) break;
    // A comma after the "or" begins a new statement.
    if (end > start && token.startsClause) break;
    if (token.separators.includes("or") || token.separators.includes("nor")) end = index;
  }
  return end;
}

/**
 * Returns the indexes of the tokens that the query denies. A negation covers only the next word,
 * so "won’t stop itching" leaves "itching" alone. If that word is in `complaintIndexes`, it also
 * covers a list joined by "or".
 */
export function findNegatedIndexes(tokens: Token[], complaintIndexes: number[]): Set<number> {
  const negatedIndexes = new Set<number>();
  tokens.forEach(({ stem }, negationIndex) => {
    const start = NEGATION_STEMS.has(stem) ? findNegatedIndex(tokens, negationIndex) : undefined;
    if (start === undefined) return;
    const end = complaintIndexes.includes(start) ? findListEnd(tokens, start) : start;
    for (let index = start; index <= end; index++) negatedIndexes.add(index);
  });
  return negatedIndexes;
}
