import { buildAccuracyTrend } from "./accuracyTrend.ts";

const TODAY = "2026-06-10";

test("an area without practice has no trend", () => {
  expect(buildAccuracyTrend([], TODAY)).toBeNull();
});

test("each point is the rounded area score of its day", () => {
  const days = [
    { date: "2026-06-08", recentScores: [0] },
    { date: "2026-06-09", recentScores: [100, 100, 0] },
  ];
  expect(buildAccuracyTrend(days, TODAY).points).toEqual([
    { date: "2026-06-08", score: 0 },
    { date: "2026-06-09", score: 67 },
  ]);
});

test.each([
  ["2026-06-03", false],
  ["2026-06-02", true],
])("a trend that ends on %s has isStale %s", (date, expected) => {
  expect(buildAccuracyTrend([{ date, recentScores: [80] }], TODAY).isStale).toBe(expected);
});
