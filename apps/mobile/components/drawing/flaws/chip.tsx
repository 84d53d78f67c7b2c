import { getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { Nail, NailFill } from "../Nail";
import { SKIN_PALETTES } from "../skinTones";
import { createTopViewDrawing, type FlawNailProps, LINE_PROPS } from "./flawDrawing";

const GEOMETRY = getShapeGeometry("square");
const BROKEN_EDGE =
  "M-53 -135L-46 -137L-43 -142L-36 -141L-31 -146L-30 -151L-22 -152L-18 -158L-12 -159L-8 -168";
const BARE_CORNER = `${BROKEN_EDGE}H-53Z`;
const SCUFFS = "M-44 -151L-38 -157M-38 -150L-34 -154M-28 -159L-25 -162";

function ChippedNail({ skinTone, hasFlaw }: FlawNailProps): ReactNode {
  return (
    <Nail geometry={GEOMETRY}>
      <NailFill fill="#c0182f" />
      {hasFlaw && (
        <>
          <Path d={BROKEN_EDGE} {...LINE_PROPS} stroke="#ee7f88" strokeWidth={3.4} />
          <Path d={BARE_CORNER} fill={SKIN_PALETTES[skinTone].freeEdge} />
          <Path d={BARE_CORNER} fill="#d9a58c" fillOpacity={0.3} />
          <Path
            d={BROKEN_EDGE}
            {...LINE_PROPS}
            stroke="#5e0a16"
            strokeOpacity={0.2}
            strokeWidth={2.5}
            transform="translate(-1 -1.4)"
          />
          <Path d={BROKEN_EDGE} {...LINE_PROPS} stroke="#7d0d1d" strokeWidth={1.3} />
          <Path d={SCUFFS} {...LINE_PROPS} stroke="#b9927c" strokeOpacity={0.5} strokeWidth={0.6} />
        </>
      )}
    </Nail>
  );
}

export const chip = createTopViewDrawing(GEOMETRY, ChippedNail);
