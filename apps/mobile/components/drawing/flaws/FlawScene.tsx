import type { MistakeTask } from "@halfmoon/content";
import type { ReactNode } from "react";
import { Finger } from "../Finger";
import { SideFinger } from "../SideView";
import { bubbles } from "./bubbles";
import { chip } from "./chip";
import { cuticleLedge } from "./cuticleLedge";
import { fileGroove } from "./fileGroove";
import type { FlawDrawing } from "./flawDrawing";
import { flooding } from "./flooding";
import { lifting } from "./lifting";
import { misplacedApex } from "./misplacedApex";
import { notchedSideWall } from "./notchedSideWall";
import { offCenterTip } from "./offCenterTip";
import { shrinkage } from "./shrinkage";
import { sideCrack } from "./sideCrack";
import { streaks } from "./streaks";
import { trappedLint } from "./trappedLint";
import { unevenSmileLine } from "./unevenSmileLine";
import { wrinkling } from "./wrinkling";

export const FLAW_DRAWINGS: Record<MistakeTask["svgRef"], FlawDrawing> = {
  bubbles,
  chip,
  cuticleLedge,
  fileGroove,
  flooding,
  lifting,
  misplacedApex,
  notchedSideWall,
  offCenterTip,
  shrinkage,
  sideCrack,
  streaks,
  trappedLint,
  unevenSmileLine,
  wrinkling,
};

interface FlawSceneProps {
  task: Pick<MistakeTask, "svgRef" | "skinTone">;
  hasFlaw: boolean;
}

/** The finger and nail of `task`. Use it as a child of `Drawing`. */
export function FlawScene({ task: { svgRef, skinTone }, hasFlaw }: FlawSceneProps): ReactNode {
  const { view, FlawNail } = FLAW_DRAWINGS[svgRef];
  return (
    <>
      {view === "top" ? <Finger skinTone={skinTone} /> : <SideFinger skinTone={skinTone} />}
      <FlawNail skinTone={skinTone} hasFlaw={hasFlaw} />
    </>
  );
}
