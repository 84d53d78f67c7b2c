/** Returns a repeatable value in [0, 1) that looks random across consecutive `seed` values. */
export function hashToFraction(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}
