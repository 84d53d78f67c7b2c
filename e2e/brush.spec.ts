import { expect, type Page, test } from "@playwright/test";
import { createPageMapping, drawDrillStroke, lowerRightCorner } from "./support/brushStroke";
import { openApp, pressButton } from "./support/preview";

function getCanvas(page: Page) {
  return page.getByRole("img", { name: /^Painting area/ });
}

/** Returns the length of the longest path of the live stroke, in nail units. */
function measureLiveStroke(page: Page) {
  return getCanvas(page)
    .locator("svg")
    .last()
    .locator("path")
    .evaluateAll((paths: SVGPathElement[]) =>
      Math.max(...paths.map((path) => path.getTotalLength())),
    );
}

test("a good smile line gets a high score", async ({ page }) => {
  await openApp(page, "/brush/deep-smile");
  await drawDrillStroke(page, "deep-smile", ({ x, y }) => ({
    x: x + Math.sin(y / 4),
    y: y + Math.sin(x / 4),
  }));
  await pressButton(page, "Check");

  await expect(page.getByRole("heading", { name: "Clean work" })).toBeVisible();
  await expect(
    page
      .getByTestId("result-panel")
      .getByText(/^(9\d|100)%$/)
      .first(),
  ).toBeVisible();
});

test("a lopsided smile line is explained by its lower corner", async ({ page }) => {
  await openApp(page, "/brush/shallow-smile");
  await drawDrillStroke(page, "shallow-smile", lowerRightCorner);
  await pressButton(page, "Check");

  await expect(
    page.getByText("Your right corner sits lower. Dot both corners first, then join them."),
  ).toBeVisible();
  await expect(page.getByText("Strayed")).toBeVisible();
});

test("five taps make five dots", async ({ page }) => {
  await openApp(page, "/brush/even-dots");
  await drawDrillStroke(page, "even-dots");
  await pressButton(page, "Check");
  await expect(page.getByRole("heading", { name: "Clean work" })).toBeVisible();
});

test("paint follows the pointer before release and is undone afterward", async ({ page }) => {
  await openApp(page, "/brush/center-line");
  const convertToPagePoint = await createPageMapping(page);
  const [start, end] = [-20, -50].map((y) => convertToPagePoint({ x: 0, y }));
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 10 });
  await expect.poll(() => measureLiveStroke(page)).toBeCloseTo(30, 0);

  await page.mouse.up();
  await pressButton(page, "Undo");
  await expect.poll(() => measureLiveStroke(page)).toBe(0);
});

test("a second finger leaves the stroke alone", async ({ page }) => {
  await openApp(page, "/brush/center-line");
  const convertToPagePoint = await createPageMapping(page);
  const session = await page.context().newCDPSession(page);
  const createTouch = (id: number, x: number, y: number) => ({
    id,
    ...convertToPagePoint({ x, y }),
  });
  const events = [
    { type: "touchStart", touchPoints: [createTouch(0, 0, -14)] },
    { type: "touchMove", touchPoints: [createTouch(0, 0, -60)] },
    { type: "touchStart", touchPoints: [createTouch(0, 0, -60), createTouch(1, 40, -40)] },
    { type: "touchMove", touchPoints: [createTouch(0, 0, -158), createTouch(1, 40, -90)] },
    { type: "touchEnd", touchPoints: [] },
  ] as const;
  for (const event of events) await session.send("Input.dispatchTouchEvent", event);
  await pressButton(page, "Check");
  await expect(page.getByRole("heading", { name: "Clean work" })).toBeVisible();
});

test("a best score survives a restart", async ({ page }) => {
  await openApp(page, "/brush");
  await pressButton(page, "Center line, Freehand, Not tried");
  await drawDrillStroke(page, "center-line");
  await pressButton(page, "Check");
  await pressButton(page, "Done");
  const stageButton = page.getByRole("button", { name: "Center line, Freehand, 100%" });
  await expect(stageButton).toBeVisible();

  await page.goto("/brush");
  await expect(stageButton).toBeVisible();
});
