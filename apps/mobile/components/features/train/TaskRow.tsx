import type { TaskType, TypedTask } from "@halfmoon/content";
import { isTaskComplete, type TaskRecord } from "@halfmoon/engine";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { SHAPE_NAMES } from "../shape/shapeNames";
import { TOPIC_NAMES } from "../task/topicNames";
import { TaskThumbnail } from "./TaskThumbnail";

function getTopicName({ type, task }: TypedTask): string | undefined {
  if (type === "mistake") return undefined;
  return type === "shape" ? SHAPE_NAMES[task.shape] : TOPIC_NAMES[task.topic];
}

function describeBestScore(type: TaskType, record: TaskRecord | undefined): string {
  if (!record) return "Not tried yet";
  if (type === "shape") return `Best ${record.bestScore}%`;
  return isTaskComplete(record) ? "Best: right" : "Best: missed";
}

interface TaskRowProps {
  typedTask: TypedTask;
  /** `undefined` for a task without attempts. */
  record: TaskRecord | undefined;
}

export const TaskRow = memo(function TaskRow({ typedTask, record }: TaskRowProps): ReactNode {
  const { id, title } = typedTask.task;
  const isComplete = isTaskComplete(record);
  const scoreText = describeBestScore(typedTask.type, record);
  const subtitle = [getTopicName(typedTask), scoreText].filter(Boolean).join(" · ");
  return (
    <ListRow
      leading={<TaskThumbnail typedTask={typedTask} />}
      title={title}
      subtitle={subtitle}
      label={`${title}, ${subtitle}${isComplete ? ", complete" : ""}`}
      trailing={isComplete ? <Icon name="checkmark-circle" size={24} color="success" /> : undefined}
      onPress={() => router.navigate(`/task/${id}`)}
    />
  );
});
