import type { MistakeTask } from "@halfmoon/content";
import { calculateMistakeScore, PASSING_SCORE, type Point } from "@halfmoon/engine";
import { type ReactNode, useState } from "react";
import { ResultPanel } from "../task/ResultPanel";
import { TaskFrame } from "../task/TaskFrame";
import { useTaskRun } from "../task/TaskRun";
import { MistakeCanvas } from "./MistakeCanvas";
import { MistakeExplanation } from "./MistakeExplanation";
import { RegionPicker } from "./RegionPicker";

function MistakeResult({ task, tapPoint }: { task: MistakeTask; tapPoint: Point }): ReactNode {
  const score = calculateMistakeScore(task, tapPoint);
  return (
    <ResultPanel
      score={score}
      scoring="binary"
      verdict={score >= PASSING_SCORE ? "You found it" : "Not quite"}
      detail={`Circled: ${task.area.toLowerCase()}`}
      articleId={task.articleId}
    >
      <MistakeExplanation task={task} />
    </ResultPanel>
  );
}

export function MistakeTaskView({ task }: { task: MistakeTask }): ReactNode {
  const { submitAnswer } = useTaskRun();
  const [tapPoint, setTapPoint] = useState<Point>();

  function submitPoint(point: Point): void {
    setTapPoint((firstPoint) => firstPoint ?? point);
    submitAnswer(calculateMistakeScore(task, point), { kind: "tap", point });
  }

  return (
    <TaskFrame
      eyebrow="Find the mistake"
      title="Tap what’s wrong"
      prompt={task.prompt}
      actions={<RegionPicker regions={task.regions} onChoose={submitPoint} />}
      result={tapPoint && <MistakeResult task={task} tapPoint={tapPoint} />}
    >
      <MistakeCanvas task={task} tapPoint={tapPoint} onTap={submitPoint} />
    </TaskFrame>
  );
}
