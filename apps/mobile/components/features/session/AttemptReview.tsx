import { findTask, type TypedTask } from "@halfmoon/content";
import {
  type Answer,
  type Attempt,
  calculateTaskXp,
  evaluateShapeParameters,
  selectFaults,
} from "@halfmoon/engine";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme/tokens";
import { MistakeExplanation } from "../mistake/MistakeExplanation";
import { ShapeExplanations } from "../shape/ShapeExplanations";
import { AreaTile } from "../task/AreaTile";
import { ArticleLink } from "../task/ArticleLink";
import { AREA_PRESENTATIONS } from "../task/areas";
import { ChoiceExplanation } from "../task/MultipleChoice";
import { ScoreLabel } from "../task/ScoreLabel";

function AnswerExplanation({
  typedTask: { type, task },
  answer,
}: {
  typedTask: TypedTask;
  answer: Answer;
}): ReactNode {
  if (type === "mistake") return <MistakeExplanation task={task} />;
  if (type !== "shape")
    return answer.kind === "choice" && <ChoiceExplanation task={task} chosenId={answer.optionId} />;
  if (answer.kind !== "shape") return null;

  const faults = selectFaults(evaluateShapeParameters(task, answer.values));
  return faults.length > 0 ? (
    <ShapeExplanations faults={faults} />
  ) : (
    <Text>Close to the ideal outline, with nothing to fix.</Text>
  );
}

export function AttemptReview({ attempt }: { attempt: Attempt }): ReactNode {
  const typedTask = findTask(attempt.taskId);
  if (!typedTask) return null;
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<AreaTile typedTask={typedTask} />}
        title={typedTask.task.title}
        subtitle={`${AREA_PRESENTATIONS[typedTask.type].name} · +${calculateTaskXp(attempt.score)} XP`}
        trailing={<ScoreLabel type={typedTask.type} score={attempt.score} />}
      />
      <AnswerExplanation typedTask={typedTask} answer={attempt.answer} />
      <ArticleLink articleId={typedTask.task.articleId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
});
