import { buildCirclePath } from "../paths";
import { buildBlock, TOOL_COLORS, type ToolDrawing, type ToolShape } from "./toolShapes";

const {
  white,
  porcelain,
  steel,
  darkSteel,
  charcoal,
  rose,
  blush,
  gold,
  bristle,
  violet,
  blue,
  sage,
} = TOOL_COLORS;

/** A handle and a ferrule that is `neckWidth` wide where it meets `head`, at y = 12. */
function buildPen(handleColor: string, neckWidth: number, head: ToolShape[]): ToolDrawing {
  const neck = neckWidth / 2;
  return {
    degrees: 45,
    shapes: [
      ...head,
      ["M-4 -1L-3 -28Q0 -32 3 -28L4 -1Z", handleColor],
      [`M-4 -1H4L${neck} 12H${-neck}Z`, steel],
      ["M-4 -1H4", darkSteel, 1.4],
      ["M-1.2 -25L-1.8 -6M-1.6 2L-1 8", white, 0.9],
    ],
  };
}

function buildPlate(color: string, engraving: ToolShape[]): ToolDrawing {
  return {
    degrees: -8,
    shapes: [
      [buildBlock(48, -19, 19, 5), color],
      [buildBlock(42, -16, 16, 3), "#d9dde4"],
      ...engraving,
    ],
  };
}

