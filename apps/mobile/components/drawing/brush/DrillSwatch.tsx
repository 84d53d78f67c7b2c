import type { BrushDrill } from "@halfmoon/content";
import { getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { NailFill } from "../Nail";
import { NailSwatch } from "../NailSwatch";
import { getBrushWidth } from "./Polish";
import { buildIdealPath, ROUND_LINE_PROPS } from "./strokePath";

/** The nail on which every drill's paths are laid out. */
export const DRILL_NAIL_GEOMETRY = getShapeGeometry("oval", 172);

/** A small nail with the finished drill on it, `height` points tall. Five drawn elements. */
export function DrillSwatch({ drill, height }: { drill: BrushDrill; height: number }): ReactNode {
  return (
    <NailSwatch geometry={DRILL_NAIL_GEOMETRY} height={height}>
      <NailFill fill={drill.baseHex} />
      <Path
        d={buildIdealPath(drill)}
        {...ROUND_LINE_PROPS}
        stroke={drill.polishHex}
        strokeWidth={getBrushWidth(drill) + 1.5}
      />
    </NailSwatch>
  );
}
