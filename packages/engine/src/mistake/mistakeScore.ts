import type { MistakeTask } from "@halfmoon/content";
import { calculateDistance, type Point } from "../geometry/point.ts";

/** Returns 100 if `point`, in nail units, lies inside or on the flaw zone, and 0 otherwise. */
export function calculateMistakeScore(
  { flawZone }: Pick<MistakeTask, "flawZone">,
  point: Point,
): number {
  return calculateDistance(flawZone, point) <= flawZone.r ? 100 : 0;
}
