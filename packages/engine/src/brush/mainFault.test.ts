import { brushDrills } from "@halfmoon/content";
import { scoreBrushStrokes } from "./brushScore.ts";
import {
  createZigzag,
  getDrill,
  mapPoints,
  shiftStrokes,
  sliceStroke,
  traceWithWobble,
  transformStrokes,
} from "./test/strokes.ts";

const lineDrillIds = brushDrills.filter(({ kind }) => kind !== "dots").map(({ id }) => id);
const allDrillIds = brushDrills.map(({ id }) => id);
const ARCH_IDS = ["half-moon", "shallow-smile", "deep-smile", "v-tip"];

const createDisplacement = (getOffset) => (strokes) =>
  mapPoints(strokes, (point) => {
    const { x = 0, y = 0 } = getOffset(point);
    return { x: point.x + x, y: point.y + y };
  });
const createTransform = (options) => (strokes) => transformStrokes(strokes, options);

/** Applies `distort` to a trace with the slight tremor of a real hand. */
function scoreDistortedTrace(drillId, distort) {
  const drill = getDrill(drillId);
  const strokes = traceWithWobble(drill, { amplitude: 0.9, wavelength: 25, phase: 1 });
  return scoreBrushStrokes(drill, "trace", distort(strokes, drill));
}

describe.each([
  ["rightCornerLower", ARCH_IDS, createDisplacement(({ x }) => ({ y: 0.32 * Math.max(0, x) }))],
  ["leftCornerLower", ARCH_IDS, createDisplacement(({ x }) => ({ y: 0.32 * Math.max(0, -x) }))],
  ["tooFlat", ARCH_IDS, createTransform({ scaleY: 0.5 })],
  ["tooDeep", ARCH_IDS, createTransform({ scaleY: 1.5 })],
  ["tooNarrow", [...ARCH_IDS, "leaf", "heart"], createTransform({ scaleX: 0.7 })],
  [
    "tooFarRight",
    allDrillIds.filter((id) => id !== "diagonal"),
    createDisplacement(() => ({ x: 7 })),
  ],
  [
    "tooHigh",
    [...ARCH_IDS, "diagonal", "even-dots", "wave", "heart"],
    createDisplacement(() => ({ y: -8 })),
  ],
  [
    "leansRight",
    ["center-line", "parallel-stripes", "even-dots", "wave", "leaf"],
    createTransform({ angle: 0.16 }),
  ],
  [
    "bowed",
    ["center-line", "parallel-stripes"],
    createDisplacement(({ y }) => ({ x: 8 - (y + 86) ** 2 / 650 })),
  ],
  [
    "tooSmall",
    ["leaf", "heart", "mirrored-swirl"],
    createTransform({ scaleX: 0.75, scaleY: 0.75 }),
  ],
  ["bendsTooFlat", ["wave"], createTransform({ scaleX: 0.6 })],
  [
    "gapsTooNarrow",
    ["parallel-stripes", "even-dots"],
    createTransform({ scaleX: 0.75, scaleY: 0.85 }),
  ],
  [
    "unevenHalves",
    ["heart", "mirrored-swirl"],
    createDisplacement(({ x }) => ({ y: 0.32 * Math.max(0, x) })),
  ],
  [
    "unevenSpacing",
    ["parallel-stripes", "even-dots"],
    ([first, second, ...rest], { kind }) => [
      first,
      ...shiftStrokes([second], kind === "dots" ? { x: 0, y: 9 } : { x: 8, y: 0 }),
      ...rest,
    ],
  ],
  ["wobble", lineDrillIds, (_, drill) => traceWithWobble(drill, { amplitude: 3.5 })],
  ["stopsShort", ["center-line", "wave", ...ARCH_IDS], ([stroke]) => [sliceStroke(stroke, 0, 0.6)]],
  [
    "gap",
    lineDrillIds,
    (strokes) =>
      strokes.flatMap((stroke) => [sliceStroke(stroke, 0, 0.3), sliceStroke(stroke, 0.5, 1)]),
  ],
  ["overshoot", ["center-line", "parallel-stripes"], createTransform({ scaleY: 1.25 })],
  [
    "missingPart",
    ["parallel-stripes", "even-dots", "leaf", "mirrored-swirl"],
    (strokes) => strokes.slice(0, -1),
  ],
  [
    "strayMark",
    allDrillIds,
    (strokes) => [
      ...strokes,
      [
        { x: 46, y: -30 },
        { x: 48, y: -56 },
      ],
    ],
  ],
  [
    "draggedDots",
    ["even-dots"],
    (dots) => dots.map(([dot]) => [dot, { x: dot.x + 9, y: dot.y + 4 }]),
  ],
  ["scribble", allDrillIds, () => [createZigzag(14, false)]],
  ["barelyStarted", lineDrillIds, ([stroke]) => [stroke.slice(0, 1)]],
])("names %s", (fault, drillIds, distort) => {
  test.each(drillIds)("on %s", (drillId) => {
    expect(scoreDistortedTrace(drillId, distort).fault).toBe(fault);
  });
});

test.each(lineDrillIds)("a line that is lifted and restarted has no fault on %s", (drillId) => {
  const result = scoreDistortedTrace(drillId, (strokes) =>
    strokes.flatMap((stroke) => [
      sliceStroke(stroke, 0, 0.5),
      ...shiftStrokes([sliceStroke(stroke, 0.45, 1).reverse()], { x: 1, y: 1 }),
    ]),
  );
  expect(result.fault).toBeUndefined();
});

test("dotting both corners of a smile line first has no fault", () => {
  const result = scoreDistortedTrace("deep-smile", ([stroke]) => [
    [stroke[0]],
    [stroke.at(-1)],
    stroke,
  ]);
  expect(result.fault).toBeUndefined();
});
