import { formatNumber } from "./formatNumber";

/** Returns "1 task" or "3 tasks". Hermes has no `Intl.PluralRules`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
