import type { PrepCase } from "@halfmoon/content";
import type { ReactNode } from "react";
import { TaskFrame } from "../task/TaskFrame";

export function PrepCaseView({ prepCase }: { prepCase: PrepCase }): ReactNode {
  return (
    <TaskFrame eyebrow="" title={prepCase.title}>
      {null}
    </TaskFrame>
  );
}
