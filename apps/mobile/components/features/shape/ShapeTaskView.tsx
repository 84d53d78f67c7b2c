import { type ShapeTask, shapeGuides, shapeTasks } from "@halfmoon/content";
import { type ReactNode, useState } from "react";
import { useTaskRecords } from "@/state/taskRecords";
import { ShapeExercise } from "./ShapeExercise";
import { ShapeIntroduction } from "./ShapeIntroduction";

/** Introduces the shape if the learner has never attempted it, then runs the exercise. */
export function ShapeTaskView({ task }: { task: ShapeTask }): ReactNode {
  const { data: taskRecords, isPending } = useTaskRecords();
  const [isIntroduced, setIsIntroduced] = useState(false);
  if (isPending && !isIntroduced) return null;

  const guide = shapeGuides.find(({ shape }) => shape === task.shape);
  const isShapeKnown = shapeTasks.some(
    ({ id, shape }) => shape === task.shape && taskRecords?.[id],
  );
  if (guide && !isShapeKnown && !isIntroduced) {
    return <ShapeIntroduction guide={guide} onContinue={() => setIsIntroduced(true)} />;
  }
  return <ShapeExercise task={task} />;
}
