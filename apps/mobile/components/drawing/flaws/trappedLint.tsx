import { getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { ROUND_LINE_PROPS } from "../lineProps";
import { Nail, NailFill } from "../Nail";
import { createTopViewDrawing, type FlawNailProps } from "./flawDrawing";

const GEOMETRY = getShapeGeometry("almond", 200);
const FIBER =
  "M0 -160C6 -160 11 -156 9 -151C7 -146 3 -148 5 -151C8 -154 13 -149 13 -143C13 -138 17 -137 21 -133M13 -143L9 -138";

function LintedNail({ hasFlaw }: FlawNailProps): ReactNode {
  return (
    <Nail geometry={GEOMETRY}>
      <NailFill fill="#f3d77e" />
      {hasFlaw && (
        <>
          <Path
            d={FIBER}
            {...ROUND_LINE_PROPS}
            stroke="#c29b35"
            strokeOpacity={0.18}
            strokeWidth={5}
            transform="translate(1 1.2)"
          />
          <Path
            d={FIBER}
            {...ROUND_LINE_PROPS}
            stroke="#fff6d2"
            strokeOpacity={0.4}
            strokeWidth={3}
            transform="translate(-0.9 -1)"
          />
          <Path
            d={FIBER}
            {...ROUND_LINE_PROPS}
            stroke="#5d5670"
            strokeOpacity={0.75}
            strokeWidth={0.55}
          />
        </>
      )}
    </Nail>
  );
}

export const trappedLint = createTopViewDrawing(GEOMETRY, LintedNail);
