import { BRUSH_STAGES, brushDrills } from "@halfmoon/content";
import fc from "fast-check";
import { PROPERTY_OPTIONS } from "../../test/propertyOptions.ts";
import { interpolatePoint } from "../geometry/point.ts";
import { scoreBrushStrokes } from "./brushScore.ts";
import { getIdealPaths } from "./idealPaths.ts";
import { resamplePolyline } from "./polyline.ts";
import {
  createZigzag,
  getDrill,
  shiftStrokes,
  sliceStroke,
  traceWithWobble,
  transformStrokes,
} from "./test/strokes.ts";

/** The canvas of a 320 x 568 screen has at least this many points per nail unit. */
const SMALLEST_SCALE = 1.5;

const createNumberArbitrary = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
const stageArbitrary = fc.constantFrom(...BRUSH_STAGES);
const angleArbitrary = createNumberArbitrary(0, 6);
const nailPointArbitrary = fc.record({
  x: createNumberArbitrary(-50, 50),
  y: createNumberArbitrary(-170, 0),
});
const waveArbitrary = fc.record({
  wavelength: createNumberArbitrary(8, 60),
  phase: angleArbitrary,
});

function checkProperty(...argumentsOfProperty) {
  fc.assert(fc.property(...argumentsOfProperty), { ...PROPERTY_OPTIONS, numRuns: 8 });
}

describe.each(brushDrills)("$id", (drill) => {
  const ideal = getIdealPaths(drill);
  const getScore = (stage, strokes) => scoreBrushStrokes(drill, stage, strokes).score;
  const attemptArbitrary = fc
    .tuple(
      waveArbitrary,
      createNumberArbitrary(0, 4),
      createNumberArbitrary(-5, 5),
      createNumberArbitrary(-5, 5),
    )
    .map(([wave, amplitude, x, y]) =>
      shiftStrokes(traceWithWobble(drill, { ...wave, amplitude }), { x, y }),
    );

  function expectFallingScores(stage, amounts, deviate) {
    const scores = amounts.map((amount) => getScore(stage, deviate(amount)));
    expect(scores).toEqual([...scores].sort((first, second) => second - first));
  }

  test.each(BRUSH_STAGES)("an exact stroke scores 100 on every metric at the %s stage", (stage) => {
    const { score, metrics, fault, strayRuns } = scoreBrushStrokes(drill, stage, ideal);
    expect({ score, fault, strayRuns }).toEqual({ score: 100, fault: undefined, strayRuns: [] });
    expect(metrics.filter((metric) => metric.score !== 100)).toEqual([]);
  });

  test("the score does not depend on direction or stroke order", () => {
    checkProperty(stageArbitrary, attemptArbitrary, (stage, strokes) => {
      const reversed = strokes.map((stroke) => [...stroke].reverse()).reverse();
      expect(getScore(stage, reversed)).toBe(getScore(stage, strokes));
    });
  });

  test("the score does not depend on speed, pauses included", () => {
    const fractionsArbitrary = fc.array(fc.array(fc.constantFrom(0, 0.1, 0.5, 0.8)), {
      minLength: 1,
    });
    checkProperty(
      stageArbitrary,
      attemptArbitrary,
      fractionsArbitrary,
      (stage, strokes, fractions) => {
        const slowed = strokes.map((stroke) =>
          stroke.flatMap((point, index) =>
            [0, ...fractions[index % fractions.length]]
              .sort()
              .map((fraction) => interpolatePoint(point, stroke[index + 1] ?? point, fraction)),
          ),
        );
        expect(getScore(stage, slowed)).toBe(getScore(stage, strokes));
      },
    );
  });

  test("sampling a curve up to 4 nail units apart moves the score by at most 1", () => {
    checkProperty(
      stageArbitrary,
      createNumberArbitrary(0.2, 4),
      angleArbitrary,
      (stage, spacing, phase) => {
        const strokes = traceWithWobble(drill, { amplitude: 3, wavelength: 60, phase });
        const resampled = strokes.map((stroke) => resamplePolyline(stroke, spacing));
        expect(Math.abs(getScore(stage, resampled) - getScore(stage, strokes))).toBeLessThanOrEqual(
          1,
        );
      },
    );
  });

  test("a larger shift never scores higher", () => {
    checkProperty(stageArbitrary, angleArbitrary, (stage, angle) => {
      expectFallingScores(stage, [0, 1, 2, 4, 6, 9, 12, 16, 20, 24, 30], (distance) =>
        shiftStrokes(ideal, { x: distance * Math.cos(angle), y: distance * Math.sin(angle) }),
      );
    });
  });

  test("a larger wobble never scores higher", () => {
    checkProperty(stageArbitrary, waveArbitrary, (stage, wave) => {
      expectFallingScores(stage, [0, 1, 2, 3, 4, 6, 8], (amplitude) =>
        traceWithWobble(drill, { ...wave, amplitude }),
      );
    });
  });

  test("a larger lean or error of size never scores higher", () => {
    const rateArbitrary = createNumberArbitrary(-1, 1);
    checkProperty(stageArbitrary, rateArbitrary, rateArbitrary, (stage, leanRate, sizeRate) => {
      expectFallingScores(stage, [0, 0.05, 0.1, 0.2, 0.3], (amount) => {
        const scale = 1 + sizeRate * amount;
        return transformStrokes(ideal, { angle: leanRate * amount, scaleX: scale, scaleY: scale });
      });
    });
  });

  test.each(BRUSH_STAGES)("stopping earlier never scores higher at the %s stage", (stage) => {
    expectFallingScores(stage, [1, 0.9, 0.75, 0.5, 0.25, 0.1], (fraction) =>
      ideal.map((path) => sliceStroke(path, 0, fraction)),
    );
  });

  test("a careful trace with 3 pt of wobble scores at least 80 on the smallest screen", () => {
    checkProperty(waveArbitrary, (wave) => {
      const strokes = traceWithWobble(drill, { ...wave, amplitude: 3 / SMALLEST_SCALE });
      expect(getScore("trace", strokes)).toBeGreaterThanOrEqual(80);
    });
  });

  test("a single tap scores under 20, even on the guide", () => {
    const tapArbitrary = fc.oneof(nailPointArbitrary, fc.constantFrom(...ideal.flat()));
    checkProperty(stageArbitrary, tapArbitrary, (stage, point) => {
      expect(getScore(stage, [[point]])).toBeLessThan(20);
    });
  });

  test("a scribble over the whole nail scores under 20", () => {
    const scribbleArbitrary = fc.oneof(
      fc
        .tuple(fc.integer({ min: 8, max: 60 }), fc.boolean())
        .map((options) => createZigzag(...options)),
      fc.array(fc.noBias(nailPointArbitrary), { minLength: 30, maxLength: 200 }),
    );
    checkProperty(stageArbitrary, scribbleArbitrary, (stage, scribble) => {
      expect(getScore(stage, [scribble])).toBeLessThan(20);
    });
  });

  test("going over the paint a second time moves the score by at most 2", () => {
    checkProperty(stageArbitrary, attemptArbitrary, (stage, strokes) => {
      const difference = getScore(stage, [...strokes, ...strokes]) - getScore(stage, strokes);
      expect(Math.abs(difference)).toBeLessThanOrEqual(2);
    });
  });

  test("any strokes give an integer score from 0 to 100", () => {
    const pointArbitrary = fc.record({
      x: createNumberArbitrary(-400, 400),
      y: createNumberArbitrary(-400, 400),
    });
    const strokesArbitrary = fc.array(fc.array(pointArbitrary, { minLength: 1 }));
    checkProperty(stageArbitrary, strokesArbitrary, (stage, strokes) => {
      const score = getScore(stage, strokes);
      return Number.isInteger(score) && score >= 0 && score <= 100;
    });
  });

  test("no paint scores 0", () => {
    expect(getScore("trace", [])).toBe(0);
  });
});

