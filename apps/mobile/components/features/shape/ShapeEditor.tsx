import type { ShapeTask, ShapeValues } from "@halfmoon/content";
import type { ReactNode } from "react";
import { type SharedValue, useAnimatedProps } from "react-native-reanimated";
import { G, Path, Text as SvgText } from "react-native-svg";
import { AnimatedPath } from "@/components/drawing/AnimatedPath";
import { Drawing, type ViewBox } from "@/components/drawing/Drawing";
import { Finger } from "@/components/drawing/Finger";
import { type Size, useLayoutSize } from "@/components/ui/useLayoutSize";
import { useSkinTone } from "@/state/preferences";
import { fontFamilies } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { TaskCanvas } from "../task/TaskFrame";
import { EditableNail } from "./EditableNail";
import { calculateEditorLayout } from "./editorLayout";
import { buildCornerTrack, buildLeaderLines } from "./leaderLines";
import { ShapeHandle } from "./ShapeHandle";

interface ShapeEditorProps {
  task: ShapeTask;
  values: SharedValue<ShapeValues>;
}

const RULER_MARKS = [
  { y: -100, label: "1 width" },
  { y: -200, label: "2 widths" },
];

/** Lines at one and two nail widths from the cuticle, the unit in which prompts state lengths. */
function WidthRuler({ viewBox, scale }: { viewBox: ViewBox; scale: number }): ReactNode {
  const { colors } = useTheme();
  return RULER_MARKS.map(({ y, label }) => (
    <G key={y}>
      <Path
        d={`M${viewBox.x} ${y}h${viewBox.width}`}
        stroke={colors.textSecondary}
        strokeOpacity={0.22}
        strokeWidth={1 / scale}
      />
      <SvgText
        x={viewBox.x + 10 / scale}
        y={y - 5 / scale}
        fontSize={13 / scale}
        fontFamily={fontFamilies.regular}
        fill={colors.textSecondary}
      >
        {label}
      </SvgText>
    </G>
  ));
}

function MeasuredEditor({ task, values, size }: ShapeEditorProps & { size: Size }): ReactNode {
  const { colors } = useTheme();
  const skinTone = useSkinTone();
  const layout = calculateEditorLayout(size);
  const { scale, origin } = layout;
  const viewBox = {
    x: -origin.x / scale,
    y: -origin.y / scale,
    width: size.width / scale,
    height: size.height / scale,
  };
  const parameters = task.params;
  const leaderProps = useAnimatedProps(() => ({
    d: buildLeaderLines(parameters, values.get(), layout),
  }));
  const trackProps = useAnimatedProps(() => ({ d: buildCornerTrack(values.get(), layout) }));
  return (
    <>
      <Drawing viewBox={viewBox}>
        {parameters.includes("corner") && (
          <AnimatedPath
            animatedProps={trackProps}
            stroke={colors.accent}
            strokeOpacity={0.16}
            strokeWidth={6 / scale}
            strokeLinecap="round"
          />
        )}
        {parameters.includes("length") && <WidthRuler viewBox={viewBox} scale={scale} />}
        <Finger skinTone={skinTone} />
        <EditableNail task={task} values={values} />
        <Path
          d={`M0 ${viewBox.y + 6}V18`}
          stroke={colors.accent}
          strokeOpacity={0.4}
          strokeWidth={1 / scale}
          strokeDasharray={[3, 4]}
        />
        <AnimatedPath
          animatedProps={leaderProps}
          fill="none"
          stroke={colors.accent}
          strokeWidth={1.5 / scale}
        />
      </Drawing>
      {parameters.map((parameter) => (
        <ShapeHandle
          key={parameter}
          parameter={parameter}
          initialValues={task.start}
          values={values}
          layout={layout}
        />
      ))}
    </>
  );
}

export function ShapeEditor(props: ShapeEditorProps): ReactNode {
  const { size, onLayout } = useLayoutSize();
  return (
    <TaskCanvas onLayout={onLayout}>{size && <MeasuredEditor {...props} size={size} />}</TaskCanvas>
  );
}
