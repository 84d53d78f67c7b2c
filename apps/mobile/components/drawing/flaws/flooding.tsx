import { getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Defs, Ellipse, Path } from "react-native-svg";
import { CenterGradient, useDefinition } from "../gradients";
import { Nail, NailFill } from "../Nail";
import { createTopViewDrawing, type FlawNailProps, LINE_PROPS } from "./flawDrawing";

const GEOMETRY = getShapeGeometry("oval");
const COLOR = "#a82a5c";
const POOL_COLOR = "#8c204b";
const POOL_EDGE =
  "M50 -47C53 -43 56 -39 56 -32C56 -26 60 -22 59 -14C58 -6 52 -5 49 0C45 7 37 10 30 7C25 5 21 5 15 4C11 3 8 1 5 0";
const POOL = `${POOL_EDGE}C26 -5 44 -15 50 -47Z`;
const SKIN_CREASE_RUNS = "M57 -22Q61 -24 63 -28M44 5Q47 8 47 12M22 4Q20 7 16 9";
const POOL_GLOSS =
  "M54 -21C56 -14 52 -9 48 -7C51 -11 53 -15 54 -21ZM44 -2C42 3 37 5 32 4C37 3 41 1 44 -2Z";

function FloodedNail({ hasFlaw }: FlawNailProps): ReactNode {
  const blend = useDefinition();
  return (
    <>
      <Nail geometry={GEOMETRY}>
        <NailFill fill={COLOR} />
      </Nail>
      {hasFlaw && (
        <>
          <Defs>
            <CenterGradient
              definition={blend}
              stops={[
                [0.4, POOL_COLOR],
                [1, POOL_COLOR, 0],
              ]}
            />
          </Defs>
          <Path d={POOL} fill="#4a1f17" fillOpacity={0.22} transform="translate(1.2 1.8)" />
          <Path
            d={SKIN_CREASE_RUNS}
            {...LINE_PROPS}
            stroke={POOL_COLOR}
            strokeOpacity={0.75}
            strokeWidth={1.4}
          />
          <Path d={POOL} fill={POOL_COLOR} />
          <Ellipse rx={30} ry={13} fill={blend.url} transform="translate(35 -15) rotate(-45)" />
          <Path d={POOL_GLOSS} fill="#ffffff" fillOpacity={0.75} />
        </>
      )}
    </>
  );
}

export const flooding = createTopViewDrawing(GEOMETRY, FloodedNail);
