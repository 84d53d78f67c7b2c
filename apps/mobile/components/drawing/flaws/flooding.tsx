import { getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Defs, Ellipse, Path } from "react-native-svg";
import { CenterGradient, useDefinition } from "../gradients";
import { ROUND_LINE_PROPS } from "../lineProps";
import { Nail, NailFill } from "../Nail";
import { createTopViewDrawing, type FlawNailProps } from "./flawDrawing";

const GEOMETRY = getShapeGeometry("oval");
const COLOR = "#a82a5c";
const POOL_COLOR = "#962452";
const POOL_EDGE =
  "M50 -50C52 -46 55 -43 55 -37C55 -31 54 -28 55 -23C57 -14 54 -8 48 -5C43 -3 42 3 35 5C29 7 25 4 19 5C12 6 8 3 1 0";
const POOL = `${POOL_EDGE}C26 -5 44 -15 50 -47Z`;
const POOL_GLOSS =
  "M51 -24C53 -16 50 -10 44 -8C48 -12 50 -17 51 -24ZM39 -3C36 2 31 3 25 1C31 1 35 0 39 -3Z";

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
                [0.3, POOL_COLOR],
                [1, POOL_COLOR, 0],
              ]}
            />
          </Defs>
          <Path d={POOL} fill="#4a1f17" fillOpacity={0.22} transform="translate(1 1.5)" />
          <Path d={POOL} fill={POOL_COLOR} />
          <Ellipse rx={34} ry={10} fill={blend.url} transform="translate(33 -16) rotate(-45)" />
          <Path
            d={POOL_EDGE}
            {...ROUND_LINE_PROPS}
            stroke="#6d1638"
            strokeOpacity={0.7}
            strokeWidth={1.2}
          />
          <Path d={POOL_GLOSS} fill="#ffffff" fillOpacity={0.7} />
        </>
      )}
    </>
  );
}

export const flooding = createTopViewDrawing(GEOMETRY, FloodedNail);
