import type { MistakeTask } from "@halfmoon/content";
import type { ReactNode } from "react";
import { Drawing } from "@/components/drawing/Drawing";
import { FLAW_DRAWINGS, FlawScene } from "@/components/drawing/flaws/FlawScene";

/** Fills its parent. It shows the nail done right, so that a list does not reveal the answer. */
export function MistakeThumbnail({ task }: { task: MistakeTask }): ReactNode {
  return (
    <Drawing viewBox={FLAW_DRAWINGS[task.svgRef].viewBox}>
      <FlawScene task={task} hasFlaw={false} />
    </Drawing>
  );
}
