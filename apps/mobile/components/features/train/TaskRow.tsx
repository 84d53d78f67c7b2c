import type { ColorRound, PrepCase, TypedTask } from "@halfmoon/content";
import { PASSING_SCORE } from "@halfmoon/engine";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { SHAPE_NAMES } from "../shape/shapeNames";
import { TaskThumbnail } from "./TaskThumbnail";

const TOPIC_NAMES: Record<ColorRound["topic"] | PrepCase["topic"], string> = {
  warmCool: "Warm and cool",
  contrast: "Contrast",
  harmony: "Harmony",
  gradient: "Gradients",
  skinTone: "Skin tones",
  season: "Seasons",
  style: "Styles",
  files: "Files",
  bits: "Bits",
  lamps: "Lamps",
  workstation: "Workstation",
};

function getTopicName({ type, task }: TypedTask): string | undefined {
  if (type === "mistake") return undefined;
  return type === "shape" ? SHAPE_NAMES[task.shape] : TOPIC_NAMES[task.topic];
}

interface TaskRowProps {
  typedTask: TypedTask;
  /** `undefined` for a task without attempts. */
  bestScore: number | undefined;
}

export const TaskRow = memo(function TaskRow({ typedTask, bestScore }: TaskRowProps): ReactNode {
  const { id, title } = typedTask.task;
  const isComplete = bestScore !== undefined && bestScore >= PASSING_SCORE;
  const scoreText = bestScore === undefined ? "Not tried yet" : `Best ${bestScore}%`;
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
