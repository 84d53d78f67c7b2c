import { getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { ROUND_LINE_PROPS } from "../lineProps";
import { Nail, NailFill } from "../Nail";
import { createTopViewDrawing, type FlawNailProps } from "./flawDrawing";

const GEOMETRY = getShapeGeometry("oval", 172);
const RAISED_EDGE = "M-49 -39C-46 -12 -26 -1 4 -1";
/** Translucent layers, from the widest to the narrowest, that cloud the color toward the edge. */
const AIR_POCKETS = [
  "M-52 -43C-46 -43 -42 -38 -36 -37C-29 -36 -27 -31 -21 -30C-14 -29 -12 -22 -7 -19C0 -15 5 -9 8 2H-52Z",
  "M-52 -42C-46 -41 -42 -36 -36 -35C-30 -33 -28 -29 -22 -28C-16 -26 -13 -20 -8 -17C-2 -13 4 -8 7 2H-52Z",
  "M-52 -39C-44 -35 -39 -29 -32 -26C-26 -23 -21 -21 -16 -16C-10 -12 -2 -8 4 2H-52Z",
];
const GAP = "M-50 -42C-50 -8 -26 6 6 0C-26 -1 -46 -11 -50 -42Z";

function LiftedNail({ hasFlaw }: FlawNailProps): ReactNode {
  return (
    <>
      <Nail geometry={GEOMETRY}>
        <NailFill fill="#7b4470" />
        {hasFlaw &&
          AIR_POCKETS.map((path) => <Path key={path} d={path} fill="#f3e3ea" fillOpacity={0.22} />)}
      </Nail>
      {hasFlaw && (
        <>
          <Path d={GAP} fill="#35182d" fillOpacity={0.85} />
          <Path
            d={RAISED_EDGE}
            {...ROUND_LINE_PROPS}
            stroke="#fff6fa"
            strokeOpacity={0.55}
            strokeWidth={1}
            transform="translate(0.6 -0.8)"
          />
        </>
      )}
    </>
  );
}

export const lifting = createTopViewDrawing(GEOMETRY, LiftedNail);
