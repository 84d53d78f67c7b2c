import { getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { ROUND_LINE_PROPS } from "../lineProps";
import { Nail, NailFill } from "../Nail";
import { createTopViewDrawing, type FlawNailProps } from "./flawDrawing";

const GEOMETRY = getShapeGeometry("ballerina", 212);
const CRACK = "M52 -114L43 -116L38 -114L30 -117L24 -116L16 -120L10 -120M30 -117L25 -122";
const OPEN_END = "M52 -116.5L43 -116.8L38 -114.4L32 -116L38 -113.4L43 -114.8L52 -112Z";
const STRESS_MARK = "M52 -120C40 -122 28 -121 12 -120C26 -113 38 -110 52 -109Z";

function CrackedNail({ hasFlaw }: FlawNailProps): ReactNode {
  return (
    <Nail geometry={GEOMETRY}>
      <NailFill fill="#d3a089" />
      {hasFlaw && (
        <>
          <Path d={STRESS_MARK} fill="#ffffff" fillOpacity={0.2} />
          <Path
            d={CRACK}
            {...ROUND_LINE_PROPS}
            stroke="#fff4ec"
            strokeWidth={1.2}
            transform="translate(0 1.1)"
          />
          <Path d={CRACK} {...ROUND_LINE_PROPS} stroke="#63392b" strokeWidth={0.8} />
          <Path d={OPEN_END} fill="#4a271c" />
        </>
      )}
    </Nail>
  );
}

export const sideCrack = createTopViewDrawing(GEOMETRY, CrackedNail);
