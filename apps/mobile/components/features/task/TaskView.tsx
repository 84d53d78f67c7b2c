import type { TypedTask } from "@halfmoon/content";
import type { ReactNode } from "react";
import { ColorRoundView } from "../color/ColorRoundView";
import { MistakeTaskView } from "../mistake/MistakeTaskView";
import { PrepCaseView } from "../prep/PrepCaseView";
import { ShapeTaskView } from "../shape/ShapeTaskView";

export function TaskView({ typedTask: { type, task } }: { typedTask: TypedTask }): ReactNode {
  switch (type) {
    case "shape":
      return <ShapeTaskView task={task} />;
    case "mistake":
      return <MistakeTaskView task={task} />;
    case "color":
      return <ColorRoundView round={task} />;
    case "prep":
      return <PrepCaseView prepCase={task} />;
  }
}
