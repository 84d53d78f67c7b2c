import type { ShapeParameter, ShapeTask, ShapeValues } from "@halfmoon/content";
import {
  buildNailOutline,
  convertToNailGeometry,
  getApexDistance,
  getHalfWidthAt,
  type NailSide,
  type Point,
} from "@halfmoon/engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { Circle, G, Path, Text as SvgText } from "react-native-svg";
import { Drawing } from "@/components/drawing/Drawing";
import { Finger } from "@/components/drawing/Finger";
import { Nail, NailFill } from "@/components/drawing/Nail";
import { Deferred } from "@/components/ui/Deferred";
import { Tag } from "@/components/ui/Tag";
import { useSkinTone } from "@/state/preferences";
import { lightColors } from "@/theme/colors";
import { durations, fontFamilies, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { TaskCanvas } from "../task/TaskFrame";

const MARKER_RADIUS = 11;
const MARKER_GAP = 17;
const APEX_RING_RADIUS = 13;

interface ShapeComparisonProps {
  task: ShapeTask;
  values: ShapeValues;
  /** The parameters to number on the nail, in the order of their explanations. */
  markedParameters: ShapeParameter[];
}

/** Places the marker of `parameter` just outside both outlines. */
function getMarkerCenter(
  parameter: ShapeParameter,
  values: ShapeValues,
  target: ShapeValues,
): Point {
  const geometries = [values, target].map(convertToNailGeometry);
  const lengths = geometries.map(({ length }) => length);
  const tipY = -Math.max(...lengths);
  const sideY = 24 - Math.min(...lengths);
  const getOuterX = (side: NailSide, y: number): number =>
    Math.max(...geometries.map((geometry) => getHalfWidthAt(geometry, side, y))) + MARKER_GAP;

  switch (parameter) {
    case "sideL":
      return { x: -getOuterX("left", sideY), y: sideY };
    case "sideR":
      return { x: getOuterX("right", sideY), y: sideY };
    case "length":
      return { x: 0, y: tipY - MARKER_GAP };
    case "corner":
      return { x: Math.max(28, getOuterX("right", tipY + 8)), y: tipY - 6 };
    case "apexY":
      return { x: APEX_RING_RADIUS + MARKER_GAP, y: -getApexDistance(values) };
  }
}

/** The learner's nail under the ideal outline, with the area between them tinted. */
export function ShapeComparison({
  task,
  values,
  markedParameters,
}: ShapeComparisonProps): ReactNode {
  const { colors } = useTheme();
  const skinTone = useSkinTone();
  const geometry = convertToNailGeometry(values);
  const idealGeometry = convertToNailGeometry(task.target);
  const idealOutline = buildNailOutline(idealGeometry);
  const top = -Math.max(geometry.length, idealGeometry.length) - 38;
  const viewBox = { x: -110, y: top, width: 220, height: 22 - top };
  const hasApex = task.params.includes("apexY");
  const idealLine = {
    fill: "none",
    stroke: lightColors.success,
    strokeWidth: 2,
    strokeDasharray: [5, 3.5],
  };
  const idealCasing = { fill: "none", stroke: "#ffffff", strokeOpacity: 0.85, strokeWidth: 3.6 };

  return (
    <TaskCanvas>
      <Drawing viewBox={viewBox} label="Your nail, with the ideal outline over it">
        <Finger skinTone={skinTone} />
        <Nail geometry={geometry}>
          <NailFill fill={task.polishHex} />
        </Nail>
        {hasApex && (
          <Circle
            cy={-getApexDistance(values)}
            r={APEX_RING_RADIUS}
            fill="none"
            stroke="#ffffff"
            strokeWidth={2.5}
          />
        )}
      </Drawing>
      <Deferred>
        <Animated.View entering={FadeIn.duration(durations.slow)} style={StyleSheet.absoluteFill}>
          <Drawing viewBox={viewBox}>
            <Path
              d={buildNailOutline(geometry) + idealOutline}
              fillRule="evenodd"
              fill={colors.error}
              fillOpacity={0.3}
            />
            <Path d={idealOutline} {...idealCasing} />
            <Path testID="ideal-outline" d={idealOutline} {...idealLine} />
            {hasApex && (
              <G transform={`translate(0 ${-getApexDistance(task.target)})`}>
                <Circle r={APEX_RING_RADIUS} {...idealCasing} />
                <Circle r={APEX_RING_RADIUS} {...idealLine} />
              </G>
            )}
            {markedParameters.map((parameter, index) => {
              const { x, y } = getMarkerCenter(parameter, values, task.target);
              return (
                <G key={parameter} transform={`translate(${x} ${y})`}>
                  <Circle
                    r={MARKER_RADIUS}
                    fill={lightColors.error}
                    stroke="#ffffff"
                    strokeWidth={1.2}
                  />
                  <SvgText
                    y={5}
                    textAnchor="middle"
                    fontSize={15}
                    fontFamily={fontFamilies.bold}
                    fill="#ffffff"
                  >
                    {String(index + 1)}
                  </SvgText>
                </G>
              );
            })}
          </Drawing>
        </Animated.View>
      </Deferred>
      <View aria-hidden style={styles.legend}>
        <Tag label="Ideal" tone="success" icon="ellipsis-horizontal" />
      </View>
    </TaskCanvas>
  );
}

const styles = StyleSheet.create({
  legend: { position: "absolute", top: spacing.md, left: spacing.md },
});