export const HAND_TOOLS: Record<string, ToolDrawing> = {
  "liner-brush": buildPen(rose, 3, [["M-1.4 11Q-1.6 23 1.5 33Q0.8 22 1.4 11Z", bristle]]),
  "flat-brush": buildPen(sage, 10, [
    ["M-5 11L-6.5 26Q0 28 6.5 26L5 11Z", bristle],
    ["M-2.5 15L-3 24M0 15V25M2.5 15L3 24", "#d19a66", 0.8],
  ]),
  "ombre-brush": buildPen(violet, 10, [
    ["M-5 11L-6 20H6L5 11Z", bristle],
    ["M-5.2 19L-7 27M-2.6 19L-3.4 30M0 19V27M2.6 19L3.4 30M5.2 19L7 27", rose, 1.4],
  ]),
  "dotting-tool": buildPen(blue, 3, [
    ["M0 11V20", darkSteel, 1.6],
    [buildCirclePath(0, 22, 3.2), darkSteel],
    [
      buildCirclePath(12, 19, 3.4) + buildCirclePath(19, 12, 2.6) + buildCirclePath(24.5, 6.5, 1.8),
      rose,
    ],
  ]),
  "silicone-tool": buildPen(charcoal, 9, [["M-4.5 11C-6 19 -2 26 0 30C2 26 6 19 4.5 11Z", rose]]),
  "wax-picker": buildPen(gold, 8, [
    ["M-4 11L-1 24H1L4 11Z", "#dcc9a8"],
    ["M0 23L5.5 27L0 34L-5.5 27Z", blue],
    ["M0 23L2 27L0 34L-2 27Z", white],
  ]),
  tweezers: {
    degrees: 40,
    shapes: [
      ["M0 -29Q4 -29 4.5 -22L9 8L5 30L4.5 8L0 -15Z", darkSteel],
      ["M0 -29Q-4 -29 -4.5 -22L-9 8L-5 30L-4.5 8L0 -15Z", steel],
      ["M-5 -3L-6.5 7M5 -3L6.5 7", rose, 3.6],
    ],
  },
  file: {
    degrees: 40,
    shapes: [
      ["M5 -10H19V20H5Z", violet],
      ["M5 -10H9V20H5Z", "#c4b4f0"],
      ["M-7 -23V25", rose, 13],
      ["M-7 -23V25", blush, 10],
      [
        "M-9 -20h0.1M-5 -14h0.1M-9 -8h0.1M-5 -2h0.1M-9 4h0.1M-5 10h0.1M-9 16h0.1M-5 22h0.1",
        rose,
        1.5,
      ],
    ],
  },
  sponge: {
    shapes: [
      ["M-24 10L8 -20L24 -13V12L-8 21Z", "#e9c9ae"],
      ["M-24 10L8 -20L24 -13L-8 21Z", "#f8e3cd"],
      ["M-24 10L-16 2.5L0 12.5L-8 21Z", rose],
      ["M-16 2.5L-10 -3L6 6L0 12.5Z", "#fb9d78"],
      ["M4 -9h0.1M11 -12h0.1M10 -5h0.1M18 2h0.1M12 10h0.1M20 -4h0.1M19 9h0.1", "#cfa987", 1.8],
    ],
  },
  "striping-tape": {
    shapes: [
      ["M-4 14H12Q22 14 25 22", gold, 3.4],
      [buildCirclePath(-4, -3, 16), gold, 5],
      [buildCirclePath(-4, -3, 11.5), porcelain, 4],
      ["M-18 -9Q-15 -17 -7 -18.6", white, 1.4],
    ],
  },
  stamper: {
    shapes: [
      ["M11 -8L29 -4L24 23L6 19Z", violet],
      ["M6.5 17.5L24.3 21.5", steel, 3],
      ["M-21 -9C-22 -27 4 -27 3 -9Z", TOOL_COLORS.glass],
      ["M-23 -10H5V-4Q0 6 2 21Q-9 25 -20 21Q-18 6 -23 -4Z", rose],
      ["M-23 -7H5", steel, 5],
      ["M-16 -14Q-14 -19 -9 -19.5M-15 2Q-14 9 -15 17", white, 1.5],
    ],
  },
  "nature-plate": buildPlate(sage, [
    ["M-10 12V-6", darkSteel, 1.2],
    [
      "M-10 -4Q-15 -9 -10 -14Q-5 -9 -10 -4ZM-10 2Q-18 2 -18 -5Q-11 -5 -10 2ZM-10 2Q-2 2 -2 -5Q-9 -5 -10 2ZM-10 10Q-18 10 -18 3Q-11 3 -10 10ZM-10 10Q-2 10 -2 3Q-9 3 -10 10Z",
      darkSteel,
    ],
    [
      "M10 -13Q11 -7 16 -6Q11 -5 10 1Q9 -5 4 -6Q9 -7 10 -13ZM11 2A5.5 5.5 0 1 0 16 9A4.6 4.6 0 0 1 11 2Z",
      darkSteel,
    ],
  ]),
  "pattern-plate": buildPlate(violet, [
    [
      "M-18 -12H-2V12H-18ZM-18 -12L-2 4L-10 12L-18 4L-2 -12M-10 -12L-18 -4L-2 12M-10 -12L-2 -4L-18 12",
      darkSteel,
      1,
    ],
    [
      "M2 -7q4 -8 8 0q4 -8 8 0M2 -1q4 -8 8 0q4 -8 8 0M2 5q4 -8 8 0q4 -8 8 0M2 11q4 -8 8 0q4 -8 8 0",
      darkSteel,
      1.2,
    ],
  ]),
  magnet: {
    degrees: 35,
    shapes: [
      [buildBlock(10, -28, 2, 4), charcoal],
      [buildBlock(28, -2, 14, 2), blue],
      ["M0 -2H-12Q-14 -2 -14 0V12Q-14 14 -12 14H0Z", "#d6524f"],
      ["M-6 18Q0 24 6 18M-12 19Q0 33 12 19", darkSteel, 1.3],
      ["M-10 1.5H10", white, 1],
    ],
  },
  lamp: {
    shapes: [
      [
        "M-27 15C-28 -10 -16 -18 0 -18C16 -18 28 -10 27 15Q27 18 24 18H-24Q-27 18 -27 15Z",
        "#cfc6c4",
      ],
      ["M-25.5 14C-26 -9 -15 -16.5 0 -16.5C15 -16.5 26 -9 25.5 14Z", white],
      ["M-19 17C-19 2 -12 -2 0 -2C12 -2 19 2 19 17Z", "#6e55c4"],
      ["M-14 17C-13 8 -8 6 0 6C8 6 13 8 14 17Z", "#ab96f0"],
      ["M-11 4h0.1M-4 1.6h0.1M4 1.6h0.1M11 4h0.1", white, 2.2],
      ["M-4 -10H4", rose, 3.6],
    ],
  },
};
