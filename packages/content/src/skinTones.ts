export const SKIN_TONES = ["fair", "light", "tan", "brown", "deep"] as const;
