import { advanceSession, estimateMinutes, isSessionExpired } from "./sessionProgress.ts";

const session = {
  date: "2026-06-10",
  taskRefs: [
    { type: "shape", id: "a" },
    { type: "color", id: "b" },
  ],
  status: "pending",
  completedAt: null,
};
const progress = { xp: 100, streak: 3, lastActiveDate: "2026-06-09" };

test("rounds the estimate up to minutes", () => {
  expect(estimateMinutes(session.taskRefs)).toBe(2);
});

test("an attempt that leaves a task pending gives no bonus", () => {
  expect(advanceSession({ session, progress }, [], { taskId: "a" })).toEqual({
    session: { ...session, status: "inProgress" },
    progress,
  });
});

test("the last attempt adds the bonus and counts for the session's own date", () => {
  const attemptAfterMidnight = {
    taskId: "b",
    localDate: "2026-06-11",
    createdAt: "2026-06-11T00:02:00Z",
  };
  const advanced = advanceSession({ session, progress }, [{ taskId: "a" }], attemptAfterMidnight);
  expect(advanced.progress).toEqual({ xp: 120, streak: 4, lastActiveDate: "2026-06-10" });
});

test.each([
  ["2026-06-11", false],
  ["2026-06-12", true],
])("on %s the session of 2026-06-10 has expired: %s", (today, expected) => {
  expect(isSessionExpired("2026-06-10", today)).toBe(expected);
});
