import type { BrushDrill, BrushStage } from "@halfmoon/content";
import type { BrushResult, Polyline } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { DRILL_VIEW_BOX, DrillNail, DrillPaint } from "@/components/drawing/brush/DrillScene";
import { LivePolish } from "@/components/drawing/brush/LivePolish";
import { calculateViewBoxMapping } from "@/components/drawing/viewBoxMapping";
import { formatCount } from "@/components/ui/formatCount";
import { useLayoutSize } from "@/components/ui/useLayoutSize";
import { useSkinTone } from "@/state/preferences";
import { TaskCanvas } from "../task/TaskFrame";
import { OverlayLegend, ReferenceCard } from "./CanvasCards";
import { usePaintGesture } from "./usePaintGesture";

interface BrushCanvasProps {
  drill: BrushDrill;
  stage: BrushStage;
  strokes: readonly Polyline[];
  /** Ends painting and shows the overlay. */
  result: BrushResult | undefined;
  onStrokeEnd: (stroke: Polyline) => void;
}

function describeCanvas({ drill, strokes, result }: BrushCanvasProps): string {
  if (result) return "Your paint on the nail, with the ideal laid over it.";
  return [
    `Painting area: a large nail with its tip at the top. ${drill.summary}.`,
    `${formatCount(strokes.length, "stroke")} painted.`,
    "It needs direct touch. With a screen reader, double-tap and hold, then draw.",
    "Brush practice is optional and never part of your daily session.",
  ].join(" ");
}

export function BrushCanvas(props: BrushCanvasProps): ReactNode {
  const { drill, stage, strokes, result, onStrokeEnd } = props;
  const skinTone = useSkinTone();
  const { size, onLayout } = useLayoutSize();
  const mapping = size && !result ? calculateViewBoxMapping(DRILL_VIEW_BOX, size) : undefined;
  const { gesture, settledPath, tailPath } = usePaintGesture({ mapping, strokes, onStrokeEnd });
  return (
    <TaskCanvas onLayout={onLayout}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={describeCanvas(props)}
          collapsable={false}
          style={styles.surface}
        >
          <DrillNail drill={drill} skinTone={skinTone} />
          <DrillPaint drill={drill} stage={stage} strokes={strokes} strayRuns={result?.strayRuns} />
          <LivePolish drill={drill} settledPath={settledPath} tailPath={tailPath} />
        </View>
      </GestureDetector>
      {result && <OverlayLegend drill={drill} hasStrayRuns={result.strayRuns.length > 0} />}
      {size && !result && stage !== "trace" && (
        <ReferenceCard drill={drill} canvasHeight={size.height} />
      )}
    </TaskCanvas>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1 } });
