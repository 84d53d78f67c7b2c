import { getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { ROUND_LINE_PROPS } from "../lineProps";
import { Nail, NailFill } from "../Nail";
import { SKIN_PALETTES } from "../skinTones";
import { createTopViewDrawing, type FlawNailProps } from "./flawDrawing";

const GEOMETRY = getShapeGeometry("oval", 178);
const RECEDED_EDGE =
  "M-52 -146H-42C-35 -149 -33 -157 -26 -161C-19 -165 -14 -162 -7 -165C0 -168 5 -167 11 -164C17 -161 22 -163 28 -158C33 -154 36 -148 42 -146H52";
const BARE_RIM = `${RECEDED_EDGE}V-190H-52Z`;
const LIP_GLOSS =
  "M-31 -151Q-26 -160 -16 -159Q-25 -157 -31 -151ZM-7 -160Q1 -166 9 -160Q1 -163 -7 -160Z";

function ShrunkenNail({ skinTone, hasFlaw }: FlawNailProps): ReactNode {
  return (
    <Nail geometry={GEOMETRY}>
      <NailFill fill="#2f6b4f" />
      {hasFlaw && (
        <>
          <Path
            d={RECEDED_EDGE}
            {...ROUND_LINE_PROPS}
            stroke="#17402d"
            strokeOpacity={0.2}
            strokeWidth={12}
          />
          <Path
            d={RECEDED_EDGE}
            {...ROUND_LINE_PROPS}
            stroke="#17402d"
            strokeOpacity={0.25}
            strokeWidth={6}
          />
          <Path d={LIP_GLOSS} fill="#ffffff" fillOpacity={0.5} />
          <Path d={BARE_RIM} fill={SKIN_PALETTES[skinTone].freeEdge} />
          <Path d={BARE_RIM} fill="#b9a27e" fillOpacity={0.25} />
          <Path
            d={RECEDED_EDGE}
            {...ROUND_LINE_PROPS}
            stroke="#2f6b4f"
            strokeOpacity={0.16}
            strokeWidth={5}
          />
          <Path
            d={RECEDED_EDGE}
            {...ROUND_LINE_PROPS}
            stroke="#2f6b4f"
            strokeOpacity={0.3}
            strokeWidth={2}
          />
        </>
      )}
    </Nail>
  );
}

export const shrinkage = createTopViewDrawing(GEOMETRY, ShrunkenNail);
