export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 for an empty list, as do the other means of this file. */
export function calculateMean(values: readonly number[]): number {
  return calculateSum(values) / Math.max(1, values.length);
}

export function calculateRootMeanSquare(values: readonly number[]): number {
  return Math.sqrt(calculateMean(values.map((value) => value * value)));
}

/** Returns the mean of the middle half of `values`. */
export function calculateInterquartileMean(values: readonly number[]): number {
  const sorted = [...values].sort((first, second) => first - second);
  const quarterCount = Math.floor(sorted.length / 4);
  return calculateMean(sorted.slice(quarterCount, sorted.length - quarterCount));
}

export function subtractMean(values: readonly number[]): number[] {
  const mean = calculateMean(values);
  return values.map((value) => value - mean);
}

/** Returns the least-squares `factor` for `values ≈ factor × basis`. */
export function fitFactor(values: readonly number[], basis: readonly number[]): number {
  const basisPower = calculateRootMeanSquare(basis) ** 2;
  if (basisPower < 1e-9) return 0;
  return calculateMean(values.map((value, index) => value * (basis[index] ?? 0))) / basisPower;
}
