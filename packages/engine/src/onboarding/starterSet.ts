import type { Article, Design } from "@halfmoon/content";
import { interleaveLists } from "../interleaveLists.ts";
import { sortByKeys } from "../sortByKeys.ts";
import { EXPERIENCE_LEVELS, type Goal, type Profile, type StarterSet } from "../userData.ts";

const STARTER_ITEM_COUNT = 6;

const GOAL_STYLES: Record<Goal, Design["style"][]> = {
  shapes: ["french", "minimal"],
  color: ["gradient", "korean", "japanese"],
  prepSafety: ["minimal", "korean"],
  designs: ["stamping", "3d", "japanese"],
  firstClients: ["french", "minimal", "gradient"],
};

const GOAL_CATEGORIES: Record<Goal, Article["category"][]> = {
  shapes: ["shapesAndFiling", "filesAndBits"],
  color: ["color"],
  prepSafety: ["prep", "curingAndLifting", "filesAndBits"],
  designs: ["color", "curingAndLifting"],
  firstClients: ["firstClients", "prep"],
};

/** Orders `items` round-robin over `preferredGroups`, followed by all other items. */
function rankByGroups<Item, Group>(
  items: readonly Item[],
  preferredGroups: readonly Group[],
  getGroup: (item: Item) => Group,
): Item[] {
  const lists = preferredGroups.map((group) => items.filter((item) => getGroup(item) === group));
  return [...new Set([...interleaveLists(lists), ...items])];
}

function pickDesigns(
  designs: readonly Design[],
  { level, goals }: Pick<Profile, "level" | "goals">,
): Design[] {
  const maximumDifficulty = EXPERIENCE_LEVELS.indexOf(level) + 1;
  const candidates = sortByKeys(
    designs.filter(({ difficulty }) => difficulty <= maximumDifficulty),
    ({ difficulty }) => [maximumDifficulty - difficulty],
  );
  const styles = interleaveLists(goals.map((goal) => GOAL_STYLES[goal]));
  return rankByGroups(candidates, styles, ({ style }) => style).slice(0, STARTER_ITEM_COUNT);
}

function pickArticles(articles: readonly Article[], goals: readonly Goal[]): Article[] {
  const categories = interleaveLists(goals.map((goal) => GOAL_CATEGORIES[goal]));
  const rankedArticles = rankByGroups(articles, categories, ({ category }) => category);
  const topArticles = rankedArticles.slice(0, STARTER_ITEM_COUNT);
  if (topArticles.some(({ isSafety }) => isSafety)) return topArticles;

  const safetyArticles = rankedArticles.filter(({ isSafety }) => isSafety);
  return [...topArticles.slice(0, -1), ...safetyArticles.slice(0, 1)];
}

export function buildStarterSet(
  profile: Pick<Profile, "level" | "goals">,
  designs: readonly Design[],
  articles: readonly Article[],
): StarterSet {
  return {
    designIds: pickDesigns(designs, profile).map(({ id }) => id),
    articleIds: pickArticles(articles, profile.goals).map(({ id }) => id),
  };
}
