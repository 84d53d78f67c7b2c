import fc from "fast-check";
import { PROPERTY_OPTIONS } from "../../test/propertyOptions.ts";
import { calculateChoiceScore, shuffleItems } from "./choiceTask.ts";

test.each([
  ["cherry", 100],
  ["poppy", 0],
])("option %s scores %d", (optionId, expectedScore) => {
  expect(calculateChoiceScore({ correctId: "cherry" }, optionId)).toBe(expectedScore);
});

test("a shuffle can reverse the items", () => {
  expect(shuffleItems([1, 2, 3], () => 0.99)).toEqual([3, 2, 1]);
});

test("a shuffle keeps every item once", () => {
  const randomValue = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });
  fc.assert(
    fc.property(fc.array(randomValue, { minLength: 4, maxLength: 4 }), (randomValues) => {
      const remainingValues = [...randomValues];
      expect(shuffleItems([1, 2, 3, 4], () => remainingValues.pop()).sort()).toEqual([1, 2, 3, 4]);
    }),
    PROPERTY_OPTIONS,
  );
});
