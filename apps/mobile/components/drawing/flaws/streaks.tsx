import { getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { Nail, NailFill } from "../Nail";
import { createTopViewDrawing, type FlawNailProps } from "./flawDrawing";

const GEOMETRY = getShapeGeometry("softSquare", 168);

type BrushMark = readonly [x: number, startY: number, endY: number, width: number];

const THIN_PATCHES: BrushMark[] = [
  [13, -14, -84, 12],
  [24, -14, -89, 14],
  [36, -24, -86, 12],
];
const BRISTLE_LINES: BrushMark[] = [
  [5, -20, -62, 0.9],
  [10, -12, -76, 2],
  [14, -36, -85, 0.8],
  [18, -12, -60, 1.1],
  [23, -24, -89, 2.6],
  [27, -16, -68, 0.8],
  [30, -44, -88, 1],
  [35, -22, -78, 2],
  [41, -36, -84, 1],
];
const RIDGES: BrushMark[] = [
  [7, -26, -78, 1.4],
  [17, -16, -86, 2.2],
  [32, -20, -84, 2.2],
  [44, -38, -76, 1.6],
];

/** Returns slivers that taper at both ends and bow away from the center line. */
function buildBrushMarkPath(marks: BrushMark[]): string {
  return marks
    .map(([x, startY, endY, width]) => {
      const middleX = x * 1.12;
      const middleY = (startY + endY) / 2;
      const startX = x * 0.85;
      return `M${startX} ${startY}Q${middleX - width} ${middleY} ${x} ${endY}Q${middleX + width} ${middleY} ${startX} ${startY}Z`;
    })
    .join("");
}

function StreakedNail({ hasFlaw }: FlawNailProps): ReactNode {
  return (
    <Nail geometry={GEOMETRY}>
      <NailFill fill="#b39ddb" />
      {hasFlaw && (
        <>
          <Path d={buildBrushMarkPath(THIN_PATCHES)} fill="#efc0c4" fillOpacity={0.3} />
          <Path d={buildBrushMarkPath(BRISTLE_LINES)} fill="#f3c6c4" fillOpacity={0.7} />
          <Path d={buildBrushMarkPath(RIDGES)} fill="#977dc9" fillOpacity={0.5} />
        </>
      )}
    </Nail>
  );
}

export const streaks = createTopViewDrawing(GEOMETRY, StreakedNail);
