import { BRUSH_STAGES, type BrushDrill, type BrushStage, getBrushTaskId } from "@halfmoon/content";
import { type BrushResult, type Polyline, scoreBrushStrokes } from "@halfmoon/engine";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { goBack } from "@/components/layout/goBack";
import { Button } from "@/components/ui/Button";
import { spacing } from "@/theme/tokens";
import { TaskFrame } from "../task/TaskFrame";
import { TaskRun, useTaskRun } from "../task/TaskRun";
import { BrushCanvas } from "./BrushCanvas";
import { BrushResultPanel } from "./BrushResultPanel";
import { getStagePrompt, STAGE_NAMES } from "./stages";

const NO_STROKES: readonly Polyline[] = [];

interface DrillScreenProps {
  drill: BrushDrill;
  stage: BrushStage;
}

function DrillTask({ drill, stage }: DrillScreenProps): ReactNode {
  const { submitAnswer } = useTaskRun();
  // One entry per edit, so that Undo also takes back Clear.
  const [history, setHistory] = useState<(readonly Polyline[])[]>([]);
  const [result, setResult] = useState<BrushResult>();
  const [isPracticeTry, setIsPracticeTry] = useState(false);
  const strokes = history.at(-1) ?? NO_STROKES;

  function addStroke(stroke: Polyline): void {
    setHistory((entries) => [...entries, [...(entries.at(-1) ?? NO_STROKES), stroke]]);
  }

  function checkStrokes(): void {
    const newResult = scoreBrushStrokes(drill, stage, strokes);
    setResult(newResult);
    submitAnswer(newResult.score, { kind: "strokes" });
  }

  function startPracticeTry(): void {
    setHistory([]);
    setResult(undefined);
    setIsPracticeTry(true);
  }

  return (
    <TaskFrame
      eyebrow={`${isPracticeTry ? "Practice try" : "Brush practice"} · ${STAGE_NAMES[stage]}`}
      title={drill.title}
      prompt={getStagePrompt(drill, stage)}
      actions={
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label="Undo"
            isDisabled={history.length === 0}
            onPress={() => setHistory(history.slice(0, -1))}
            style={styles.editButton}
          />
          <Button
            variant="secondary"
            label="Clear"
            isDisabled={strokes.length === 0}
            onPress={() => setHistory([...history, NO_STROKES])}
            style={styles.editButton}
          />
          <Button
            label="Check"
            isDisabled={strokes.length === 0}
            onPress={checkStrokes}
            style={styles.checkButton}
          />
        </View>
      }
      result={
        result && (
          <BrushResultPanel
            drill={drill}
            result={result}
            isPracticeTry={isPracticeTry}
            onTryAgain={startPracticeTry}
          />
        )
      }
    >
      <BrushCanvas
        drill={drill}
        stage={stage}
        strokes={strokes}
        result={result}
        onStrokeEnd={addStroke}
      />
    </TaskFrame>
  );
}

/** One stage of a drill. "Next" continues with its following stage. */
export function DrillScreen({ drill, stage }: DrillScreenProps): ReactNode {
  const taskId = getBrushTaskId(drill.id, stage);
  const index = BRUSH_STAGES.indexOf(stage);
  const nextStage = BRUSH_STAGES[index + 1];
  return (
    <TaskRun
      key={taskId}
      taskType="brush"
      taskId={taskId}
      position={{ index, count: BRUSH_STAGES.length }}
      nextLabel={nextStage ? "Next" : "Done"}
      onNext={() => (nextStage ? router.setParams({ stage: nextStage }) : goBack())}
    >
      <DrillTask drill={drill} stage={stage} />
    </TaskRun>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  editButton: { flexGrow: 1 },
  checkButton: { flexGrow: 6 },
});
