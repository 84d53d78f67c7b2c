import { allTasks, designs, selfCheckItems } from "@halfmoon/content";
import { type EarnedBadge, findNewBadges, type TaskRecord } from "@halfmoon/engine";
import type { DemoHistory } from "./generateHistory";

/** Replays `history`, so that each badge has the time of the session that earned it. */
export function listEarnedBadges({ sessions, attempts }: DemoHistory): EarnedBadge[] {
  const earnedBadges: EarnedBadge[] = [];
  const taskRecords: Record<string, TaskRecord> = {};
  const completionTimes = new Set(sessions.map(({ completedAt }) => completedAt));
  let streak = 0;

  for (const [index, { taskId, score, localDate, createdAt }] of attempts.entries()) {
    const bestScore = Math.max(score, taskRecords[taskId]?.bestScore ?? 0);
    taskRecords[taskId] = { bestScore, lastScore: score, lastDate: localDate, lastSequence: index };
    if (!completionTimes.has(createdAt)) continue;

    streak++;
    const facts = {
      tasks: allTasks,
      designs,
      selfCheckItems,
      taskRecords,
      streak,
      tickedStepCounts: {},
      diaryEntryCount: 0,
      tickedSelfCheckIds: [],
    };
    const earnedBadgeIds = earnedBadges.map(({ badgeId }) => badgeId);
    for (const badgeId of findNewBadges(facts, earnedBadgeIds)) {
      earnedBadges.push({ badgeId, at: createdAt });
    }
  }
  return earnedBadges;
}
