import { getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { BareNail } from "../BareNail";
import { ROUND_LINE_PROPS } from "../lineProps";
import { Nail } from "../Nail";
import { createTopViewDrawing, type FlawNailProps } from "./flawDrawing";

const GEOMETRY = { ...getShapeGeometry("softSquare", 146), cornerRounding: 0.8 };
const GROOVE = "M-8 -36C12 -35 32 -40 42 -60C38 -36 16 -28 -8 -36Z";
const BIT_MARKS =
  "M2 -29Q13 -27 23 -31M27 -32Q35 -37 39 -44M4 -41Q14 -41 21 -44M25 -45Q31 -49 34 -54";
/** Stacked translucent strokes stand in for a blur. */
const FLUSH_WIDTHS = [15, 12, 9, 6.5, 4, 1.5];

function PreppedNail({ skinTone, hasFlaw }: FlawNailProps): ReactNode {
  return (
    <Nail geometry={GEOMETRY} finish="matte">
      <BareNail skinTone={skinTone} />
      {hasFlaw && (
        <>
          {FLUSH_WIDTHS.map((width) => (
            <Path
              key={width}
              d={GROOVE}
              fill="#d9534f"
              fillOpacity={0.06}
              stroke="#d9534f"
              strokeOpacity={0.07}
              strokeWidth={width}
              strokeLinejoin="round"
            />
          ))}
          <Path
            d={BIT_MARKS}
            {...ROUND_LINE_PROPS}
            stroke="#ffffff"
            strokeOpacity={0.45}
            strokeWidth={0.6}
          />
        </>
      )}
    </Nail>
  );
}

export const fileGroove = createTopViewDrawing(GEOMETRY, PreppedNail);
