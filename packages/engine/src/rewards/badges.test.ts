import { allTasks, badges, getTasksOfType, selfCheckItems, shapeTasks } from "@halfmoon/content";
import { calculateBadgeProgress, findNewBadges } from "./badges.ts";

const NO_FACTS = {
  tasks: allTasks,
  designs: [{ id: "dots", steps: ["a", "b", "c", "d"] }],
  selfCheckItems,
  taskRecords: {},
  streak: 0,
  tickedStepCounts: {},
  diaryEntryCount: 0,
  tickedSelfCheckIds: [],
};

function withScores(tasks, bestScore) {
  return { taskRecords: Object.fromEntries(tasks.map(({ id }) => [id, { bestScore }])) };
}

function withPassedTasks(type, taskCount) {
  return withScores(
    getTasksOfType(type)
      .slice(0, taskCount)
      .map(({ task }) => task),
    100,
  );
}

function withSelfCheckTicks(tickCount) {
  return { tickedSelfCheckIds: selfCheckItems.slice(0, tickCount).map(({ id }) => id) };
}

describe.each([
  ["firstSession", { streak: 0 }, { streak: 1 }],
  ["weekStreak", { streak: 6 }, { streak: 7 }],
  ["monthStreak", { streak: 29 }, { streak: 30 }],
  [
    "fiveShapes",
    withScores(
      shapeTasks.filter(({ shape }) => shape !== "oval"),
      100,
    ),
    withScores(shapeTasks.slice(0, 5), 80),
  ],
  ["steadyHand", withScores(shapeTasks, 94), withScores(shapeTasks.slice(0, 1), 95)],
  ["sharpEye", withPassedTasks("mistake", 14), withPassedTasks("mistake", 15)],
  ["colorSense", withPassedTasks("color", 29), withPassedTasks("color", 30)],
  ["safeHands", withPassedTasks("prep", 19), withPassedTasks("prep", 20)],
  ["finishedDesign", { tickedStepCounts: { dots: 3 } }, { tickedStepCounts: { dots: 4 } }],
  ["firstPhoto", { diaryEntryCount: 0 }, { diaryEntryCount: 1 }],
  ["portfolio", { diaryEntryCount: 9 }, { diaryEntryCount: 10 }],
  ["selfCheckDone", withSelfCheckTicks(11), withSelfCheckTicks(12)],
])("%s", (badgeId, factsBelow, factsAtThreshold) => {
  test("is not earned just below its threshold", () => {
    expect(findNewBadges({ ...NO_FACTS, ...factsBelow }, [])).not.toContain(badgeId);
  });

  test("is earned at its threshold", () => {
    expect(findNewBadges({ ...NO_FACTS, ...factsAtThreshold }, [])).toContain(badgeId);
  });
});

test("an earned badge is not awarded again", () => {
  expect(findNewBadges({ ...NO_FACTS, streak: 1 }, ["firstSession"])).toEqual([]);
});

test("every badge in the content has a rule", () => {
  expect(Object.keys(calculateBadgeProgress(NO_FACTS))).toEqual(badges.map(({ id }) => id));
});
