import { replaceRemovedTasks } from "./removedTasks.ts";

const TASKS = [
  { type: "shape", id: "shape-1" },
  ...["color-1", "color-2", "color-3"].map((id) => ({ type: "color", id })),
];

function listTaskIds(plannedIds, attempts = []) {
  const session = { taskRefs: plannedIds.map((id) => ({ type: "color", id })) };
  return replaceRemovedTasks(session, attempts, TASKS).taskRefs.map(({ id }) => id);
}

test("replaces each removed task with a different unplanned task of its type", () => {
  expect(listTaskIds(["removed-1", "color-1", "removed-2"])).toEqual([
    "color-2",
    "color-1",
    "color-3",
  ]);
});

test("keeps a removed task that has an attempt", () => {
  expect(listTaskIds(["removed-1"], [{ taskId: "removed-1" }])).toEqual(["removed-1"]);
});

test("keeps the replacement after it has an attempt", () => {
  expect(listTaskIds(["removed-1"], [{ taskId: "color-1" }])).toEqual(["color-1"]);
});
