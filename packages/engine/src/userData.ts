import type { BadgeId, ShapeValues, SkinTone, TaskType } from "@halfmoon/content";
import type { DateKey } from "./calendar/dates.ts";
import type { Point } from "./geometry/point.ts";

export const EXPERIENCE_LEVELS = ["novice", "learning", "confident"] as const;
export const GOALS = ["shapes", "color", "prepSafety", "designs", "firstClients"] as const;
export const THEME_PREFERENCES = ["light", "dark", "system"] as const;

export type ExperienceLevel = (typeof EXPERIENCE_LEVELS)[number];
export type Goal = (typeof GOALS)[number];
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Profile {
  level: ExperienceLevel;
  goals: Goal[];
  theme: ThemePreference;
  /** `null` until chosen; each drawing then uses its own tone. */
  skinTone: SkinTone | null;
  reminderOn: boolean;
  /** Local time as `HH:mm`. */
  reminderTime: string;
  createdAt: string;
}

/** What the learner submitted. Stored so that an attempt can be explained again later. */
export type Answer =
  | { kind: "shape"; values: ShapeValues }
  | { kind: "tap"; point: Point }
  | { kind: "choice"; optionId: string }
  | { kind: "strokes" };

export type AttemptType = TaskType | "brush";

export interface Attempt {
  id: string;
  taskType: AttemptType;
  taskId: string;
  score: number;
  answer: Answer;
  createdAt: string;
  localDate: DateKey;
  sessionId: string | null;
}

/** Summary of all attempts at one task. */
export interface TaskRecord {
  bestScore: number;
  lastScore: number;
  lastDate: DateKey;
  /** Insertion order of the last attempt. Unlike a timestamp, it survives clock changes. */
  lastSequence: number;
}

/** Keyed by task id. A task without attempts has no entry. */
export type TaskRecords = Readonly<Record<string, TaskRecord>>;

export type PlanReason =
  | { kind: "unseen" }
  | { kind: "lowestArea"; score: number }
  | { kind: "missed"; date: DateKey }
  | { kind: "review"; date: DateKey };

export interface TaskRef {
  type: TaskType;
  id: string;
}

export interface PlannedTask extends TaskRef {
  reason: PlanReason;
}

export interface Session {
  id: string;
  date: DateKey;
  taskRefs: PlannedTask[];
  status: "pending" | "inProgress" | "done";
  completedAt: string | null;
}

export interface Progress {
  xp: number;
  streak: number;
  lastActiveDate: DateKey | null;
}

export interface EarnedBadge {
  badgeId: BadgeId;
  at: string;
}

export interface StarterSet {
  designIds: string[];
  articleIds: string[];
}
