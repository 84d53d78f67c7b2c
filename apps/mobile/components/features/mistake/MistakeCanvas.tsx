import type { MistakeTask } from "@halfmoon/content";
import type { Point } from "@halfmoon/engine";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, useTapGesture } from "react-native-gesture-handler";
import { Drawing } from "@/components/drawing/Drawing";
import { FLAW_DRAWINGS, FlawScene } from "@/components/drawing/flaws/FlawScene";
import {
  calculateViewBoxMapping,
  convertToDrawingPoint,
} from "@/components/drawing/viewBoxMapping";
import { useLayoutSize } from "@/components/ui/useLayoutSize";
import { TaskCanvas } from "../task/TaskFrame";
import { DoneRightSwitch } from "./DoneRightSwitch";
import { RevealMarkers } from "./RevealMarkers";

/** Points. A finger that travels further is not tapping. */
const MAXIMUM_TAP_DISTANCE = 16;
/** Milliseconds. Longer than the default, so that a slow, careful press counts. */
const MAXIMUM_TAP_DURATION = 2000;

interface MistakeCanvasProps {
  task: MistakeTask;
  /** In nail units. `undefined` until the learner has answered. */
  tapPoint: Point | undefined;
  onTap: (point: Point) => void;
}

export function MistakeCanvas({ task, tapPoint, onTap }: MistakeCanvasProps): ReactNode {
  const { view, viewBox } = FLAW_DRAWINGS[task.svgRef];
  const { size, onLayout } = useLayoutSize();
  const [isDoneRight, setIsDoneRight] = useState(false);
  const tapGesture = useTapGesture({
    testID: "mistake-tap",
    enabled: tapPoint === undefined,
    runOnJS: true,
    maxDistance: MAXIMUM_TAP_DISTANCE,
    maxDuration: MAXIMUM_TAP_DURATION,
    onActivate: ({ x, y }) => {
      if (size) onTap(convertToDrawingPoint({ x, y }, calculateViewBoxMapping(viewBox, size)));
    },
  });

  // Until the answer, the drawing has no label and is hidden from screen readers, whose
  // activation gesture would submit a tap on its center.
  const label = tapPoint && `${task.title}: ${isDoneRight ? "done right" : task.flawName}`;
  return (
    <TaskCanvas onLayout={onLayout}>
      <GestureDetector gesture={tapGesture}>
        <View testID="mistake-drawing" collapsable={false} style={styles.tapArea}>
          <Drawing viewBox={viewBox} label={label}>
            <FlawScene task={task} hasFlaw={!isDoneRight} />
          </Drawing>
        </View>
      </GestureDetector>
      {tapPoint && size && (
        <>
          <RevealMarkers
            flawZone={task.flawZone}
            tapPoint={isDoneRight ? undefined : tapPoint}
            viewBox={viewBox}
            size={size}
          />
          <DoneRightSwitch
            edge={view === "top" ? "top" : "bottom"}
            isOn={isDoneRight}
            onChange={setIsDoneRight}
          />
        </>
      )}
    </TaskCanvas>
  );
}

const styles = StyleSheet.create({ tapArea: { flex: 1 } });
