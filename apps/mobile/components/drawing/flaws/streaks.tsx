import { getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { Nail, NailFill } from "../Nail";
import { createTopViewDrawing, type FlawNailProps } from "./flawDrawing";

const GEOMETRY = getShapeGeometry("softSquare", 168);

type BrushMark = readonly [x: number, startY: number, endY: number, width: number];

const THIN_PATCHES: BrushMark[] = [
  [8, -20, -82, 9],
  [21, -16, -88, 11],
  [35, -24, -82, 8],
];
const BRISTLE_LINES: BrushMark[] = [
  [0, -30, -72, 1.4],
  [6, -20, -80, 2.6],
  [10, -28, -85, 1.2],
  [17, -16, -76, 1.8],
  [21, -22, -88, 3.2],
  [25, -18, -70, 1.2],
  [33, -26, -82, 2.4],
  [38, -32, -74, 1.4],
];
const RIDGES: BrushMark[] = [
  [3, -26, -78, 1.8],
  [14, -20, -86, 2.6],
  [28, -22, -84, 3],
  [42, -34, -76, 1.8],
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
          <Path d={buildBrushMarkPath(THIN_PATCHES)} fill="#efc0c4" fillOpacity={0.4} />
          <Path d={buildBrushMarkPath(BRISTLE_LINES)} fill="#f3c6c4" fillOpacity={0.9} />
          <Path d={buildBrushMarkPath(RIDGES)} fill="#977dc9" fillOpacity={0.75} />
        </>
      )}
    </Nail>
  );
}

export const streaks = createTopViewDrawing(GEOMETRY, StreakedNail);
