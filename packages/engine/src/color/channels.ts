/** Red, green and blue in sRGB, each from 0 to 1. */
export type Channels = readonly [red: number, green: number, blue: number];

/** Parses `#rrggbb`. */
export function parseHex(hex: string): Channels {
  const parseChannel = (start: number): number =>
    Number.parseInt(hex.slice(start, start + 2), 16) / 255;
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

export function formatHex(channels: Channels): string {
  const bytes = channels.map((channel) => Math.round(channel * 255));
  return `#${bytes.map((byte) => byte.toString(16).padStart(2, "0")).join("")}`;
}
