import { designs } from "@halfmoon/content";
import fc from "fast-check";
import { PROPERTY_OPTIONS } from "../../test/propertyOptions.ts";
import {
  DESIGN_FILTER_FIELDS,
  filterDesigns,
  hasActiveFilter,
  toggleFilterValue,
} from "./designFilters.ts";

const easyOval = { difficulty: 1, shape: "oval" };
const easySquare = { difficulty: 1, shape: "square" };
const hardAlmond = { difficulty: 3, shape: "almond" };
const samples = [easyOval, easySquare, hardAlmond];

test("matches every design when no value is selected", () => {
  expect(filterDesigns(samples, { shape: [] })).toEqual(samples);
});

test("combines values of one field with OR", () => {
  expect(filterDesigns(samples, { shape: ["oval", "almond"] })).toEqual([easyOval, hardAlmond]);
});

test("combines fields with AND", () => {
  expect(filterDesigns(samples, { shape: ["oval", "almond"], difficulty: [1] })).toEqual([
    easyOval,
  ]);
});

test("toggling a value keeps the other selections", () => {
  expect(toggleFilterValue({ shape: ["oval"], difficulty: [1] }, "shape", "square")).toEqual({
    shape: ["oval", "square"],
    difficulty: [1],
  });
});

test("deselecting the last value leaves no active filter", () => {
  expect(hasActiveFilter(toggleFilterValue({ shape: ["oval"] }, "shape", "oval"))).toBe(false);
});

test("a design matches any filters built from its own values", () => {
  const property = fc.property(
    fc.constantFrom(...designs),
    fc.subarray([...DESIGN_FILTER_FIELDS]),
    (design, fields) => {
      const filters = Object.fromEntries(fields.map((field) => [field, [design[field]]]));
      expect(filterDesigns(designs, filters)).toContain(design);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});
