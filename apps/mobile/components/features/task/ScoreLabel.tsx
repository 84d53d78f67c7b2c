import type { TaskType } from "@halfmoon/content";
import { PASSING_SCORE } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Tag } from "@/components/ui/Tag";
import { getScoreTone } from "./ScoreMark";

function describeScore(type: TaskType, score: number): string {
  if (type === "shape") return `${score}%`;
  return score >= PASSING_SCORE ? "Right" : "Missed";
}

/** A task's score at the end of a list row. */
export function ScoreLabel({ type, score }: { type: TaskType; score: number }): ReactNode {
  return (
    <View>
      <Tag
        label={describeScore(type, score)}
        tone={getScoreTone(score)}
        icon={score >= PASSING_SCORE ? "checkmark" : undefined}
      />
    </View>
  );
}
