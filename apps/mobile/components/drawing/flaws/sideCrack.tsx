import { getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { Nail, NailFill } from "../Nail";
import { createTopViewDrawing, type FlawNailProps, LINE_PROPS } from "./flawDrawing";

const GEOMETRY = getShapeGeometry("ballerina", 212);
const CRACK =
  "M52 -111L42 -114L37 -110L29 -115L23 -113L15 -118L8 -117M29 -115L25 -122L20 -125M37 -110L33 -104";
const OPEN_END = "M52 -114L42 -115L37 -111L29 -115L37 -109L42 -112L52 -108Z";
const STRESS_MARK = "M52 -121C40 -123 28 -122 16 -118C26 -108 38 -103 52 -102Z";

function CrackedNail({ hasFlaw }: FlawNailProps): ReactNode {
  return (
    <Nail geometry={GEOMETRY}>
      <NailFill fill="#d3a089" />
      {hasFlaw && (
        <>
          <Path d={STRESS_MARK} fill="#ffffff" fillOpacity={0.2} />
          <Path
            d={CRACK}
            {...LINE_PROPS}
            stroke="#fff4ec"
            strokeWidth={1.2}
            transform="translate(0 1.1)"
          />
          <Path d={CRACK} {...LINE_PROPS} stroke="#63392b" strokeWidth={0.8} />
          <Path d={OPEN_END} fill="#4a271c" />
        </>
      )}
    </Nail>
  );
}

export const sideCrack = createTopViewDrawing(GEOMETRY, CrackedNail);
