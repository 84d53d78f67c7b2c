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

function createScoreFacts(tasks, bestScore) {
  return { taskRecords: Object.fromEntries(tasks.map(({ id }) => [id, { bestScore }])) };
}

function createPassedTaskFacts(type, taskCount) {
  return createScoreFacts(
    getTasksOfType(type)
      .slice(0, taskCount)
      .map(({ task }) => task),
    100,
  );
}

function createSelfCheckFacts(tickCount) {
  return { tickedSelfCheckIds: selfCheckItems.slice(0, tickCount).map(({ id }) => id) };
}

describe.each([
  ["firstSession", { streak: 0 }, { streak: 1 }],
  ["weekStreak", { streak: 6 }, { streak: 7 }],
  ["monthStreak", { streak: 29 }, { streak: 30 }],
  [
    "fiveShapes",
    createScoreFacts(
      shapeTasks.filter(({ shape }) => shape !== "oval"),
      100,
    ),
    createScoreFacts(shapeTasks.slice(0, 5), 80),
  ],
  ["steadyHand", createScoreFacts(shapeTasks, 94), createScoreFacts(shapeTasks.slice(0, 1), 95)],
  ["sharpEye", createPassedTaskFacts("mistake", 14), createPassedTaskFacts("mistake", 15)],
  ["colorSense", createPassedTaskFacts("color", 29), createPassedTaskFacts("color", 30)],
  ["safeHands", createPassedTaskFacts("prep", 19), createPassedTaskFacts("prep", 20)],
  ["finishedDesign", { tickedStepCounts: { dots: 3 } }, { tickedStepCounts: { dots: 4 } }],
  ["firstPhoto", { diaryEntryCount: 0 }, { diaryEntryCount: 1 }],
  ["portfolio", { diaryEntryCount: 9 }, { diaryEntryCount: 10 }],
  ["selfCheckDone", createSelfCheckFacts(11), createSelfCheckFacts(12)],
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
