import type { ColorRound, PrepCase } from "@halfmoon/content";

export const TOPIC_NAMES: Record<ColorRound["topic"] | PrepCase["topic"], string> = {
  warmCool: "Warm and cool",
  contrast: "Contrast",
  harmony: "Harmony",
  gradient: "Gradients",
  skinTone: "Skin tones",
  season: "Seasons",
  style: "Styles",
  files: "Files",
  bits: "Bits",
  lamps: "Lamps",
  workstation: "Workstation",
};
