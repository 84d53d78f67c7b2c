export interface DemoProfile {
  label: string;
  isOnboarded: boolean;
  /** Consecutive days with a finished session, ending yesterday. */
  dayCount: number;
  attemptCount: number;
  diaryEntryCount: number;
}

export const DEMO_PROFILES: Record<string, DemoProfile> = {
  new: { label: "New", isOnboarded: false, dayCount: 0, attemptCount: 0, diaryEntryCount: 0 },
  firstDay: {
    label: "First day",
    isOnboarded: true,
    dayCount: 0,
    attemptCount: 0,
    diaryEntryCount: 0,
  },
  threeWeeks: {
    label: "Three weeks in",
    isOnboarded: true,
    dayCount: 21,
    attemptCount: 84,
    diaryEntryCount: 20,
  },
  tenYears: {
    label: "Ten years in",
    isOnboarded: true,
    dayCount: 3650,
    attemptCount: 15_000,
    diaryEntryCount: 2000,
  },
};
