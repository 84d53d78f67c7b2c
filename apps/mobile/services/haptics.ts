import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
} from "expo-haptics";

type HapticKind = "tap" | "correct" | "incorrect";

export interface Haptics {
  play(kind: HapticKind): void;
}

const EFFECTS: Record<HapticKind, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  correct: () => notificationAsync(NotificationFeedbackType.Success),
  incorrect: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const deviceHaptics: Haptics = {
  play(kind) {
    // A device without a vibration motor rejects, which must not interrupt an answer.
    void Promise.allSettled([EFFECTS[kind]()]);
  },
};
