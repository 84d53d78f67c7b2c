import { type Lexicon, registerWord } from "./lexicon.ts";
import { appendValue, type Multimap } from "./multimap.ts";
import type { Token } from "./tokenize.ts";

/** A term is a stem, a `#group` name, or the name of a keyword's phrase. */
type Term = string;

interface PhraseRule {
  name: Term;
  /** The accepted terms for each word after the first. */
  remainingSlots: Term[][];
}

/** Rules by the term that they start with. */
export type PhraseRules = Multimap<Term, PhraseRule>;

/** An occurrence of `term` from token `start` up to, but excluding, token `end`. */
export interface Span {
  term: Term;
  start: number;
  end: number;
}

/** Adds the rule that `phrase`, such as "come|fall off", is an occurrence of `name`. */
export function addPhraseRule(
  rules: PhraseRules,
  lexicon: Lexicon,
  name: Term,
  phrase: string,
): void {
  const [firstSlot = [], ...remainingSlots] = phrase
    .split(" ")
    .map((slot) =>
      slot.split("|").map((word) => (word.startsWith("#") ? word : registerWord(lexicon, word))),
    );
  const rule = { name, remainingSlots };
  for (const term of firstSlot) appendValue(rules, term, rule);
}

/** The token indexes at which each term ends, for the terms that begin at one token. */
type EndsByTerm = Multimap<Term, number>;

/** Returns each token index at which `slots` can end when they begin at token `start`. */
function findSlotEnds(slots: Term[][], start: number, chart: EndsByTerm[]): number[] {
  let ends = [start];
  for (const slot of slots) {
    const nextEnds: number[] = [];
    for (const end of ends) {
      for (const term of slot) {
        const termEnds = chart[end]?.get(term);
        if (termEnds) nextEnds.push(...termEnds);
      }
    }
    if (nextEnds.length === 0) return nextEnds;
    ends = nextEnds;
  }
  return ends;
}

/**
 * Returns every occurrence of a stem, group or phrase in `tokens`. The tokens are read from last
 * to first, so that a rule can build on the groups that follow its first word.
 */
export function findSpans(rules: PhraseRules, tokens: Token[]): Multimap<Term, Span> {
  const spansByTerm: Multimap<Term, Span> = new Map();
  const chart: EndsByTerm[] = [];
  for (const [start, token] of [...tokens.entries()].reverse()) {
    const endsByTerm: EndsByTerm = new Map();
    const pendingSpans = [{ term: token.stem, start, end: start + 1 }];
    for (let span = pendingSpans.pop(); span; span = pendingSpans.pop()) {
      if (endsByTerm.get(span.term)?.includes(span.end)) continue;
      appendValue(endsByTerm, span.term, span.end);
      appendValue(spansByTerm, span.term, span);
      for (const { name, remainingSlots } of rules.get(span.term) ?? []) {
        for (const end of findSlotEnds(remainingSlots, span.end, chart)) {
          pendingSpans.push({ term: name, start, end });
        }
      }
    }
    // No phrase continues into a new clause.
    if (!token.startsClause) chart[start] = endsByTerm;
  }
  return spansByTerm;
}
