import { mistakeTasks } from "@halfmoon/content";
import { buildNailProfile, calculateMistakeScore } from "@halfmoon/engine";
import { render, screen } from "@testing-library/react-native";
import { countDrawnElements, findSvgViolations } from "@/test/svgRules";
import { findNonWorkletCaptures } from "@/test/worklets";
import { Drawing } from "../Drawing";
import { FLAW_DRAWINGS, FlawScene } from "./FlawScene";

function renderScene(task, hasFlaw) {
  return render(
    <Drawing viewBox={FLAW_DRAWINGS[task.svgRef].viewBox}>
      <FlawScene task={task} hasFlaw={hasFlaw} />
    </Drawing>,
  );
}

function listPathData() {
  return screen.container
    .queryAll(({ type }) => type === "RNSVGPath" || type === "RNSVGCircle")
    .map(({ props }) => props.d);
}

describe.each(mistakeTasks)("$id", (task) => {
  test.each([true, false])("uses only portable SVG when hasFlaw is %s", async (hasFlaw) => {
    await renderScene(task, hasFlaw);
    expect(findSvgViolations(screen.container)).toEqual([]);
  });

  test("draws different shapes with and without the flaw", async () => {
    await renderScene(task, true);
    const flawedPathData = listPathData();
    await renderScene(task, false);
    expect(listPathData()).not.toEqual(flawedPathData);
  });

  test("draws at most 12 elements without the flaw, as in a thumbnail", async () => {
    await renderScene(task, false);
    expect(countDrawnElements(screen.container)).toBeLessThanOrEqual(12);
  });

  test("keeps the center of the drawing outside the flaw zone", () => {
    const { x, y, width, height } = FLAW_DRAWINGS[task.svgRef].viewBox;
    expect(calculateMistakeScore(task, { x: x + width / 2, y: y + height / 2 })).toBe(0);
  });
});

test("buildNailProfile calls only worklets", () => {
  expect(findNonWorkletCaptures(buildNailProfile)).toEqual([]);
});
