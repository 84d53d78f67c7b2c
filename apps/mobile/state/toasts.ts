import type { BadgeId } from "@halfmoon/content";
import { create } from "zustand";

export type Toast =
  { kind: "badge"; badgeId: BadgeId } | { kind: "error" | "success"; message: string };

/** The first toast in the queue is the visible one. */
export const useToastStore = create<{ queue: Toast[] }>(() => ({ queue: [] }));

/** Queues `toast` unless an equal one is already queued. */
export function showToast(toast: Toast): void {
  useToastStore.setState(({ queue }) => {
    const isQueued = queue.some((queued) => JSON.stringify(queued) === JSON.stringify(toast));
    return { queue: isQueued ? queue : [...queue, toast] };
  });
}

export function dismissToast(): void {
  useToastStore.setState(({ queue }) => ({ queue: queue.slice(1) }));
}

export function clearToasts(): void {
  useToastStore.setState({ queue: [] });
}

export function showSaveError(): void {
  showToast({ kind: "error", message: "We couldn’t save that. Please try again." });
}

export function announceBadges(badgeIds: readonly BadgeId[]): void {
  for (const badgeId of badgeIds) showToast({ kind: "badge", badgeId });
}
