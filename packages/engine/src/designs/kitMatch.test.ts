import { designs, kitItems } from "@halfmoon/content";
import fc from "fast-check";
import { PROPERTY_OPTIONS } from "../../test/propertyOptions.ts";
import { findClosestDesign, matchDesignsToKit, suggestNextItem } from "./kitMatch.ts";

const allItemIds = kitItems.map(({ id }) => id);
const dots = { difficulty: 2, materialIds: ["lamp", "red"] };
const stripes = { difficulty: 1, materialIds: ["lamp", "blue"] };
const plaid = { difficulty: 1, materialIds: ["lamp", "blue", "tape"] };

function countReadyDesigns(ownedIds) {
  return matchDesignsToKit(designs, ownedIds).canDoNow.length;
}

test("separates complete designs from those missing exactly one item", () => {
  expect(matchDesignsToKit([dots, stripes, plaid], ["lamp", "red"])).toEqual({
    canDoNow: [dots],
    missingOne: [{ design: stripes, missingItemId: "blue" }],
  });
});

test("an empty kit matches no design", () => {
  expect(matchDesignsToKit(designs, [])).toEqual({ canDoNow: [], missingOne: [] });
});

test("the basics and three common colors complete at least four designs", () => {
  const basicIds = kitItems.filter(({ group }) => group === "basics").map(({ id }) => id);
  expect(countReadyDesigns([...basicIds, "sheer-pink", "white", "cherry"])).toBeGreaterThanOrEqual(
    4,
  );
});

test("suggests nothing when no design is one item away", () => {
  expect(suggestNextItem(matchDesignsToKit(designs, allItemIds))).toBeUndefined();
});

test("no item completes more designs than the suggested one", () => {
  const property = fc.property(
    fc.subarray(allItemIds, { minLength: 1, maxLength: 15 }),
    (missingIds) => {
      const ownedIds = allItemIds.filter((id) => !missingIds.includes(id));
      const gains = missingIds.map(
        (id) => countReadyDesigns([...ownedIds, id]) - countReadyDesigns(ownedIds),
      );
      const suggestion = suggestNextItem(matchDesignsToKit(designs, ownedIds));
      expect(suggestion?.unlockedCount ?? 0).toBe(Math.max(...gains));
    },
  );
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 40 });
});

test("the closest design has the fewest missing items, then the lowest difficulty", () => {
  expect(findClosestDesign([plaid, dots, stripes], [])).toBe(stripes);
});
