import { countDaysBetween, type DateKey } from "../calendar/dates.ts";
import { advanceStreak } from "../rewards/streak.ts";
import { calculateTaskXp, SESSION_BONUS_XP } from "../rewards/xp.ts";
import type { Attempt, Progress, Session, TaskRef } from "../userData.ts";

const SHAPE_TASK_SECONDS = 60;
const OTHER_TASK_SECONDS = 40;

export function estimateMinutes(taskRefs: readonly TaskRef[]): number {
  const seconds = taskRefs.reduce(
    (sum, { type }) => sum + (type === "shape" ? SHAPE_TASK_SECONDS : OTHER_TASK_SECONDS),
    0,
  );
  return Math.ceil(seconds / 60);
}

export function getPendingTasks(
  session: Session,
  attempts: readonly Pick<Attempt, "taskId">[],
): TaskRef[] {
  return session.taskRefs.filter(({ id }) => !attempts.some(({ taskId }) => taskId === id));
}

/** A session left open over midnight can still be finished on the next day, but no later. */
export function isSessionExpired(sessionDate: DateKey, today: DateKey): boolean {
  return countDaysBetween(sessionDate, today) > 1;
}

export function addAttemptXp(progress: Progress, attempt: Pick<Attempt, "score">): Progress {
  return { ...progress, xp: progress.xp + calculateTaskXp(attempt.score) };
}

/** Returns the session and progress after `newAttempt`, with the bonus and streak if it was the last. */
export function advanceSession(
  { session, progress }: { session: Session; progress: Progress },
  earlierAttempts: readonly Attempt[],
  newAttempt: Attempt,
): { session: Session; progress: Progress } {
  if (getPendingTasks(session, [...earlierAttempts, newAttempt]).length > 0) {
    return { session: { ...session, status: "inProgress" }, progress };
  }
  return {
    session: { ...session, status: "done", completedAt: newAttempt.createdAt },
    progress: { xp: progress.xp + SESSION_BONUS_XP, ...advanceStreak(progress, session.date) },
  };
}

export function calculateSessionXp(session: Session, attempts: readonly Attempt[]): number {
  const taskXp = attempts.reduce((sum, { score }) => sum + calculateTaskXp(score), 0);
  return taskXp + (session.status === "done" ? SESSION_BONUS_XP : 0);
}
