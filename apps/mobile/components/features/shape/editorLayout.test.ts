import { shapeTasks } from "@halfmoon/content";
import { buildNailOutline, convertToNailGeometry, getHalfWidthAt } from "@halfmoon/engine";
import fc from "fast-check";
import { buildGlossPath } from "@/components/drawing/nailShading";
import { convertToDrawingPoint } from "@/components/drawing/viewBoxMapping";
import { findNonWorkletCaptures } from "@/test/worklets";
import { PROPERTY_OPTIONS } from "../../../../../packages/engine/test/propertyOptions";
import { calculateEditorLayout, getDragTravel, getHandleCenter } from "./editorLayout";
import { buildCornerTrack, buildLeaderLines } from "./leaderLines";

const PARAMETERS = ["sideL", "sideR", "length", "apexY", "corner"];
const fraction = fc.double({ min: 0, max: 1, noNaN: true });
const anyValues = fc.record(
  Object.fromEntries(PARAMETERS.map((parameter) => [parameter, fraction])),
);
const anySize = fc.record({
  width: fc.integer({ min: 288, max: 400 }),
  height: fc.integer({ min: 180, max: 560 }),
});

function getHandleCenters(values, size) {
  return PARAMETERS.map((parameter) =>
    getHandleCenter(parameter, values, calculateEditorLayout(size)),
  );
}

test("no two 44 pt targets overlap", () => {
  fc.assert(
    fc.property(anyValues, anySize, (values, size) =>
      getHandleCenters(values, size).every((first, index, centers) =>
        centers
          .slice(index + 1)
          .every(
            (second) =>
              Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y)) > 43.999,
          ),
      ),
    ),
    { ...PROPERTY_OPTIONS, numRuns: 500 },
  );
});

test("every target stays inside the canvas", () => {
  fc.assert(
    fc.property(anyValues, anySize, (values, size) =>
      getHandleCenters(values, size).every(
        ({ x, y }) => Math.min(x, y, size.width - x, size.height - y) >= 21,
      ),
    ),
    { ...PROPERTY_OPTIONS, numRuns: 500 },
  );
});

test("a side handle's target stays clear of the nail's edge", () => {
  fc.assert(
    fc.property(anyValues, anySize, (values, size) => {
      const layout = calculateEditorLayout(size);
      const center = convertToDrawingPoint(getHandleCenter("sideR", values, layout), layout);
      return (
        (center.x - getHalfWidthAt(convertToNailGeometry(values), "right", center.y)) *
          layout.scale >=
        22
      );
    }),
    { ...PROPERTY_OPTIONS, numRuns: 500 },
  );
});

test("one tolerance is at least 20 pt of finger travel", () => {
  fc.assert(
    fc.property(fc.constantFrom(...shapeTasks), anySize, (task, size) =>
      task.params.every(
        (parameter) =>
          Math.abs(getDragTravel(parameter, calculateEditorLayout(size)).distance) *
            task.tolerance >=
          20,
      ),
    ),
    { ...PROPERTY_OPTIONS, numRuns: 500 },
  );
});

test.each([getHandleCenter, buildCornerTrack, buildLeaderLines, buildNailOutline, buildGlossPath])(
  "%p calls only worklets",
  (worklet) => {
    expect(findNonWorkletCaptures(worklet)).toEqual([]);
  },
);
