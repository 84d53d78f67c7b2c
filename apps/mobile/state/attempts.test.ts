import { findTask } from "@halfmoon/content";
import { createOnboardedServices } from "@/test/renderApp";
import { TEST_TODAY } from "@/test/testServices";
import { recordAttempt } from "./attempts";
import { ensureSession } from "./session";
import { readTaskRecords } from "./taskRecords";

async function createPlannedSession(storedSession = undefined) {
  const { repository } = await createOnboardedServices();
  if (storedSession) await repository.write((tables) => tables.sessions.save(storedSession));
  const session = await repository.write((tables) => ensureSession(tables, TEST_TODAY, "session"));
  const attempts = session.taskRefs.map(({ type, id }) => ({
    id: `attempt-${id}`,
    taskType: type,
    taskId: id,
    score: 100,
    answer: { kind: "strokes" },
    createdAt: "2026-06-10T09:30:00.000Z",
    localDate: TEST_TODAY,
  }));
  return {
    repository,
    attempts,
    submitAttempt: (attempt, sessionDate) =>
      repository.write((tables) => recordAttempt(tables, { attempt, sessionDate })),
    readXp: async () => (await repository.read((tables) => tables.progress.get())).xp,
    readSession: () => repository.read((tables) => tables.sessions.findByDate(TEST_TODAY)),
  };
}

test("the same attempt submitted twice earns XP once", async () => {
  const { attempts, submitAttempt, readXp } = await createPlannedSession();
  await Promise.all([submitAttempt(attempts[0]), submitAttempt(attempts[0])]);
  expect(await readXp()).toBe(10);
});

test("a second attempt at a session's task earns nothing", async () => {
  const { attempts, submitAttempt, readXp } = await createPlannedSession();
  await submitAttempt(attempts[0], TEST_TODAY);
  await submitAttempt({ ...attempts[0], id: "second" }, TEST_TODAY);
  expect(await readXp()).toBe(10);
});

test("free practice completes no planned task", async () => {
  const { attempts, submitAttempt, readSession } = await createPlannedSession();
  for (const attempt of attempts) await submitAttempt(attempt);
  expect((await readSession()).status).toBe("pending");
});

test("the plan of a date is stored once", async () => {
  const { repository, attempts, submitAttempt, readSession } = await createPlannedSession();
  const firstPlan = await readSession();
  await submitAttempt(attempts[0]);
  expect(await repository.write((tables) => ensureSession(tables, TEST_TODAY, "other"))).toEqual(
    firstPlan,
  );
});

test("a failed badge write rolls back the attempt, bonus and session status", async () => {
  const { repository, attempts, submitAttempt, readXp, readSession } = await createPlannedSession();
  for (const attempt of attempts.slice(0, -1)) await submitAttempt(attempt, TEST_TODAY);
  const failingWrite = repository.write((tables) => {
    tables.progress.insertBadge = () => Promise.reject(new Error("injected failure"));
    return recordAttempt(tables, { attempt: attempts.at(-1), sessionDate: TEST_TODAY });
  });
  await expect(failingWrite).rejects.toThrow("injected failure");
  expect([await readXp(), (await readSession()).status]).toEqual([20, "inProgress"]);
});

test("a task record holds the best and the last score", async () => {
  const { repository, attempts, submitAttempt } = await createPlannedSession();
  await submitAttempt(attempts[0]);
  await submitAttempt({ ...attempts[0], id: "second", score: 30 });
  expect((await repository.read(readTaskRecords))[attempts[0].taskId]).toMatchObject({
    bestScore: 100,
    lastScore: 30,
  });
});

test("a session whose task was removed by an update can be finished", async () => {
  const { attempts, submitAttempt, readSession } = await createPlannedSession({
    id: "session",
    date: TEST_TODAY,
    taskRefs: [{ type: "color", id: "color-removed", reason: { kind: "unseen" } }],
    status: "pending",
    completedAt: null,
  });
  expect(findTask(attempts[0].taskId)).toBeDefined();
  await submitAttempt(attempts[0], TEST_TODAY);
  expect((await readSession()).status).toBe("done");
});
