import { BRUSH_STAGES, brushDrills, findBrushDrill } from "@halfmoon/content";
import { getIdealPaths, scoreBrushStrokes } from "@halfmoon/engine";
import { render, screen } from "@testing-library/react-native";
import fc from "fast-check";
import { Profiler } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";
import { CANVAS_SIZE, getPaintCallbacks, paintStroke, sendTouch } from "@/test/brushTouches";
import { reportLayout } from "@/test/renderApp";
import { findSvgViolations } from "@/test/svgRules";
import { findNonWorkletCaptures } from "@/test/worklets";
import { PROPERTY_OPTIONS } from "../../../../../packages/engine/test/propertyOptions";
import { BrushCanvas } from "./BrushCanvas";

const heart = findBrushDrill("heart");
const createPointMatcher = ({ x, y }) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });
const [start, middle, end] = [-20, -60, -100].map((y) => ({ x: 5, y }));

beforeEach(() => jest.useFakeTimers());

async function renderCanvas(props = {}) {
  const onStrokeEnd = jest.fn();
  const onRender = jest.fn();
  await render(
    <GestureHandlerRootView>
      <Profiler id="canvas" onRender={onRender}>
        <BrushCanvas
          drill={heart}
          stage="trace"
          strokes={[]}
          onStrokeEnd={onStrokeEnd}
          {...props}
        />
      </Profiler>
    </GestureHandlerRootView>,
  );
  await reportLayout("task-canvas", CANVAS_SIZE);
  return { onStrokeEnd, onRender };
}

test("a stroke runs from the touch-down point to the release point", async () => {
  const { onStrokeEnd } = await renderCanvas();
  await sendTouch("Down", start);
  await sendTouch("Move", middle);
  await sendTouch("Up", end);
  expect(onStrokeEnd.mock.calls).toEqual([[[start, middle, end].map(createPointMatcher)]]);
});

test("a tap with a slight tremor is one point", async () => {
  const { onStrokeEnd } = await renderCanvas();
  await paintStroke([start, { x: start.x + 0.3, y: start.y }]);
  expect(onStrokeEnd.mock.calls).toEqual([[[createPointMatcher(start)]]]);
});

test("a long stroke keeps every point", async () => {
  const { onStrokeEnd } = await renderCanvas();
  const stroke = Array.from({ length: 150 }, (_, index) => ({ x: 0, y: -index }));
  await paintStroke(stroke);
  expect(onStrokeEnd.mock.calls).toEqual([[stroke.map(createPointMatcher)]]);
});

test("nothing renders between touch-down and release", async () => {
  const { onRender, onStrokeEnd } = await renderCanvas();
  onRender.mockClear();
  await sendTouch("Down", start);
  await sendTouch("Move", middle);
  expect(onRender).not.toHaveBeenCalled();
  expect(onStrokeEnd).not.toHaveBeenCalled();
});

test("a second finger neither paints nor ends the stroke", async () => {
  const { onStrokeEnd } = await renderCanvas();
  await sendTouch("Down", start);
  for (const phase of ["Down", "Move", "Up"]) await sendTouch(phase, { x: 40, y: -40 }, { id: 1 });
  await sendTouch("Up", end);
  expect(onStrokeEnd.mock.calls).toEqual([[[start, end].map(createPointMatcher)]]);
});

test("a cancelled stroke is dropped and the next one is recorded", async () => {
  const { onStrokeEnd } = await renderCanvas();
  await sendTouch("Down", start);
  await sendTouch("Cancel", middle);
  await paintStroke([middle, end]);
  expect(onStrokeEnd.mock.calls).toEqual([[[middle, end].map(createPointMatcher)]]);
});

test.each(["Down", "Move", "Up", "Cancel"])("onTouches%s calls only worklets", async (phase) => {
  const { onStrokeEnd } = await renderCanvas();
  const callback = getPaintCallbacks()[`onTouches${phase}`];
  expect(findNonWorkletCaptures(callback, new Set([scheduleOnRN, onStrokeEnd]))).toEqual([]);
});

test.each(brushDrills)("the score of $id does not depend on the screen size", async (drill) => {
  const { onStrokeEnd } = await renderCanvas({ drill });
  const strokes = getIdealPaths(drill).map((path) =>
    path.map(({ x, y }) => ({ x: x * 0.9 + 2, y: y + 3 })),
  );
  const sideArbitrary = fc.integer({ min: 200, max: 1200 });
  const property = fc.asyncProperty(sideArbitrary, sideArbitrary, async (width, height) => {
    await reportLayout("task-canvas", { width, height });
    onStrokeEnd.mockClear();
    for (const stroke of strokes) await paintStroke(stroke, { width, height });
    const recordedStrokes = onStrokeEnd.mock.calls.map(([stroke]) => stroke);
    expect(scoreBrushStrokes(drill, "trace", recordedStrokes).score).toBe(
      scoreBrushStrokes(drill, "trace", strokes).score,
    );
  });
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 3 });
});

test.each(BRUSH_STAGES)("the %s stage uses only portable SVG", async (stage) => {
  await renderCanvas({ stage, strokes: [[start], [middle, end]] });
  expect(findSvgViolations(screen.container)).toEqual([]);
});

test("the result overlay uses only portable SVG", async () => {
  const strokes = [[start, end]];
  await renderCanvas({ strokes, result: scoreBrushStrokes(heart, "trace", strokes) });
  expect(findSvgViolations(screen.container)).toEqual([]);
});

test("tells screen-reader users that the canvas needs direct touch", async () => {
  await renderCanvas();
  expect(screen.getByRole("img", { name: /needs direct touch/ })).toBeOnTheScreen();
});
