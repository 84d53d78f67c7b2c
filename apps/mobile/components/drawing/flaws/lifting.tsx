import { getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { Nail, NailFill } from "../Nail";
import { createTopViewDrawing, type FlawNailProps, LINE_PROPS } from "./flawDrawing";

const GEOMETRY = getShapeGeometry("oval", 172);
const RAISED_EDGE = "M-49 -39C-46 -12 -26 -1 4 -1";
/** Translucent layers, from the widest to the narrowest, that cloud the color toward the edge. */
const AIR_POCKETS = [
  "M-52 -43C-44 -42 -39 -38 -33 -34C-27 -31 -20 -31 -14 -25C-8 -19 2 -14 8 2H-52Z",
  "M-52 -41C-44 -39 -39 -35 -34 -31C-28 -27 -21 -28 -15 -22C-9 -16 0 -12 6 2H-52Z",
  "M-52 -38C-44 -34 -39 -27 -32 -23C-26 -20 -21 -19 -16 -15C-10 -11 -3 -8 3 2H-52Z",
  "M-52 -34C-42 -24 -34 -15 -20 -10C-12 -7 -5 -4 0 2H-52Z",
];
const GAP = "M-50 -42C-50 -8 -26 6 6 0C-26 -1 -46 -11 -50 -42Z";

function LiftedNail({ hasFlaw }: FlawNailProps): ReactNode {
  return (
    <>
      <Nail geometry={GEOMETRY}>
        <NailFill fill="#7b4470" />
        {hasFlaw &&
          AIR_POCKETS.map((path) => <Path key={path} d={path} fill="#f3e3ea" fillOpacity={0.24} />)}
      </Nail>
      {hasFlaw && (
        <>
          <Path d={GAP} fill="#35182d" fillOpacity={0.85} />
          <Path
            d={RAISED_EDGE}
            {...LINE_PROPS}
            stroke="#fff6fa"
            strokeOpacity={0.8}
            strokeWidth={1}
            transform="translate(0.6 -0.8)"
          />
        </>
      )}
    </>
  );
}

export const lifting = createTopViewDrawing(GEOMETRY, LiftedNail);
