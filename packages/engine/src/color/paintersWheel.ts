import { parseHex } from "./channels.ts";

/** The painter's wheel in steps of 30°: red at 0°, yellow at 120° and blue at 240°. */
export const WHEEL_COLORS = [
  "#dc3232",
  "#e85c2c",
  "#f08a2b",
  "#f6b12e",
  "#f5d936",
  "#9cc440",
  "#3c9a55",
  "#1b958c",
  "#2f66b8",
  "#4b48b0",
  "#8248b8",
  "#b83a86",
] as const;

export const WHEEL_STEP_DEGREES = 360 / WHEEL_COLORS.length;

const ORANGE_ANGLE = 60;

/** Returns the hue angle in the RGB color plane, in [0, 360). A gray has hue 0. */
function calculateScreenHue(hex: string): number {
  const [red, green, blue] = parseHex(hex);
  const radians = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  return ((radians * 180) / Math.PI + 360) % 360;
}

/** Returns the position of `hex` on the painter's wheel in degrees, in [0, 360). */
export function calculateWheelAngle(hex: string): number {
  const hue = calculateScreenHue(hex);
  const wheelHues = WHEEL_COLORS.map(calculateScreenHue);
  const index = wheelHues.filter((wheelHue) => wheelHue <= hue).length - 1;
  const startHue = wheelHues[index] ?? 0;
  const endHue = wheelHues[index + 1] ?? 360;
  return (index + (hue - startHue) / (endHue - startHue)) * WHEEL_STEP_DEGREES;
}

/** Returns 1 for orange and 0 for blue, which is opposite it. */
export function calculateWarmth(hex: string): number {
  return Math.abs(Math.abs(calculateWheelAngle(hex) - ORANGE_ANGLE) - 180) / 180;
}
