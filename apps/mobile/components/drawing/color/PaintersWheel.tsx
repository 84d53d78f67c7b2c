import {
  calculateWheelAngle,
  formatPoint,
  type Point,
  WHEEL_COLORS,
  WHEEL_STEP_DEGREES,
} from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Circle, Path } from "react-native-svg";
import { Drawing, type ViewBox } from "../Drawing";

const VIEW_BOX: ViewBox = { x: -100, y: -100, width: 200, height: 200 };
const RING_RADIUS = 88;
const MARKER_RADIUS = 56;
const SEGMENT_GAP_DEGREES = 2;

/** Angle 0 is at the top, and angles run clockwise. */
function getWheelPoint(angle: number, radius: number): Point {
  const radians = (angle * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

function buildSegmentPath(index: number): string {
  const halfSweep = (WHEEL_STEP_DEGREES - SEGMENT_GAP_DEGREES) / 2;
  const start = getWheelPoint(index * WHEEL_STEP_DEGREES - halfSweep, RING_RADIUS);
  const end = getWheelPoint(index * WHEEL_STEP_DEGREES + halfSweep, RING_RADIUS);
  return `M${formatPoint(start)}A${RING_RADIUS} ${RING_RADIUS} 0 0 1 ${formatPoint(end)}`;
}

/** The twelve-color wheel with `colors` marked at their hues and joined by a line. Fills its parent. */
export function PaintersWheel({ colors }: { colors: readonly string[] }): ReactNode {
  const markers = colors.map((hex) => ({
    hex,
    point: getWheelPoint(calculateWheelAngle(hex), MARKER_RADIUS),
  }));
  return (
    <Drawing viewBox={VIEW_BOX}>
      {WHEEL_COLORS.map((hex, index) => (
        <Path key={hex} d={buildSegmentPath(index)} fill="none" stroke={hex} strokeWidth={22} />
      ))}
      <Path
        d={`M${markers.map(({ point }) => formatPoint(point)).join("L")}Z`}
        fill="none"
        stroke="#555555"
        strokeWidth={3}
      />
      {markers.map(({ hex, point }, index) => (
        <Circle
          key={hex}
          cx={point.x}
          cy={point.y}
          // Later markers are smaller, so that colors of one hue stay visible as rings.
          r={19 - 4.5 * index}
          fill={hex}
          stroke="#ffffff"
          strokeWidth={2.5}
        />
      ))}
    </Drawing>
  );
}
