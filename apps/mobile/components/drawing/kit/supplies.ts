import { buildCirclePath } from "../paths";
import { buildBlock, TOOL_COLORS, type ToolDrawing } from "./toolShapes";

const { white, steel, charcoal, rose, blush, gold, paleGold, darkGold, violet, glass, blue } =
  TOOL_COLORS;

function buildBottle(bodyColor: string, capColor: string, emblemPath: string): ToolDrawing {
  return {
    shapes: [
      ["M-5 -23Q-5 -25 -3 -25H3Q5 -25 5 -23L6.5 -4H-6.5Z", capColor],
      [buildBlock(11, -4, 0, 0), steel],
      [buildBlock(27, -1, 25, 7), bodyColor],
      [emblemPath, white],
      ["M-9.5 6V17M-2 -21L-3 -8", white, 1.2],
    ],
  };
}

function buildJar(contentColor: string, bodyColor: string, emblemPath: string): ToolDrawing {
  return {
    shapes: [
      ["M-16 -5C-14 -14 -4 -12 2 -21C6 -14 15 -13 16 -5Z", contentColor],
      [buildBlock(38, -6, 1, 1.5), steel],
      [buildBlock(44, -1, 21, 5), bodyColor],
      [emblemPath, white],
      ["M-17 5V15M-9 -9Q-6 -12 -2 -13.5", white, 1.3],
    ],
  };
}

const PEARLS = [
  [-9, 7, 12],
  [12, -8, 10],
  [13, 15, 6.5],
  [-10, -15, 6],
] as const;

export const SUPPLIES: Record<string, ToolDrawing> = {
  "base-coat": buildBottle("#e79db2", rose, "M-4 19V11C-4 3 6 3 6 11V19Z"),
  "top-coat": buildBottle(blue, gold, "M1 4Q2 11 8 12Q2 13 1 20Q0 13 -6 12Q0 11 1 4Z"),
  "matte-top-coat": buildBottle("#8d8794", charcoal, buildCirclePath(1, 12, 5)),
  "builder-gel": buildJar(glass, blue, "M-9 15C-6 3 6 3 9 15Z"),
  "sculpting-gel": buildJar(
    "#dccfc9",
    rose,
    buildCirclePath(-3.6, 10, 2.8) +
      buildCirclePath(3.6, 10, 2.8) +
      buildCirclePath(0, 6.4, 2.8) +
      buildCirclePath(0, 13.6, 2.8),
  ),
  "gem-gel": {
    degrees: 35,
    shapes: [
      ["M-11 -24H11L8 11Q0 16 -8 11Z", violet],
      [buildBlock(23, -26, -22, 1), "#7860c0"],
      ["M-4 12H4L1 25H-1Z", steel],
      [buildCirclePath(0, 28, 2.8), glass],
      ["M-3.5 -12H3.5L6.5 -8L0 1L-6.5 -8Z", white],
    ],
  },
  cleanser: {
    shapes: [
      ["M-15 -14V-22H-4M-20 -22H-10", charcoal, 3.6],
      [
        "M-20 -15H-9V-11Q-3 -9 -3 -3V19Q-3 23 -7 23H-22Q-26 23 -26 19V-3Q-26 -9 -20 -11Z",
        "#8fcbc4",
      ],
      ["M-14.5 0Q-8 9 -10.5 12Q-14.5 16 -18.5 12Q-21 9 -14.5 0Z", white],
      ["M3 4L24 0L27 20L6 24Z", "#cfc6c4"],
      ["M1 0H23V21H1Z", "#cfc6c4", 1.4],
      ["M1 0H23V21H1Z", white],
      ["M6 6h0.1M12 6h0.1M18 6h0.1M9 11h0.1M15 11h0.1M6 16h0.1M12 16h0.1M18 16h0.1", steel, 1.4],
    ],
  },
  pearls: {
    shapes: [
      [PEARLS.map(([x, y, radius]) => buildCirclePath(x, y, radius)).join(""), "#d3bbb0"],
      [
        PEARLS.map(([x, y, radius]) => buildCirclePath(x - 0.7, y - 0.9, radius * 0.84)).join(""),
        "#f6e9e0",
      ],
      [
        PEARLS.map(([x, y, radius]) =>
          buildCirclePath(x - radius / 3, y - radius / 3, radius / 4),
        ).join(""),
        white,
      ],
    ],
  },
  crystals: {
    shapes: [
      ["M-12 -14H12L22 -3L0 22L-22 -3Z", blue],
      ["M-12 -14L-8 -3H-22ZM12 -14L22 -3H8ZM-8 -3H8L0 22Z", glass],
      ["M0 -14L8 -3H-8ZM-8 -3L0 22L-13 -3Z", white],
      ["M21 -25Q22 -20 26 -19Q22 -18 21 -13Q20 -18 16 -19Q20 -20 21 -25Z", gold],
    ],
  },
  "gold-foil": {
    shapes: [
      [
        "M-21 -12L-8 -20L0 -14L11 -18L10 -5L16 3L5 8L1 18L-9 12L-20 15L-17 3L-24 -3ZM15 13L23 10L24 19L17 22ZM18 -15L24 -18L25 -10Z",
        gold,
      ],
      ["M-8 -20L-5 -3L-21 -12ZM-5 -3L10 -5L5 8ZM-17 3L-9 12L-20 15Z", paleGold],
      ["M0 -14L10 -5L-5 -3ZM-5 -3L1 18L-9 12Z", darkGold],
    ],
  },
  "aurora-film": {
    degrees: -10,
    shapes: [
      ["M-19 -20H19V10L9 20H-19Z", "#a9d6fb"],
      ["M-19 -6L-5 -20H8L-19 7Z", "#cdb0fa"],
      ["M-19 7L8 -20H19V-19L-19 19Z", blush],
      ["M-19 19L19 -19V-9L-10 20H-19Z", paleGold],
      ["M-10 20L19 -9V2L1 20Z", "#a2ecd6"],
      ["M19 10L9 20V10Z", white],
    ],
  },
};
