import type { MistakeTask } from "@halfmoon/content";
import type { Point } from "@halfmoon/engine";
import type { Page } from "@playwright/test";

/** Taps `point`, in nail units. The browser's SVG matrix locates it, not the app's own mapping. */
export async function tapDrawingPoint(page: Page, point: Point) {
  const drawing = page.getByTestId("mistake-drawing");
  // Hovering waits until the drawing has stopped moving and receives pointer events.
  await drawing.hover();
  const { x, y } = await drawing.locator("svg").evaluate((svg: SVGSVGElement, drawingPoint) => {
    const matrix = svg.getScreenCTM();
    return new DOMPoint(drawingPoint.x, drawingPoint.y).matrixTransform(matrix).toJSON();
  }, point);
  await page.mouse.click(x, y);
}

export async function tapFlaw(page: Page, task: MistakeTask) {
  await tapDrawingPoint(page, task.flawZone);
}
