import { getTasksOfType, type TypedTask } from "@halfmoon/content";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { goBack } from "@/components/layout/goBack";
import { TaskRun } from "./TaskRun";
import { TaskView } from "./TaskView";

/** A task outside the session. "Next" continues through its trainer in teaching order. */
export function PracticeScreen({ typedTask }: { typedTask: TypedTask }): ReactNode {
  const trainerTasks = getTasksOfType(typedTask.type);
  const index = trainerTasks.indexOf(typedTask);
  const nextTaskId = trainerTasks[index + 1]?.task.id;
  return (
    <TaskRun
      key={typedTask.task.id}
      taskType={typedTask.type}
      taskId={typedTask.task.id}
      position={{ index, count: trainerTasks.length }}
      nextLabel={nextTaskId ? "Next" : "Done"}
      onNext={() => (nextTaskId ? router.setParams({ taskId: nextTaskId }) : goBack())}
    >
      <TaskView typedTask={typedTask} />
    </TaskRun>
  );
}
