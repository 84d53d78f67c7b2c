import type { MistakeTask } from "@halfmoon/content";
import type { ReactNode } from "react";
import { TaskFrame } from "../task/TaskFrame";

export function MistakeTaskView({ task }: { task: MistakeTask }): ReactNode {
  return (
    <TaskFrame eyebrow="" title={task.title}>
      {null}
    </TaskFrame>
  );
}
