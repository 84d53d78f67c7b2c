import { getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { Nail, NailFill } from "../Nail";
import { createTopViewDrawing, type FlawNailProps, LINE_PROPS } from "./flawDrawing";

const GEOMETRY = getShapeGeometry("almond", 200);
const FIBER =
  "M-2 -161C5 -160 11 -155 9 -149C7 -144 1 -147 4 -151C8 -155 15 -148 15 -142C15 -137 18 -133 23 -132";

function LintedNail({ hasFlaw }: FlawNailProps): ReactNode {
  return (
    <Nail geometry={GEOMETRY}>
      <NailFill fill="#f3d77e" />
      {hasFlaw && (
        <>
          <Path
            d={FIBER}
            {...LINE_PROPS}
            stroke="#c29b35"
            strokeOpacity={0.3}
            strokeWidth={4.5}
            transform="translate(1 1.2)"
          />
          <Path
            d={FIBER}
            {...LINE_PROPS}
            stroke="#fff6d2"
            strokeOpacity={0.8}
            strokeWidth={3.2}
            transform="translate(-0.6 -0.7)"
          />
          <Path d={FIBER} {...LINE_PROPS} stroke="#55597a" strokeOpacity={0.85} strokeWidth={0.7} />
        </>
      )}
    </Nail>
  );
}

export const trappedLint = createTopViewDrawing(GEOMETRY, LintedNail);
