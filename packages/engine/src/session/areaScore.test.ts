import { calculateAreaScore } from "./areaScore.ts";

test("an area without attempts scores 50", () => {
  expect(calculateAreaScore([])).toBe(50);
});

test("fewer than 10 attempts give their mean", () => {
  expect(calculateAreaScore([100, 0, 80])).toBe(60);
});

test("only the newest 10 attempts count", () => {
  expect(calculateAreaScore([...Array(10).fill(100), 0])).toBe(100);
});
