import type { BrushDrill } from "@halfmoon/content";
import { calculateRootMeanSquare, calculateSum } from "../math/statistics.ts";
import { sortByKeys } from "../sortByKeys.ts";
import type { Comparison, Projection, SegmentMatch } from "./comparison.ts";
import { fitDeformations } from "./deformations.ts";
import type { BrushFault, FaultCandidate } from "./faults.ts";
import type { Measurements } from "./measurements.ts";
import { calculateLength } from "./polyline.ts";

/** Paint is a scribble when its wobble and its length, in nail units, both exceed these. */
const SCRIBBLE = { wobble: 5, length: 400 };
const BARELY_STARTED_LENGTH_FRACTION = 0.15;
/** A segment is bare when its match lies this many nail units nearer to another segment. */
const BARE_DISTANCE = 3;
/** Paint is extra when other paint lies this many nail units nearer to its segment. */
const EXTRA_DISTANCE = 5;
/** A path is missing when more than this fraction of it is bare. */
const MISSING_PATH_FRACTION = 0.6;
/** An unexplained offset is classified as `unevenHalves` when this fraction of it is asymmetry. */
const UNEVEN_HALVES_FRACTION = 0.55;

/** Makes the sizes of unlike faults comparable. Below 1, a more specific fault takes precedence. */
const WEIGHTS = {
  wobble: 1.8,
  corner: 0.5,
  sideways: 0.6,
  spacing: 1.55,
  unevenHalves: 0.75,
  drift: 0.65,
};

/** One stroke, with the distance by which each sample is extra, or 0 if it is not. */
interface StrokeExcess {
  samples: Projection[];
  extraDistances: number[];
  /** Whether the whole stroke is extra. */
  isDetached: boolean;
}

function measureExcess({ strokeSamples, matches }: Comparison): StrokeExcess[] {
  const matchDistances = new Map(matches.map((match) => [match?.segment, match?.distance]));
  return strokeSamples.map((samples) => {
    const extraDistances = samples
      .map(({ segment, distance }) => distance - (matchDistances.get(segment) ?? 0))
      .map((distance) => (distance > EXTRA_DISTANCE ? distance : 0));
    return { samples, extraDistances, isDetached: !extraDistances.includes(0) };
  });
}

function isBeyondPathEnd({ along, across, segment: { pathFraction } }: Projection): boolean {
  if (pathFraction === 0) return -along > Math.abs(across);
  return pathFraction === 1 && along > Math.abs(across);
}

function findExtraPaintFaults({ kind }: BrushDrill, strokes: StrokeExcess[]): FaultCandidate[] {
  const extras = strokes.flatMap(({ samples, extraDistances, isDetached }) =>
    samples.map((sample, index): FaultCandidate => {
      const size = extraDistances[index] as number;
      if (isDetached) return { fault: "strayMark", size };
      if (kind === "dots") return { fault: "draggedDots", size };
      return { fault: isBeyondPathEnd(sample) ? "overshoot" : "strayMark", size };
    }),
  );
  return (["overshoot", "strayMark", "draggedDots"] as const).map((fault) => ({
    fault,
    size: calculateRootMeanSquare(extras.map((extra) => (extra.fault === fault ? extra.size : 0))),
  }));
}

function getBareDistance(match: SegmentMatch): number {
  const distance = match.distance - match.sampleDistance;
  return distance > BARE_DISTANCE ? distance : 0;
}

function classifyBareSegments(matches: readonly SegmentMatch[]): BrushFault {
  const { segment } = sortByKeys(matches, (match) => [-getBareDistance(match)])[0] as SegmentMatch;
  const bareFlags = matches
    .filter((match) => match.segment.pathIndex === segment.pathIndex)
    .map((match) => getBareDistance(match) > 0);
  const bareFraction = bareFlags.filter(Boolean).length / bareFlags.length;
  if (bareFraction > MISSING_PATH_FRACTION) return "missingPart";
  return bareFlags[0] || bareFlags.at(-1) ? "stopsShort" : "gap";
}

/** The corners of a painted arch are its leftmost and rightmost stroke ends. */
function findCornerFaults(idealHalfWidth: number, strokes: StrokeExcess[]): FaultCandidate[] {
  const ends = strokes
    .filter(({ isDetached }) => !isDetached)
    .flatMap(({ samples }) => [...samples.slice(0, 1), ...samples.slice(-1)])
    .map(({ point }) => point);
  const sortedEnds = sortByKeys(ends, ({ x }) => [x]);
  const [left, right] = [sortedEnds[0], sortedEnds.at(-1)];
  if (!left || !right || left.x >= 0 || right.x <= 0) return [];
  // Ends that also differ sideways come from a shift, an overshoot or an early stop.
  const heightDifference =
    Math.abs(right.y - left.y) - WEIGHTS.sideways * Math.abs(right.x + left.x);
  return [
    {
      fault: right.y > left.y ? "rightCornerLower" : "leftCornerLower",
      size: WEIGHTS.corner * heightDifference,
    },
    { fault: "tooNarrow", size: WEIGHTS.corner * (idealHalfWidth - Math.max(-left.x, right.x)) },
  ];
}

function listFaultCandidates(
  drill: BrushDrill,
  comparison: Comparison,
  { wobble, asymmetry = 0, spacingError = 0 }: Measurements,
): FaultCandidate[] {
  const matches = comparison.matches.filter((match) => match !== undefined);
  const paintedMatches = matches.filter((match) => getBareDistance(match) === 0);
  const offset = calculateRootMeanSquare(paintedMatches.map(({ distance }) => distance));
  const strokes = measureExcess(comparison);
  const idealEndX = comparison.idealPaths[0]?.at(-1)?.x ?? 0;
  return [
    ...fitDeformations(drill.kind, comparison.segments, paintedMatches),
    ...(drill.kind === "arch" ? findCornerFaults(idealEndX, strokes) : []),
    ...findExtraPaintFaults(drill, strokes),
    // Misplaced paint leaves segments bare too, which half of `offset` discounts.
    {
      fault: classifyBareSegments(matches),
      size: calculateRootMeanSquare(matches.map(getBareDistance)) - offset / 2,
    },
    { fault: drill.kind === "dots" ? "draggedDots" : "wobble", size: WEIGHTS.wobble * wobble },
    { fault: "unevenSpacing", size: WEIGHTS.spacing * spacingError },
    asymmetry > UNEVEN_HALVES_FRACTION * offset
      ? { fault: "unevenHalves", size: WEIGHTS.unevenHalves * offset }
      : { fault: "drift", size: WEIGHTS.drift * offset },
  ];
}

/** Returns the fault that accounts for most of the error. */
export function findMainFault(
  drill: BrushDrill,
  comparison: Comparison,
  measurements: Measurements,
): BrushFault {
  const { idealPaths, paintLength, matches } = comparison;
  const idealLength = calculateSum(idealPaths.map(calculateLength));
  const isSpreadOut = measurements.wobble > SCRIBBLE.wobble;

  if (paintLength < BARELY_STARTED_LENGTH_FRACTION * idealLength) return "barelyStarted";
  if (isSpreadOut && paintLength > SCRIBBLE.length) return "scribble";
  if (!isSpreadOut && matches.includes(undefined)) return "missingPart";

  const candidates = listFaultCandidates(drill, comparison, measurements);
  return (sortByKeys(candidates, ({ size }) => [-size])[0] as FaultCandidate).fault;
}
