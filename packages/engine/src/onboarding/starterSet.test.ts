import { articles, designs } from "@halfmoon/content";
import { EXPERIENCE_LEVELS, GOALS } from "../userData.ts";
import { buildStarterSet } from "./starterSet.ts";

const goalCombinations = Array.from({ length: 2 ** GOALS.length - 1 }, (_, index) =>
  GOALS.filter((_goal, bit) => (index + 1) & (1 << bit)),
);

function buildResolvedSet(profile) {
  const { designIds, articleIds } = buildStarterSet(profile, designs, articles);
  return {
    ...profile,
    designs: designs.filter(({ id }) => designIds.includes(id)),
    articles: articles.filter(({ id }) => articleIds.includes(id)),
  };
}

const starterSets = EXPERIENCE_LEVELS.flatMap((level) =>
  goalCombinations.map((goals) => buildResolvedSet({ level, goals })),
);

test("all 93 combinations of level and goals give 6 designs and 6 tips", () => {
  expect(
    starterSets.filter((set) => set.designs.length === 6 && set.articles.length === 6),
  ).toHaveLength(93);
});

test("every set has a safety article", () => {
  expect(starterSets.filter((set) => !set.articles.some(({ isSafety }) => isSafety))).toEqual([]);
});

test("no design exceeds the level's difficulty cap", () => {
  const setsOverCap = starterSets.filter((set) =>
    set.designs.some(({ difficulty }) => difficulty > EXPERIENCE_LEVELS.indexOf(set.level) + 1),
  );
  expect(setsOverCap).toEqual([]);
});

test("the color goal picks the color-led design styles", () => {
  const styles = buildResolvedSet({ level: "confident", goals: ["color"] }).designs.map(
    ({ style }) => style,
  );
  expect(new Set(styles)).toEqual(new Set(["gradient", "korean", "japanese"]));
});

test("the color goal picks color tips besides the safety article", () => {
  const otherTips = buildResolvedSet({ level: "novice", goals: ["color"] }).articles.filter(
    ({ isSafety }) => !isSafety,
  );
  expect(new Set(otherTips.map(({ category }) => category))).toEqual(new Set(["color"]));
});
