import { getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { BareNail } from "../BareNail";
import { Nail } from "../Nail";
import { createTopViewDrawing, type FlawNailProps, LINE_PROPS } from "./flawDrawing";

const GEOMETRY = getShapeGeometry("oval", 146);
const SORE_AREA = "M-26 -47C-10 -42 24 -42 42 -54C34 -26 -12 -22 -26 -47Z";
const GROOVE = "M-24 -45C-8 -35 24 -36 40 -51C28 -29 -10 -27 -24 -45Z";
const GROOVE_WALL = "M-20 -42C-6 -36 22 -36 37 -48";
const GROOVE_LIP = "M-19 -38C-4 -27 22 -29 35 -42";

function PreppedNail({ skinTone, hasFlaw }: FlawNailProps): ReactNode {
  return (
    <Nail geometry={GEOMETRY} finish="matte">
      <BareNail skinTone={skinTone} />
      {hasFlaw && (
        <>
          <Path
            d={SORE_AREA}
            fill="#d9534f"
            fillOpacity={0.12}
            stroke="#d9534f"
            strokeOpacity={0.08}
            strokeWidth={4}
          />
          <Path d={GROOVE} fill="#cf4a48" fillOpacity={0.75} />
          <Path
            d={GROOVE_WALL}
            {...LINE_PROPS}
            stroke="#9e2f30"
            strokeOpacity={0.5}
            strokeWidth={0.8}
          />
          <Path
            d={GROOVE_LIP}
            {...LINE_PROPS}
            stroke="#ffffff"
            strokeOpacity={0.6}
            strokeWidth={0.9}
          />
        </>
      )}
    </Nail>
  );
}

export const fileGroove = createTopViewDrawing(GEOMETRY, PreppedNail);
