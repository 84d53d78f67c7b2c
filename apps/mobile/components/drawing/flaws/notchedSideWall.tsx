import { getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Nail, NailFill } from "../Nail";
import { createTopViewDrawing, type FlawNailProps } from "./flawDrawing";

const GEOMETRY = { ...getShapeGeometry("square", 190), cornerRounding: 0.06 };
const NOTCHED_OUTLINE =
  "M0 0C27 0 50 -12 50 -48V-187Q50 -190 47 -190H-47Q-50 -190 -50 -187V-146C-50 -136 -44 -128 -42.5 -119C-42 -115 -50 -111 -50 -101V-48C-50 -12 -27 0 0 0Z";

function SquareNail({ hasFlaw }: FlawNailProps): ReactNode {
  return (
    <Nail geometry={GEOMETRY} outline={hasFlaw ? NOTCHED_OUTLINE : undefined}>
      <NailFill fill="#17868f" />
    </Nail>
  );
}

export const notchedSideWall = createTopViewDrawing(GEOMETRY, SquareNail);
