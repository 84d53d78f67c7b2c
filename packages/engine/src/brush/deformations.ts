import type { BrushDrill } from "@halfmoon/content";
import type { Point } from "../geometry/point.ts";
import { calculateRootMeanSquare, fitFactor } from "../math/statistics.ts";
import type { Projection, Segment } from "./comparison.ts";
import type { BrushFault, FaultCandidate } from "./faults.ts";
import { calculateCentroid } from "./polyline.ts";

/** One way of getting a whole figure wrong, as a displacement of each of its segments. */
interface Deformation {
  /** `position` is the segment's center relative to the figure's centroid. */
  getDisplacement: (position: Point, segment: Segment) => Point;
  positiveFault: BrushFault;
  negativeFault: BrushFault;
  /** Above 1, it wins against another deformation that fits about as well. */
  weight?: number;
}

const HORIZONTAL_SHIFT: Deformation = {
  getDisplacement: () => ({ x: 1, y: 0 }),
  positiveFault: "tooFarRight",
  negativeFault: "tooFarLeft",
  weight: 1.05,
};

const VERTICAL_SHIFT: Deformation = {
  getDisplacement: () => ({ x: 0, y: 1 }),
  positiveFault: "tooLow",
  negativeFault: "tooHigh",
  // Both shifts fit a diagonal equally well, and this one is easier to see.
  weight: 1.06,
};

/** Rotates about a point `pivotY` below the centroid. */
function createLean(pivotY: number): Deformation {
  return {
    getDisplacement: ({ x, y }) => ({ x: pivotY - y, y: x }),
    positiveFault: "leansRight",
    negativeFault: "leansLeft",
  };
}

const BOW: Deformation = {
  getDisplacement: (_, { tangent, pathFraction }) => {
    const bulge = pathFraction * (1 - pathFraction);
    return { x: -tangent.y * bulge, y: tangent.x * bulge };
  },
  positiveFault: "bowed",
  negativeFault: "bowed",
  weight: 1.05,
};

const SIZE_CHANGE: Deformation = {
  getDisplacement: (position) => position,
  positiveFault: "tooLarge",
  negativeFault: "tooSmall",
};

function createWidthChange(positiveFault: BrushFault, negativeFault: BrushFault): Deformation {
  return { getDisplacement: ({ x }) => ({ x, y: 0 }), positiveFault, negativeFault };
}

/** `anchors` are the heights from which a lean or a stretch can start. */
function listDeformations(kind: BrushDrill["kind"], anchors: number[]): Deformation[] {
  const leans = anchors.map(createLean);

  function createHeightChanges(
    positiveFault: BrushFault,
    negativeFault: BrushFault,
  ): Deformation[] {
    return anchors.map((anchorY) => ({
      getDisplacement: ({ y }) => ({ x: 0, y: y - anchorY }),
      positiveFault,
      negativeFault,
    }));
  }

  switch (kind) {
    case "line":
      return [...leans, BOW];
    case "stripes":
      return [...leans, BOW, createWidthChange("gapsTooWide", "gapsTooNarrow")];
    case "dots":
      return [...leans, ...createHeightChanges("gapsTooWide", "gapsTooNarrow")];
    case "arch":
      return [
        ...createHeightChanges("tooDeep", "tooFlat"),
        createWidthChange("tooWide", "tooNarrow"),
      ];
    case "wave":
      return [
        ...leans,
        ...createHeightChanges("bendsTooLong", "bendsTooShort"),
        createWidthChange("bendsTooWide", "bendsTooFlat"),
      ];
    case "motif":
    case "mirroredMotif":
      return [
        ...leans,
        SIZE_CHANGE,
        ...createHeightChanges("tooTall", "tooShort"),
        createWidthChange("tooWide", "tooNarrow"),
      ];
  }
}

/** A line shows only displacement across itself, and a dot shows both components. */
function getVisibleComponents({ x, y }: Point, { tangent, halfLength }: Segment): number[] {
  const across = y * tangent.x - x * tangent.y;
  return halfLength === 0 ? [across, x * tangent.x + y * tangent.y] : [across];
}

/** Fits each deformation to `matches`. A candidate's size is the RMS offset that it explains. */
export function fitDeformations(
  kind: BrushDrill["kind"],
  segments: readonly Segment[],
  matches: readonly Projection[],
): FaultCandidate[] {
  const centroid = calculateCentroid(segments.map(({ center }) => center));
  const getPosition = ({ center }: Segment): Point => ({
    x: center.x - centroid.x,
    y: center.y - centroid.y,
  });
  const heights = segments.map((segment) => getPosition(segment).y);
  const anchors = [Math.min(...heights), 0, Math.max(...heights)];
  const offsets = matches.flatMap(({ across, along, segment }) =>
    segment.halfLength === 0 ? [across, along] : [across],
  );

  return [HORIZONTAL_SHIFT, VERTICAL_SHIFT, ...listDeformations(kind, anchors)].map(
    ({ getDisplacement, positiveFault, negativeFault, weight = 1 }) => {
      const basis = matches.flatMap(({ segment }) =>
        getVisibleComponents(getDisplacement(getPosition(segment), segment), segment),
      );
      const factor = fitFactor(offsets, basis);
      const componentsPerMatch = basis.length / Math.max(1, matches.length);
      return {
        fault: factor > 0 ? positiveFault : negativeFault,
        size:
          weight *
          Math.abs(factor) *
          calculateRootMeanSquare(basis) *
          Math.sqrt(componentsPerMatch),
      };
    },
  );
}
