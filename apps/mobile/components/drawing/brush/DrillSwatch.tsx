import type { BrushDrill } from "@halfmoon/content";
import type { NailGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { Drawing } from "../Drawing";
import { ROUND_LINE_PROPS } from "../lineProps";
import { Nail, NailFill } from "../Nail";
import { getBrushWidth } from "./Polish";
import { buildIdealPath } from "./strokePath";

/** The nail on which every drill's paths are laid out. */
export const DRILL_NAIL_GEOMETRY: NailGeometry = {
  leftTipHalfWidth: 36,
  rightTipHalfWidth: 36,
  length: 172,
  cornerRounding: 0.92,
};

const SWATCH_VIEW_BOX = { x: -56, y: -177, width: 112, height: 182 };

/** A small nail with the finished drill on it, `height` points tall. Four drawn elements. */
export function DrillSwatch({ drill, height }: { drill: BrushDrill; height: number }): ReactNode {
  const width = (height * SWATCH_VIEW_BOX.width) / SWATCH_VIEW_BOX.height;
  return (
    <Drawing viewBox={SWATCH_VIEW_BOX} style={{ width, height }}>
      <Nail geometry={DRILL_NAIL_GEOMETRY} finish="matte">
        <NailFill fill={drill.baseHex} />
        <Path
          d={buildIdealPath(drill)}
          {...ROUND_LINE_PROPS}
          stroke={drill.polishHex}
          strokeWidth={getBrushWidth(drill) + 1.5}
        />
      </Nail>
    </Drawing>
  );
}
