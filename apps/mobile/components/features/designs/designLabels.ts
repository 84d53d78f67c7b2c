import type { Design } from "@halfmoon/content";

export const STYLE_LABELS: Record<Design["style"], string> = {
  french: "French",
  gradient: "Gradient",
  stamping: "Stamping",
  "3d": "3D",
  minimal: "Minimal",
  korean: "Korean",
  japanese: "Japanese",
};

export const DIFFICULTY_LABELS: Record<Design["difficulty"], string> = {
  1: "Easy",
  2: "Medium",
  3: "Hard",
};

export const LENGTH_LABELS: Record<Design["length"], string> = {
  short: "Short",
  medium: "Medium",
  long: "Long",
};
