import { formatHex, parseHex } from "./channels.ts";

/** Interpolates linearly in sRGB, from `fromHex` at `fraction` 0 to `toHex` at 1. */
export function mixColors(fromHex: string, toHex: string, fraction: number): string {
  const from = parseHex(fromHex);
  const to = parseHex(toHex);
  const mixChannel = (index: 0 | 1 | 2): number =>
    from[index] + (to[index] - from[index]) * fraction;
  return formatHex([mixChannel(0), mixChannel(1), mixChannel(2)]);
}
