import { allTasks, type BadgeId, designs, selfCheckItems } from "@halfmoon/content";
import { type BadgeFacts, findNewBadges } from "@halfmoon/engine";
import type { Tables } from "@/storage/tables";
import { readTaskRecords } from "./taskRecords";

export async function readBadgeFacts(tables: Tables): Promise<BadgeFacts> {
  return {
    tasks: allTasks,
    designs,
    selfCheckItems,
    taskRecords: await readTaskRecords(tables),
    streak: (await tables.progress.get()).streak,
    tickedStepCounts: await tables.stepTicks.countByDesign(),
    diaryEntryCount: await tables.diary.countEntries(),
    tickedSelfCheckIds: await tables.selfCheckTicks.list(),
  };
}

/** Stores and returns the badges that the current transaction has earned. Call it last. */
export async function awardBadges(tables: Tables, earnedAt: string): Promise<BadgeId[]> {
  const earnedBadgeIds = (await tables.progress.listBadges()).map(({ badgeId }) => badgeId);
  const newBadgeIds = findNewBadges(await readBadgeFacts(tables), earnedBadgeIds);
  for (const badgeId of newBadgeIds) await tables.progress.insertBadge({ badgeId, at: earnedAt });
  return newBadgeIds;
}
