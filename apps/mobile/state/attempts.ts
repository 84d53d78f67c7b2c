import type { BadgeId } from "@halfmoon/content";
import {
  type Attempt,
  addAttemptXp,
  advanceSession,
  type DateKey,
  getPendingTasks,
} from "@halfmoon/engine";
import type { UseMutationResult } from "@tanstack/react-query";
import type { Tables } from "@/storage/tables";
import { awardBadges } from "./badges";
import { useRepositoryMutation } from "./repositoryHooks";
import { findSession } from "./session";
import { announceBadges } from "./toasts";

export interface AttemptSubmission {
  attempt: Omit<Attempt, "sessionId">;
  /** The date of the session that the attempt belongs to; absent in free practice. */
  sessionDate?: DateKey;
}

/**
 * Stores an attempt with its XP, session status, streak and badges, and returns the new badges.
 * Submitting the same attempt again, or the same task of a session, changes nothing.
 */
export async function recordAttempt(
  tables: Tables,
  submission: AttemptSubmission,
): Promise<BadgeId[]> {
  if (await tables.attempts.findById(submission.attempt.id)) return [];

  const session = submission.sessionDate
    ? await findSession(tables, submission.sessionDate)
    : undefined;
  const attempt = { ...submission.attempt, sessionId: session?.id ?? null };
  const progress = addAttemptXp(await tables.progress.get(), attempt);

  if (session) {
    const earlierAttempts = await tables.attempts.listBySession(session.id);
    const isPending = getPendingTasks(session, earlierAttempts).some(
      ({ id }) => id === attempt.taskId,
    );
    if (!isPending) return [];
    const advanced = advanceSession({ session, progress }, earlierAttempts, attempt);
    await tables.sessions.save(advanced.session);
    await tables.progress.save(advanced.progress);
  } else {
    await tables.progress.save(progress);
  }
  await tables.attempts.insert(attempt);
  return awardBadges(tables, attempt.createdAt);
}

export function useRecordAttempt(): UseMutationResult<BadgeId[], Error, AttemptSubmission> {
  return useRepositoryMutation({
    write: recordAttempt,
    invalidatedScopes: ["session", "progress", "attempts", "badges"],
    onSuccess: announceBadges,
  });
}