test.each([
  ["center-line", []],
  ["parallel-stripes", ["spacing"]],
  ["even-dots", ["spacing"]],
  ["deep-smile", ["symmetry"]],
  ["heart", ["symmetry"]],
])("%s adds the metrics %j to the three common ones", (drillId, extraNames) => {
  const drill = getDrill(drillId);
  const { metrics } = scoreBrushStrokes(drill, "trace", getIdealPaths(drill));
  expect(metrics.map(({ name }) => name)).toEqual([
    "closeness",
    "coverage",
    "steadiness",
    ...extraNames,
  ]);
});

test("marks only the paint that lies off the ideal", () => {
  const stroke = [
    { x: 0, y: -14 },
    { x: 0, y: -100 },
    { x: 14, y: -158 },
  ];
  const { strayRuns } = scoreBrushStrokes(getDrill("center-line"), "trace", [stroke]);
  expect(strayRuns).toHaveLength(1);
  expect(strayRuns[0][0].x).toBeCloseTo(4, 0);
  expect(strayRuns[0].at(-1)).toEqual(stroke[2]);
});

test("the same offset costs less freehand than when tracing", () => {
  const drill = getDrill("heart");
  const strokes = shiftStrokes(getIdealPaths(drill), { x: 0, y: 6 });
  const [trace, freehand] = ["trace", "freehand"].map(
    (stage) => scoreBrushStrokes(drill, stage, strokes).score,
  );
  expect(freehand).toBeGreaterThan(trace);
});
