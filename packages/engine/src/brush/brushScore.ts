import type { BrushDrill, BrushStage } from "@halfmoon/content";
import type { Point } from "../geometry/point.ts";
import { compareWithIdeal, type Projection } from "./comparison.ts";
import type { BrushFault } from "./faults.ts";
import { findMainFault } from "./mainFault.ts";
import { measureComparison } from "./measurements.ts";
import type { Polyline } from "./polyline.ts";

/** Divides every error. With less of the guide showing, the same error costs less. */
const STAGE_TOLERANCES: Record<BrushStage, number> = { trace: 1, dots: 1.15, freehand: 1.4 };

/** An error of up to `free` nail units costs nothing, and `scale` more leaves 1/e of the score. */
const FALLOFF = { free: 0.5, scale: 7, exponent: 1.7 };
const WOBBLE_WEIGHT = 1.5;
/** Wobble beyond `start` nail units no longer reads as a line, and costs `weight` more. */
const SPREAD = { start: 3.5, weight: 3.5 };
const DISPLACEMENT_WEIGHT = 2;
const EVENNESS_WEIGHT = 0.8;
/** Shown on its own, wobble or unevenness is magnified to use the range of its bar. */
const METRIC_MAGNIFICATION = 1.6;
/** From this score on, no fault is named unless some paint strays. */
const FAULTLESS_SCORE = 93;
/** Paint farther than this from the ideal, in nail units, is marked. */
const STRAY_DISTANCE = 4;

export type BrushMetricName = "closeness" | "coverage" | "steadiness" | "symmetry" | "spacing";

export interface BrushMetric {
  name: BrushMetricName;
  /** From 0 to 100. */
  score: number;
}

export interface BrushResult {
  /** From 0 to 100. */
  score: number;
  /** Only the metrics that apply to the drill. */
  metrics: BrushMetric[];
  fault: BrushFault | undefined;
  /** The parts of the paint that lie off the ideal. */
  strayRuns: Polyline[];
}

function findStrayRuns(samples: readonly Projection[], maximumDistance: number): Polyline[] {
  const runs: Point[][] = [[]];
  for (const { point, distance } of samples) {
    if (distance > maximumDistance) {
      runs.at(-1)?.push(point);
    } else {
      runs.push([]);
    }
  }
  return runs.filter((run) => run.length > 0);
}

/** Scores `strokes`, given in nail units, against one stage of `drill`. */
export function scoreBrushStrokes(
  drill: BrushDrill,
  stage: BrushStage,
  strokes: readonly Polyline[],
): BrushResult {
  const tolerance = STAGE_TOLERANCES[stage];
  const comparison = compareWithIdeal(drill, strokes);
  const measurements = measureComparison(drill, comparison, tolerance);
  const { deviation, coverage, wobble, displacement, asymmetry, spacingError } = measurements;

  function calculateFalloff(error: number): number {
    const excess = Math.max(0, error / tolerance - FALLOFF.free);
    return Math.exp(-((excess / FALLOFF.scale) ** FALLOFF.exponent));
  }

  const totalError = Math.hypot(
    deviation,
    WOBBLE_WEIGHT * wobble + SPREAD.weight * Math.max(0, wobble - SPREAD.start),
    DISPLACEMENT_WEIGHT * displacement,
    EVENNESS_WEIGHT * (asymmetry ?? spacingError ?? 0),
  );
  const score = Math.round(100 * calculateFalloff(totalError) * coverage ** 2);

  const fractions: [BrushMetricName, number][] = [
    ["closeness", calculateFalloff(deviation)],
    ["coverage", coverage],
    ["steadiness", calculateFalloff(METRIC_MAGNIFICATION * WOBBLE_WEIGHT * wobble)],
  ];
  if (asymmetry !== undefined) {
    // `asymmetry` ignores bare segments, and half a figure is not symmetric.
    fractions.push(["symmetry", calculateFalloff(METRIC_MAGNIFICATION * asymmetry) * coverage]);
  }
  if (spacingError !== undefined) {
    fractions.push(["spacing", calculateFalloff(METRIC_MAGNIFICATION * spacingError)]);
  }

  const strayRuns = comparison.strokeSamples.flatMap((samples) =>
    findStrayRuns(samples, STRAY_DISTANCE * tolerance),
  );
  const isFaultless = score >= FAULTLESS_SCORE && strayRuns.length === 0;

  return {
    score,
    metrics: fractions.map(([name, fraction]) => ({ name, score: Math.round(100 * fraction) })),
    fault: isFaultless ? undefined : findMainFault(drill, comparison, measurements),
    strayRuns,
  };
}
