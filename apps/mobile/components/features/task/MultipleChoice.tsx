import type { ChoiceOption, ChoiceTask } from "@halfmoon/content";
import { calculateChoiceScore, shuffleItems } from "@halfmoon/engine";
import { type ReactNode, useState } from "react";
import { Strong, Text } from "@/components/ui/Text";
import { ResultPanel } from "./ResultPanel";
import { TaskFrame } from "./TaskFrame";
import { useTaskRun } from "./TaskRun";

export interface ChoiceState<Option> {
  /** Shuffled once per opening. */
  options: Option[];
  /** `undefined` until the learner has answered. */
  chosenId: string | undefined;
  chooseOption: (optionId: string) => void;
}

interface MultipleChoiceProps<Option> {
  eyebrow: string;
  task: Omit<ChoiceTask, "options"> & { options: Option[] };
  renderScene: (state: ChoiceState<Option>) => ReactNode;
  /** Answers at the thumb. Omit it when the options are the scene. */
  renderActions?: (state: ChoiceState<Option>) => ReactNode;
  /** Shown after the explanation. */
  resultFooter?: ReactNode;
}

/** Why the chosen option is wrong, if it is, and why the correct one is right. */
export function ChoiceExplanation({
  task,
  chosenId,
}: {
  task: ChoiceTask;
  chosenId: string;
}): ReactNode {
  const chosenOption = task.options.find(({ id }) => id === chosenId);
  const correctOption = task.options.find(({ id }) => id === task.correctId);
  return (
    <>
      {chosenOption?.reason !== undefined && (
        <Text>
          <Strong>{`You chose: ${chosenOption.label}. `}</Strong>
          {chosenOption.reason}
        </Text>
      )}
      <Text>
        <Strong>{`Answer: ${correctOption?.label}. `}</Strong>
        {task.explanation}
      </Text>
    </>
  );
}

/** The flow of color rounds and prep cases: one tap answers. */
export function MultipleChoice<Option extends ChoiceOption>({
  eyebrow,
  task,
  renderScene,
  renderActions,
  resultFooter,
}: MultipleChoiceProps<Option>): ReactNode {
  const { submitAnswer } = useTaskRun();
  const [options] = useState(() => shuffleItems(task.options, Math.random));
  const [chosenId, setChosenId] = useState<string>();

  function chooseOption(optionId: string): void {
    setChosenId((firstChosenId) => firstChosenId ?? optionId);
    submitAnswer(calculateChoiceScore(task, optionId), { kind: "choice", optionId });
  }

  const state = { options, chosenId, chooseOption };
  return (
    <TaskFrame
      eyebrow={eyebrow}
      title={task.title}
      prompt={task.prompt}
      actions={renderActions?.(state)}
      result={
        chosenId !== undefined && (
          <ResultPanel
            score={calculateChoiceScore(task, chosenId)}
            scoring="binary"
            verdict={chosenId === task.correctId ? "That’s right" : "Not quite"}
            articleId={task.articleId}
          >
            <ChoiceExplanation task={task} chosenId={chosenId} />
            {resultFooter}
          </ResultPanel>
        )
      }
    >
      {renderScene(state)}
    </TaskFrame>
  );
}
