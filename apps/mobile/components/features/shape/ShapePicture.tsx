import type { NailShape } from "@halfmoon/content";
import { getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";

import { Drawing } from "@/components/drawing/Drawing";
import { Finger } from "@/components/drawing/Finger";
import { Nail, NailFill } from "@/components/drawing/Nail";
import { useSkinTone } from "@/state/preferences";

const POLISH_HEX = "#d4788f";
const VIEW_BOX = { x: -100, y: -245, width: 200, height: 300 };

/** The ideal of `shape` on a finger. Fills its parent. */
export function ShapePicture({ shape }: { shape: NailShape }): ReactNode {
  const skinTone = useSkinTone();
  return (
    <Drawing viewBox={VIEW_BOX}>
      <Finger skinTone={skinTone} />
      <Nail geometry={getShapeGeometry(shape)}>
        <NailFill fill={POLISH_HEX} />
      </Nail>
    </Drawing>
  );
}
