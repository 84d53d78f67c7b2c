import fc from "fast-check";
import { PROPERTY_OPTIONS } from "../../test/propertyOptions.ts";
import { addDays } from "../calendar/dates.ts";
import { AREAS, pickRefresher, planSession } from "./planner.ts";
import { estimateMinutes } from "./sessionProgress.ts";

const TODAY = "2026-06-10";
const tasks = AREAS.flatMap((type) =>
  [1, 2, 3].map((number) => ({ type, id: `${type}${number}` })),
);
const NO_SCORES = { shape: [], mistake: [], color: [], prep: [] };

function createPlan({ recentScores, ...overrides } = {}) {
  return planSession({
    today: TODAY,
    level: "novice",
    goals: ["shapes"],
    tasks,
    taskRecords: {},
    recentScores: { ...NO_SCORES, ...recentScores },
    ...overrides,
  });
}

function createRecord({ lastScore = 100, daysAgo = 10, lastSequence = 1 } = {}) {
  return { bestScore: lastScore, lastScore, lastDate: addDays(TODAY, -daysAgo), lastSequence };
}

function getPlannedAreas(overrides) {
  return createPlan(overrides).map(({ type }) => type);
}

/** Shape is the lowest area here, so the plan starts with its best candidate. */
function getFirstShapeTask(taskRecords) {
  return createPlan({ taskRecords, recentScores: { shape: [45] } })[0].id;
}

describe("size", () => {
  test.each([
    ["novice", 3],
    ["learning", 4],
    ["confident", 4],
  ])("%s gets %d tasks", (level, expectedCount) => {
    expect(createPlan({ level })).toHaveLength(expectedCount);
  });

  test.each([
    [39, 5],
    [40, 3],
  ])("an area score of %d gives %d tasks", (score, expectedCount) => {
    expect(createPlan({ recentScores: { color: [score] } })).toHaveLength(expectedCount);
  });
});

describe("areas", () => {
  test("are filled round-robin from the three lowest", () => {
    const recentScores = { color: [10], mistake: [20], prep: [30], shape: [90] };
    expect(getPlannedAreas({ recentScores })).toEqual([
      "color",
      "mistake",
      "prep",
      "color",
      "mistake",
    ]);
  });

  test("tie-break by least recent practice before goals", () => {
    expect(getPlannedAreas({ taskRecords: { shape1: createRecord() } })).toEqual([
      "prep",
      "mistake",
      "color",
    ]);
  });

  test("tie-break by goal, then in the fixed order", () => {
    expect(getPlannedAreas({ goals: ["color"] })).toEqual(["color", "shape", "prep"]);
  });
});

describe("within an area", () => {
  test("unseen tasks come first, in teaching order", () => {
    expect(getFirstShapeTask({ shape1: createRecord({ lastScore: 0 }) })).toBe("shape2");
  });

  test("a task attempted in the last two days waits, even if it was missed", () => {
    const missedRecently = createRecord({ lastScore: 0, daysAgo: 2 });
    expect(
      getFirstShapeTask({
        shape1: missedRecently,
        shape2: missedRecently,
        shape3: createRecord({ daysAgo: 3 }),
      }),
    ).toBe("shape3");
  });

  test("a last score below 80 comes before a passed task", () => {
    const missed = createRecord({ lastScore: 79, lastSequence: 9 });
    expect(
      getFirstShapeTask({ shape1: createRecord(), shape2: missed, shape3: createRecord() }),
    ).toBe("shape2");
  });

  test("otherwise the least recently attempted comes first", () => {
    const [shape1, shape2, shape3] = [5, 6, 4].map((lastSequence) =>
      createRecord({ lastSequence }),
    );
    expect(getFirstShapeTask({ shape1, shape2, shape3 })).toBe("shape3");
  });
});

describe("reasons", () => {
  test("the first task names the lowest area's score", () => {
    expect(createPlan({ recentScores: { shape: [45] } })[0].reason).toEqual({
      kind: "lowestArea",
      score: 45,
    });
  });

  test("a missed task names its date", () => {
    const missed = createRecord({ lastScore: 0, daysAgo: 4 });
    const plan = createPlan({
      taskRecords: { prep1: missed, prep2: missed, prep3: missed },
      recentScores: { prep: [49], shape: [45] },
    });
    expect(plan[1].reason).toEqual({ kind: "missed", date: "2026-06-06" });
  });
});

describe("for any history", () => {
  const scores = fc.array(fc.nat(100), { maxLength: 10 });
  const anyInput = fc.record({
    level: fc.constantFrom("novice", "learning", "confident"),
    recentScores: fc.record({ shape: scores, mistake: scores, color: scores, prep: scores }),
    taskRecords: fc.dictionary(
      fc.constantFrom(...tasks.map(({ id }) => id)),
      fc
        .record({ lastScore: fc.nat(100), daysAgo: fc.nat(30), lastSequence: fc.nat(99) })
        .map(createRecord),
    ),
  });

  test("no task is planned twice", () => {
    fc.assert(
      fc.property(anyInput, (input) => {
        const taskIds = createPlan(input).map(({ id }) => id);
        return new Set(taskIds).size === taskIds.length;
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("the estimate never exceeds 4 minutes", () => {
    fc.assert(
      fc.property(anyInput, (input) => estimateMinutes(createPlan(input)) <= 4),
      PROPERTY_OPTIONS,
    );
  });
});

describe("refresher", () => {
  test("is the least recently attempted task of all", () => {
    const taskRecords = Object.fromEntries(
      tasks.map(({ id }) => [id, createRecord({ lastSequence: id === "prep2" ? 1 : 2 })]),
    );
    expect(pickRefresher({ tasks, taskRecords }).id).toBe("prep2");
  });

  test("is an unseen task of the least recently practiced area while there is one", () => {
    const taskRecords = { shape1: createRecord(), prep1: createRecord(), mistake1: createRecord() };
    expect(pickRefresher({ tasks, taskRecords }).id).toBe("color1");
  });
});
