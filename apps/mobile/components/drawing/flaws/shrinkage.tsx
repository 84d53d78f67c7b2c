import { getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { Nail, NailFill } from "../Nail";
import { SKIN_PALETTES } from "../skinTones";
import { createTopViewDrawing, type FlawNailProps, LINE_PROPS } from "./flawDrawing";

const GEOMETRY = getShapeGeometry("oval", 178);
const RECEDED_EDGE =
  "M-43 -144C-36 -148 -34 -156 -26 -159C-19 -162 -14 -158 -7 -161C0 -164 6 -166 13 -162C19 -159 24 -160 29 -155C34 -150 37 -146 43 -144";
const BARE_RIM = `${RECEDED_EDGE}V-190H-43Z`;

function ShrunkenNail({ skinTone, hasFlaw }: FlawNailProps): ReactNode {
  return (
    <Nail geometry={GEOMETRY}>
      <NailFill fill="#2f6b4f" />
      {hasFlaw && (
        <>
          <Path
            d={RECEDED_EDGE}
            {...LINE_PROPS}
            stroke="#1d4c36"
            strokeOpacity={0.7}
            strokeWidth={11}
          />
          <Path
            d={RECEDED_EDGE}
            {...LINE_PROPS}
            stroke="#ffffff"
            strokeOpacity={0.35}
            strokeWidth={1.1}
            transform="translate(0 3.2)"
          />
          <Path d={BARE_RIM} fill={SKIN_PALETTES[skinTone].freeEdge} />
          <Path d={BARE_RIM} fill="#b9a27e" fillOpacity={0.25} />
          <Path
            d={RECEDED_EDGE}
            {...LINE_PROPS}
            stroke="#2f6b4f"
            strokeOpacity={0.28}
            strokeWidth={5}
          />
        </>
      )}
    </Nail>
  );
}

export const shrinkage = createTopViewDrawing(GEOMETRY, ShrunkenNail);
