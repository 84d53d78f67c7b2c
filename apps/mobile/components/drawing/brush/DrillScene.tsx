import type { BrushDrill, BrushStage, SkinTone } from "@halfmoon/content";
import { getGuideDots, type Polyline } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { Drawing, type ViewBox } from "../Drawing";
import { Finger } from "../Finger";
import { ROUND_LINE_PROPS } from "../lineProps";
import { Nail, NailFill } from "../Nail";
import { DRILL_NAIL_GEOMETRY } from "./DrillSwatch";
import { getBrushWidth, Polish } from "./Polish";
import { buildDotsPath, buildIdealPath, buildStrokesPath } from "./strokePath";

export const DRILL_VIEW_BOX: ViewBox = { x: -76, y: -182, width: 152, height: 194 };

/** The overlay lies on the nail, whose colors do not follow the theme. */
export const OVERLAY_COLORS = { ideal: "#1f7a3d", casing: "#ffffff", stray: "#ff6a3c" };
const GUIDE_COLOR = "#4a2b33";

/** The base is matte, because a highlight on it would read as a painted line. */
export function DrillNail({
  drill,
  skinTone,
}: {
  drill: BrushDrill;
  skinTone: SkinTone;
}): ReactNode {
  return (
    <Drawing viewBox={DRILL_VIEW_BOX}>
      <Finger skinTone={skinTone} />
      <Nail geometry={DRILL_NAIL_GEOMETRY} finish="matte">
        <NailFill fill={drill.baseHex} />
      </Nail>
    </Drawing>
  );
}

function Guide({ drill, stage }: { drill: BrushDrill; stage: BrushStage }): ReactNode {
  if (stage === "freehand") return null;
  const isTrace = stage === "trace";
  const pathData = isTrace ? buildIdealPath(drill) : buildDotsPath(getGuideDots(drill));
  const isLine = isTrace && drill.kind !== "dots";
  return (
    <>
      <Path
        d={pathData}
        {...ROUND_LINE_PROPS}
        stroke={OVERLAY_COLORS.casing}
        strokeOpacity={0.42}
        strokeWidth={getBrushWidth(drill) + 1}
      />
      <Path
        d={pathData}
        {...ROUND_LINE_PROPS}
        stroke={GUIDE_COLOR}
        strokeOpacity={0.75}
        strokeWidth={isLine ? 0.9 : 3}
        strokeDasharray={isLine ? [2.4, 2.6] : undefined}
      />
    </>
  );
}

function IdealOverlay({ drill }: { drill: BrushDrill }): ReactNode {
  const pathData = buildIdealPath(drill);
  const isDots = drill.kind === "dots";
  const width = isDots ? 4.5 : 1.7;
  const lineProps = {
    ...ROUND_LINE_PROPS,
    d: pathData,
    strokeDasharray: isDots ? undefined : [4, 4.5],
  };
  return (
    <>
      <Path {...lineProps} stroke={OVERLAY_COLORS.casing} strokeWidth={width + 1.5} />
      <Path {...lineProps} stroke={OVERLAY_COLORS.ideal} strokeWidth={width} />
    </>
  );
}

interface DrillPaintProps {
  drill: BrushDrill;
  stage: BrushStage;
  strokes: readonly Polyline[];
  /** When given, the ideal and these runs replace the guide. */
  strayRuns?: readonly Polyline[];
}

/** The paint is not clipped to the nail: polish that runs onto the skin shows there. */
export function DrillPaint({ drill, stage, strokes, strayRuns }: DrillPaintProps): ReactNode {
  return (
    <Drawing viewBox={DRILL_VIEW_BOX}>
      {!strayRuns && <Guide drill={drill} stage={stage} />}
      {strayRuns && strayRuns.length > 0 && (
        <Path
          d={buildStrokesPath(strayRuns)}
          {...ROUND_LINE_PROPS}
          stroke={OVERLAY_COLORS.stray}
          strokeOpacity={0.8}
          strokeWidth={getBrushWidth(drill) + 6}
        />
      )}
      <Polish drill={drill} pathData={buildStrokesPath(strokes)} />
      {strayRuns && <IdealOverlay drill={drill} />}
    </Drawing>
  );
}
