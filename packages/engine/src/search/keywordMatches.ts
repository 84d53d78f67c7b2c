import type { Symptom } from "@halfmoon/content";
import { appendValue, type Multimap } from "./multimap.ts";
import type { Span } from "./phrases.ts";
import type { Keyword, SymptomIndex } from "./symptomIndex.ts";

/** The most tokens that may lie between a keyword's first phrase and each of its others. */
const MAXIMUM_PHRASE_GAP = 5;

export interface KeywordMatch {
  keyword: Keyword;
  /** One span for each phrase of the keyword. */
  spans: Span[];
}

/** Returns the token count between two spans, which is negative if they overlap. */
function measureGap(first: Span, second: Span): number {
  return Math.max(first.start - second.end, second.start - first.end);
}

/** Returns `anchor` with the nearest span of each other phrase, if all are within reach. */
function collectNearbySpans(
  anchor: Span,
  phraseNames: string[],
  spansByTerm: Multimap<string, Span>,
): Span[] | undefined {
  const spans = [anchor];
  for (const name of phraseNames.slice(1)) {
    let nearestSpan: Span | undefined;
    let nearestGap = MAXIMUM_PHRASE_GAP + 1;
    for (const span of spansByTerm.get(name) ?? []) {
      const gap = measureGap(anchor, span);
      if (gap >= 0 && gap < nearestGap) {
        nearestSpan = span;
        nearestGap = gap;
      }
    }
    if (!nearestSpan) return undefined;
    spans.push(nearestSpan);
  }
  return spans;
}

export function findKeywordMatches(
  index: SymptomIndex,
  spansByTerm: Multimap<string, Span>,
): Multimap<Symptom, KeywordMatch> {
  const matchesBySymptom: Multimap<Symptom, KeywordMatch> = new Map();
  spansByTerm.forEach((anchors, term) => {
    for (const keyword of index.keywordsByFirstPhrase.get(term) ?? []) {
      const { symptom, phraseNames } = keyword;
      if (!phraseNames.every((name) => spansByTerm.has(name))) continue;
      for (const anchor of anchors) {
        const spans = collectNearbySpans(anchor, phraseNames, spansByTerm);
        if (spans) appendValue(matchesBySymptom, symptom, { keyword, spans });
      }
    }
  });
  return matchesBySymptom;
}

/** Drops the exclusions, and each match with a phrase inside an exclusion's first phrase. */
export function applyExclusions(matches: KeywordMatch[]): KeywordMatch[] {
  const excludedSpans = matches
    .filter(({ keyword }) => keyword.kind === "exclusions")
    .flatMap(({ spans }) => spans.slice(0, 1));
  const isExcluded = (span: Span): boolean =>
    excludedSpans.some(({ start, end }) => start <= span.start && span.end <= end);
  return matches.filter(({ spans }) => !spans.some(isExcluded));
}
