import { designs } from "@halfmoon/content";
import { interleaveDesignStyles } from "./designOrder.ts";

test("keeps every design", () => {
  expect(new Set(interleaveDesignStyles(designs))).toEqual(new Set(designs));
});

test("starts with one easy design of each style", () => {
  const firstDesigns = interleaveDesignStyles(designs).slice(0, 7);
  expect(new Set(firstDesigns.map(({ style }) => style)).size).toBe(7);
  expect(firstDesigns.filter(({ difficulty }) => difficulty > 1)).toEqual([]);
});
