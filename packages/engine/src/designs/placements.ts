import type { Placement } from "@halfmoon/content";
import { NAIL_HALF_WIDTH } from "../geometry/nailOutline.ts";
import { formatPoint } from "../geometry/point.ts";
import { hashToFraction } from "../math/hashToFraction.ts";

const MOTIF_RADIUS = 10;
const COORDINATE_PAIR_PATTERN = /(-?[\d.]+) (-?[\d.]+)/g;

function transformMotif(motifPath: string, [x, y, radius, degrees = 0]: Placement): string {
  const radians = (degrees * Math.PI) / 180;
  const cosine = (Math.cos(radians) * radius) / MOTIF_RADIUS;
  const sine = (Math.sin(radians) * radius) / MOTIF_RADIUS;
  return motifPath.replace(COORDINATE_PAIR_PATTERN, (_, motifX: string, motifY: string) =>
    formatPoint({
      x: x + Number(motifX) * cosine - Number(motifY) * sine,
      y: y + Number(motifX) * sine + Number(motifY) * cosine,
    }),
  );
}

/** Returns one path with a copy of `motifPath` at each placement, so that all cost one element. */
export function placeMotif(motifPath: string, placements: readonly Placement[]): string {
  return placements.map((placement) => transformMotif(motifPath, placement)).join("");
}

/** Returns staggered rows that cover a nail of `nailLength`, symmetric about its center line. */
export function buildPatternPlacements(
  { radius, spacing: [columnGap, rowGap] }: { radius: number; spacing: [number, number] },
  nailLength: number,
): Placement[] {
  const placements: Placement[] = [];
  const lastColumn = Math.ceil(NAIL_HALF_WIDTH / columnGap);
  for (let row = 0; row * rowGap < nailLength + radius; row++) {
    const stagger = (row % 2) / 2;
    for (let column = stagger - lastColumn; column <= lastColumn; column++) {
      placements.push([column * columnGap, -row * rowGap, radius]);
    }
  }
  return placements;
}

interface ScatterOptions {
  count: number;
  denseY: number;
  sparseY: number;
  maximumRadius: number;
  seed: number;
}

/** Scatters flecks across the nail's width, thinning out from `denseY` to `sparseY`. */
export function buildScatterPlacements({
  count,
  denseY,
  sparseY,
  maximumRadius,
  seed,
}: ScatterOptions): Placement[] {
  return Array.from({ length: count }, (_, index) => {
    const fleckSeed = seed * 1000 + index * 4;
    const distance = 1 - Math.sqrt(hashToFraction(fleckSeed + 1));
    return [
      (hashToFraction(fleckSeed + 2) * 2 - 1) * NAIL_HALF_WIDTH,
      denseY + (sparseY - denseY) * distance,
      maximumRadius * (0.35 + 0.65 * hashToFraction(fleckSeed + 3) ** 2),
      hashToFraction(fleckSeed + 4) * 360,
    ];
  });
}
