import { getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { ROUND_LINE_PROPS } from "../lineProps";
import { Nail, NailFill } from "../Nail";
import { SKIN_PALETTES } from "../skinTones";
import { createTopViewDrawing, type FlawNailProps } from "./flawDrawing";

const GEOMETRY = getShapeGeometry("square");
const BROKEN_EDGE =
  "M-53 -143L-47 -144Q-44 -137 -38 -139L-33 -141L-31 -147Q-25 -145 -22 -150L-20 -156L-13 -158Q-11 -163 -7 -167";
const BARE_CORNER = `${BROKEN_EDGE}H-53Z`;
const SCUFFS = "M-44 -151L-38 -157M-38 -150L-34 -154M-28 -159L-25 -162";

function ChippedNail({ skinTone, hasFlaw }: FlawNailProps): ReactNode {
  return (
    <Nail geometry={GEOMETRY}>
      <NailFill fill="#c0182f" />
      {hasFlaw && (
        <>
          <Path
            d={BROKEN_EDGE}
            {...ROUND_LINE_PROPS}
            stroke="#f0959c"
            strokeOpacity={0.55}
            strokeWidth={2.4}
          />
          <Path d={BARE_CORNER} fill={SKIN_PALETTES[skinTone].freeEdge} />
          <Path d={BARE_CORNER} fill="#d9a58c" fillOpacity={0.3} />
          <Path
            d={BROKEN_EDGE}
            {...ROUND_LINE_PROPS}
            stroke="#7d0d1d"
            strokeOpacity={0.35}
            strokeWidth={1.6}
            transform="translate(-0.4 -0.6)"
          />
          <Path
            d={SCUFFS}
            {...ROUND_LINE_PROPS}
            stroke="#b9927c"
            strokeOpacity={0.5}
            strokeWidth={0.6}
          />
        </>
      )}
    </Nail>
  );
}

export const chip = createTopViewDrawing(GEOMETRY, ChippedNail);
