import { type Badge, badges } from "@halfmoon/content";
import {
  type BadgeProgress,
  calculateBadgeProgress,
  type DateKey,
  getCurrentStreak,
  toDateKey,
} from "@halfmoon/engine";
import type { UseQueryResult } from "@tanstack/react-query";
import type { Tables } from "@/storage/tables";
import { readBadgeFacts } from "./badges";
import { useRepositoryQuery } from "./repositoryHooks";
import { useToday } from "./today";

export interface BadgeStatus extends Badge, BadgeProgress {
  /** `null` while the badge is locked. */
  earnedDate: DateKey | null;
}

async function readBadgeStatuses(tables: Tables, today: DateKey): Promise<BadgeStatus[]> {
  // The stored streak outlives a missed day, but no longer counts toward a badge.
  const streak = getCurrentStreak(await tables.progress.get(), today);
  const progress = calculateBadgeProgress({ ...(await readBadgeFacts(tables)), streak });
  const earnedBadges = await tables.progress.listBadges();
  return badges.map((badge) => {
    const earnedBadge = earnedBadges.find(({ badgeId }) => badgeId === badge.id);
    const earnedDate = earnedBadge ? toDateKey(new Date(earnedBadge.at)) : null;
    return { ...badge, ...progress[badge.id], earnedDate };
  });
}

export function useBadgeStatuses(): UseQueryResult<BadgeStatus[]> {
  const today = useToday();
  return useRepositoryQuery(["badges", "statuses", today], (tables) =>
    readBadgeStatuses(tables, today),
  );
}
