import { formatHex, parseHex } from "./channels.ts";

function decodeGamma(channel: number): number {
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

function encodeGamma(intensity: number): number {
  return intensity <= 0.0031308 ? intensity * 12.92 : 1.055 * intensity ** (1 / 2.4) - 0.055;
}

function calculateLuminance(hex: string): number {
  const [red, green, blue] = parseHex(hex);
  return 0.2126 * decodeGamma(red) + 0.7152 * decodeGamma(green) + 0.0722 * decodeGamma(blue);
}

/** Returns CIELAB lightness, from 0 for black to 100 for white. */
export function calculateLightness(hex: string): number {
  const luminance = calculateLuminance(hex);
  return luminance <= 216 / 24389 ? (luminance * 24389) / 27 : 116 * Math.cbrt(luminance) - 16;
}

/** Returns the gray that has the same lightness as `hex`. */
export function convertToGray(hex: string): string {
  const channel = encodeGamma(calculateLuminance(hex));
  return formatHex([channel, channel, channel]);
}

/** Returns the distance from gray: 0 for any gray, and 1 for a pure hue. */
export function calculateSaturation(hex: string): number {
  const channels = parseHex(hex);
  return Math.max(...channels) - Math.min(...channels);
}
