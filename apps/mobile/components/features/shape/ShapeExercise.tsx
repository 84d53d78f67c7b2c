import type { ShapeTask, ShapeValues } from "@halfmoon/content";
import { calculateShapeAccuracy, evaluateShapeParameters, selectFaults } from "@halfmoon/engine";
import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { Button } from "@/components/ui/Button";
import { spacing } from "@/theme/tokens";
import { TaskFrame } from "../task/TaskFrame";
import { useTaskRun } from "../task/TaskRun";
import { LiveSideView } from "./LiveSideView";
import { ShapeComparison } from "./ShapeComparison";
import { ShapeEditor } from "./ShapeEditor";
import { ShapeResult } from "./ShapeResult";

/** Below this window height the side view moves beside the button, to leave the nail more room. */
const TALL_WINDOW_HEIGHT = 760;

export function ShapeExercise({ task }: { task: ShapeTask }): ReactNode {
  const { submitAnswer } = useTaskRun();
  const isWindowTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  const values = useSharedValue(task.start);
  const [checkedValues, setCheckedValues] = useState<ShapeValues>();
  const [isPracticeTry, setIsPracticeTry] = useState(false);

  function checkShape(): void {
    const currentValues = values.get();
    setCheckedValues(currentValues);
    submitAnswer(calculateShapeAccuracy(task, currentValues), {
      kind: "shape",
      values: currentValues,
    });
  }

  function startPracticeTry(): void {
    values.set(task.start);
    setCheckedValues(undefined);
    setIsPracticeTry(true);
  }

  const heading = {
    eyebrow: isPracticeTry ? "Shape · practice try" : "Shape",
    title: task.title,
    prompt: task.prompt,
  };

  if (checkedValues) {
    const results = evaluateShapeParameters(task, checkedValues);
    const result = (
      <ShapeResult
        score={calculateShapeAccuracy(task, checkedValues)}
        results={results}
        articleId={task.articleId}
        isPracticeTry={isPracticeTry}
        onTryAgain={startPracticeTry}
      />
    );
    return (
      <TaskFrame {...heading} result={result}>
        <ShapeComparison
          task={task}
          values={checkedValues}
          markedParameters={selectFaults(results).map(({ parameter }) => parameter)}
        />
      </TaskFrame>
    );
  }

  const actions = (
    <View style={isWindowTall ? styles.actionColumn : styles.actionRow}>
      <LiveSideView task={task} values={values} isCompact={!isWindowTall} />
      <Button label="Check" onPress={checkShape} style={styles.checkButton} />
    </View>
  );
  return (
    <TaskFrame {...heading} actions={actions}>
      <ShapeEditor task={task} values={values} />
    </TaskFrame>
  );
}

const styles = StyleSheet.create({
  actionColumn: { gap: spacing.md },
  actionRow: { flexDirection: "row", gap: spacing.sm },
  checkButton: { minWidth: 116 },
});
