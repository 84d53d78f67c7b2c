export const SESSION_BONUS_XP = 20;

export interface XpLevel {
  name: string;
  minimumXp: number;
}

const FIRST_XP_LEVEL: XpLevel = { name: "Novice", minimumXp: 0 };
const XP_LEVELS: XpLevel[] = [
  FIRST_XP_LEVEL,
  { name: "Apprentice", minimumXp: 300 },
  { name: "Practitioner", minimumXp: 900 },
  { name: "Pro Start", minimumXp: 2000 },
];

export interface XpLevelProgress {
  level: XpLevel;
  /** Absent at the highest level. */
  nextLevel: XpLevel | undefined;
  /** Progress from `level` to `nextLevel`, from 0 to 1. */
  fraction: number;
}

export function calculateTaskXp(score: number): number {
  return Math.round(score / 10);
}

export function getXpLevelProgress(xp: number): XpLevelProgress {
  const level = XP_LEVELS.findLast(({ minimumXp }) => minimumXp <= xp) ?? FIRST_XP_LEVEL;
  const nextLevel = XP_LEVELS.find(({ minimumXp }) => minimumXp > xp);
  const fraction = nextLevel ? (xp - level.minimumXp) / (nextLevel.minimumXp - level.minimumXp) : 1;
  return { level, nextLevel, fraction };
}
