import { formatHex, parseHex } from "./channels.ts";

/**
 * Approximates a pigment mixture by the weighted geometric mean of each channel. Unlike a screen's
 * average, this makes green from blue and yellow. `fraction` is the share of `secondHex`.
 */
export function mixPaints(firstHex: string, secondHex: string, fraction = 0.5): string {
  const first = parseHex(firstHex);
  const second = parseHex(secondHex);
  const mixChannel = (index: 0 | 1 | 2): number =>
    first[index] ** (1 - fraction) * second[index] ** fraction;
  return formatHex([mixChannel(0), mixChannel(1), mixChannel(2)]);
}

/** Returns evenly spaced gradient colors: `colors`, with three mixtures between each two. */
export function blendPaints(colors: readonly string[]): string[] {
  return colors.flatMap((hex, index) => {
    const nextHex = colors[index + 1];
    if (nextHex === undefined) return [hex];
    return [hex, ...[0.25, 0.5, 0.75].map((fraction) => mixPaints(hex, nextHex, fraction))];
  });
}
