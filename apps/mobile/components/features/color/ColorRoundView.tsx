import type { ColorRound } from "@halfmoon/content";
import type { ReactNode } from "react";
import { TaskFrame } from "../task/TaskFrame";

export function ColorRoundView({ round }: { round: ColorRound }): ReactNode {
  return (
    <TaskFrame eyebrow="" title={round.title}>
      {null}
    </TaskFrame>
  );
}
