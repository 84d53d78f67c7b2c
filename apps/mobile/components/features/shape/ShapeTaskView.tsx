import type { ShapeTask } from "@halfmoon/content";
import type { ReactNode } from "react";
import { TaskFrame } from "../task/TaskFrame";

export function ShapeTaskView({ task }: { task: ShapeTask }): ReactNode {
  return (
    <TaskFrame eyebrow="" title={task.title}>
      {null}
    </TaskFrame>
  );
}
