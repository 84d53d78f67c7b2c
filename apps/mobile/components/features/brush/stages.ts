import type { BrushDrill, BrushStage } from "@halfmoon/content";
import { router } from "expo-router";

export const STAGE_NAMES: Record<BrushStage, string> = {
  trace: "Trace",
  dots: "Dots",
  freehand: "Freehand",
};

const LINE_PROMPTS: Record<BrushStage, string> = {
  trace: "Paint over the guide, from either end.",
  dots: "Join the guide dots smoothly.",
  freehand: "Copy the small nail, with no guide.",
};

const DOT_PROMPTS: Record<BrushStage, string> = {
  trace: "Tap once on each of the five guides.",
  dots: "Tap both guides, then three dots between.",
  freehand: "Copy the small nail’s five dots.",
};

export function getStagePrompt(drill: BrushDrill, stage: BrushStage): string {
  return (drill.kind === "dots" ? DOT_PROMPTS : LINE_PROMPTS)[stage];
}

export function openDrill(drillId: string, stage: BrushStage = "trace"): void {
  router.navigate(`/brush/${drillId}?stage=${stage}`);
}
