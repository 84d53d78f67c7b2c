import { getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Nail, NailFill } from "../Nail";
import { createTopViewDrawing, type FlawNailProps } from "./flawDrawing";

const GEOMETRY = getShapeGeometry("almond");
const LEANING_OUTLINE =
  "M0 0C27 0 50 -12 50 -48V-92C50 -132 46 -164 33 -191C27 -204 18 -209 7 -201C-24 -177 -50 -136 -50 -88V-48C-50 -12 -27 0 0 0Z";
/** Keeps the long highlight inside the leaning outline. */
const LEANING_GEOMETRY = { ...GEOMETRY, leftTipHalfWidth: 5, length: 185 };

function AlmondNail({ hasFlaw }: FlawNailProps): ReactNode {
  return (
    <Nail
      geometry={hasFlaw ? LEANING_GEOMETRY : GEOMETRY}
      outline={hasFlaw ? LEANING_OUTLINE : undefined}
    >
      <NailFill fill="#f0765f" />
    </Nail>
  );
}

export const offCenterTip = createTopViewDrawing(GEOMETRY, AlmondNail);
