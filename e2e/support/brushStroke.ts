import { findBrushDrill } from "@halfmoon/content";
import { getIdealPaths, type Point, type Polyline } from "@halfmoon/engine";
import type { Page } from "@playwright/test";

/** Returns a function that converts nail units to page coordinates on the open drill. */
export async function createPageMapping(page: Page): Promise<(point: Point) => Point> {
  const svg = page
    .getByRole("img", { name: /^Painting area/ })
    .locator("svg")
    .first();
  // A trial click waits until the canvas has stopped moving.
  await page.getByTestId("task-canvas").click({ trial: true });
  const { scale, x, y } = await svg.evaluate((element: SVGSVGElement) => {
    const matrix = element.getScreenCTM();
    return { scale: matrix.a, x: matrix.e, y: matrix.f };
  });
  return (point) => ({ x: x + point.x * scale, y: y + point.y * scale });
}

/** Paints `strokes`, given in nail units, with real pointer events. */
async function drawStrokes(page: Page, strokes: readonly Polyline[]) {
  const convertToPagePoint = await createPageMapping(page);
  for (const stroke of strokes) {
    const [start, ...points] = stroke.map(convertToPagePoint);
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    for (const { x, y } of points) await page.mouse.move(x, y);
    await page.mouse.up();
  }
}

/** Paints the ideal strokes of the open drill, with each point passed through `distortPoint`. */
export async function drawDrillStroke(
  page: Page,
  drillId: string,
  distortPoint = (point: Point) => point,
) {
  const paths = getIdealPaths(findBrushDrill(drillId));
  await drawStrokes(
    page,
    paths.map((path) => path.map(distortPoint)),
  );
}

/** Makes a smile line lopsided. */
export function lowerRightCorner({ x, y }: Point): Point {
  return { x, y: y + Math.max(0, x) ** 2 / 110 };
}
