import {
  type Answer,
  type AttemptType,
  type DateKey,
  PASSING_SCORE,
  toDateKey,
} from "@halfmoon/engine";
import { createContext, type ReactNode, use, useRef } from "react";
import type { StepPosition } from "@/components/layout/StepHeader";
import { useServices } from "@/services/services";
import { type AttemptSubmission, useRecordAttempt } from "@/state/attempts";

interface TaskNavigation {
  position: StepPosition;
  nextLabel: string;
  onNext: () => void;
}

interface TaskRunValue extends TaskNavigation {
  /** Stores the first answer of this run as an attempt. Later answers are practice tries. */
  submitAnswer: (score: number, answer: Answer) => void;
  hasSaveFailed: boolean;
  retrySave: () => void;
}

const TaskRunContext = createContext<TaskRunValue | null>(null);

interface TaskRunProps extends TaskNavigation {
  taskType: AttemptType;
  taskId: string;
  sessionDate?: DateKey;
  children: ReactNode;
}

/** One opening of one task. Give it a `key` that changes with the task. */
export function TaskRun({
  taskType,
  taskId,
  sessionDate,
  position,
  nextLabel,
  onNext,
  children,
}: TaskRunProps): ReactNode {
  const { clock, createId, haptics } = useServices();
  const { mutateAsync: saveAttempt, isError: hasSaveFailed } = useRecordAttempt();
  const saveRequest = useRef<{ submission: AttemptSubmission; result: Promise<boolean> }>(
    undefined,
  );
  const hasAdvanced = useRef(false);

  function startSave(submission: AttemptSubmission): void {
    const result = saveAttempt(submission).then(
      () => true,
      () => false,
    );
    saveRequest.current = { submission, result };
  }

  function submitAnswer(score: number, answer: Answer): void {
    haptics.play(score >= PASSING_SCORE ? "correct" : "incorrect");
    if (saveRequest.current) return;
    const now = clock.getNow();
    startSave({
      attempt: {
        id: createId(),
        taskType,
        taskId,
        score,
        answer,
        createdAt: now.toISOString(),
        localDate: toDateKey(now),
      },
      sessionDate,
    });
  }

  function retrySave(): void {
    if (saveRequest.current) startSave(saveRequest.current.submission);
  }

  /** The result shows while the attempt is being written, so leaving waits for that write. */
  async function advanceAfterSave(): Promise<void> {
    const isSaved = await saveRequest.current?.result;
    if (!isSaved || hasAdvanced.current) return;
    hasAdvanced.current = true;
    onNext();
  }

  return (
    <TaskRunContext
      value={{
        position,
        nextLabel,
        onNext: () => void advanceAfterSave(),
        submitAnswer,
        hasSaveFailed,
        retrySave,
      }}
    >
      {children}
    </TaskRunContext>
  );
}

export function useTaskRun(): TaskRunValue {
  const value = use(TaskRunContext);
  if (!value) throw new Error("useTaskRun was called outside TaskRun.");
  return value;
}
