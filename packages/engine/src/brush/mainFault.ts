import type { BrushDrill } from "@halfmoon/content";
import type { Point } from "../geometry/point.ts";
import { sortByKeys } from "../sortByKeys.ts";
import type { Comparison, Projection, SegmentMatch } from "./comparison.ts";
import { fitDeformations } from "./deformations.ts";
import type { BrushFault, FaultCandidate } from "./faults.ts";
import type { Measurements } from "./measurements.ts";
import { calculateLength } from "./polyline.ts";
import { calculateMean, calculateRootMeanSquare } from "./statistics.ts";

const SCRIBBLE_WOBBLE = 5;
const BARELY_STARTED_LENGTH_FRACTION = 0.15;
/** A segment is bare when its match lies this many nail units nearer to another segment. */
const BARE_DISTANCE = 3;
/** Paint within this horizontal distance of a corner of an arch belongs to that corner. */
const CORNER_REACH = { inward: 9, outward: 4 };

/** Makes the sizes of unlike faults comparable. Below 1, a more specific fault takes precedence. */
const WEIGHTS = {
  wobble: 1.5,
  cornerHeight: 0.5,
  spacing: 1.1,
  asymmetry: 0.95,
  drift: 0.65,
  bare: 0.9,
};

function getBareDistance(match: SegmentMatch): number {
  const distance = match.distance - match.sampleDistance;
  return distance > BARE_DISTANCE ? distance : 0;
}

function findBareFault(matches: readonly SegmentMatch[]): FaultCandidate {
  const size = WEIGHTS.bare * calculateRootMeanSquare(matches.map(getBareDistance));
  const [barest] = sortByKeys(matches, (match) => [-getBareDistance(match)]);
  const pathMatches = matches.filter(
    ({ segment }) => segment.pathIndex === barest?.segment.pathIndex,
  );
  if (calculateMean(pathMatches.map((match) => Math.sign(getBareDistance(match)))) > 0.6) {
    return { fault: "missingPart", size };
  }
  const isAtEnd = Math.abs((barest?.segment.pathFraction ?? 0) - 0.5) > 0.45;
  return { fault: isAtEnd ? "stopsShort" : "gap", size };
}

function getOvershoot({ along, segment: { pathFraction, halfLength } }: Projection): number {
  if (pathFraction === 0) return Math.max(0, -along - halfLength);
  return pathFraction === 1 ? Math.max(0, along - halfLength) : 0;
}

/** Paint is extra when other paint lies much nearer to its segment. */
function findExtraPaintFaults({ strokeSamples, matches }: Comparison): FaultCandidate[] {
  const matchDistances = new Map(matches.map((match) => [match?.segment, match?.distance]));
  const overshoots: number[] = [];
  const strayDistances: number[] = [];
  for (const samples of strokeSamples) {
    const extraDistances = samples.map(({ segment, distance }) =>
      Math.max(0, distance - (matchDistances.get(segment) ?? 0)),
    );
    const isAttached = extraDistances.some((distance) => distance < BARE_DISTANCE);
    samples.forEach((sample, index) => {
      const isOvershoot = isAttached && getOvershoot(sample) > Math.abs(sample.across);
      const distance = extraDistances[index] as number;
      overshoots.push(isOvershoot ? distance : 0);
      strayDistances.push(!isOvershoot && distance > 2 * BARE_DISTANCE ? distance : 0);
    });
  }
  return [
    { fault: "overshoot", size: calculateRootMeanSquare(overshoots) },
    { fault: "strayMark", size: calculateRootMeanSquare(strayDistances) },
  ];
}

/** Compares the lowest paint at the two corners of an arch, if the paint reaches both. */
function findCornerFaults({ idealPaths, strokeSamples }: Comparison): FaultCandidate[] {
  const leftCorner = idealPaths[0]?.[0] as Point;
  const points = strokeSamples.flat().map(({ point }) => point);
  const [leftY, rightY] = [-1, 1].map((sideSign) =>
    Math.max(
      ...points
        .filter(({ x }) => {
          const outwardDistance = x * sideSign + leftCorner.x;
          return outwardDistance > -CORNER_REACH.inward && outwardDistance < CORNER_REACH.outward;
        })
        .map(({ y }) => y),
    ),
  ) as [number, number];
  if (!Number.isFinite(leftY) || !Number.isFinite(rightY)) return [];
  return [
    {
      fault: rightY > leftY ? "rightCornerLower" : "leftCornerLower",
      size: WEIGHTS.cornerHeight * Math.abs(rightY - leftY),
    },
  ];
}

function listFaultCandidates(
  { kind }: BrushDrill,
  comparison: Comparison,
  { wobble, asymmetry = 0, spacingError = 0 }: Measurements,
): FaultCandidate[] {
  const matches = comparison.matches.filter((match) => match !== undefined);
  const paintedMatches = matches.filter((match) => getBareDistance(match) === 0);
  const offset = calculateRootMeanSquare(paintedMatches.map(({ distance }) => distance));
  return [
    ...fitDeformations(kind, comparison.segments, paintedMatches),
    ...(kind === "arch" ? findCornerFaults(comparison) : []),
    ...findExtraPaintFaults(comparison),
    findBareFault(matches),
    { fault: kind === "dots" ? "draggedDots" : "wobble", size: WEIGHTS.wobble * wobble },
    { fault: "unevenSpacing", size: WEIGHTS.spacing * spacingError },
    { fault: "unevenHalves", size: WEIGHTS.asymmetry * Math.min(asymmetry, offset) },
    { fault: "drift", size: WEIGHTS.drift * offset },
  ];
}

/** Returns the fault that accounts for most of the error. */
export function findMainFault(
  drill: BrushDrill,
  comparison: Comparison,
  measurements: Measurements,
): BrushFault {
  const { idealPaths, strokeSamples, matches } = comparison;
  const paintLength = strokeSamples.reduce(
    (sum, samples) => sum + calculateLength(samples.map(({ point }) => point)),
    0,
  );
  const idealLength = idealPaths.reduce((sum, path) => sum + calculateLength(path), 0);

  if (paintLength < BARELY_STARTED_LENGTH_FRACTION * idealLength) return "barelyStarted";
  if (measurements.wobble > SCRIBBLE_WOBBLE && paintLength > Math.max(400, 2 * idealLength)) {
    return "scribble";
  }
  if (matches.includes(undefined) && measurements.wobble <= SCRIBBLE_WOBBLE) return "missingPart";

  const candidates = listFaultCandidates(drill, comparison, measurements);
  return (sortByKeys(candidates, ({ size }) => [-size])[0] as FaultCandidate).fault;
}
