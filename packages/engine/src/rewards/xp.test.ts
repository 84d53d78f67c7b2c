import fc from "fast-check";
import { PROPERTY_OPTIONS } from "../../test/propertyOptions.ts";
import { calculateTaskXp, getXpLevelProgress } from "./xp.ts";

test.each([
  [0, 0],
  [74, 7],
  [75, 8],
  [100, 10],
])("a score of %d earns %d XP", (score, expectedXp) => {
  expect(calculateTaskXp(score)).toBe(expectedXp);
});

test.each([
  [0, "Novice"],
  [299, "Novice"],
  [300, "Apprentice"],
  [900, "Practitioner"],
  [2000, "Pro Start"],
])("%d XP is level %s", (xp, expectedName) => {
  expect(getXpLevelProgress(xp).level.name).toBe(expectedName);
});

test("the fraction measures progress within the level", () => {
  expect(getXpLevelProgress(600).fraction).toBe(0.5);
});

test("the fraction stays between 0 and 1", () => {
  fc.assert(
    fc.property(fc.nat(5000), (xp) => {
      const { fraction } = getXpLevelProgress(xp);
      return fraction >= 0 && fraction <= 1;
    }),
    PROPERTY_OPTIONS,
  );
});
