import { expect, test } from "@playwright/test";
import { dragBy, openApp, pressButton } from "./support/preview.ts";
import { countRendersDuringGesture, installRenderCounter } from "./support/renderCount.ts";
import { completeOnboarding, playFirstSession } from "./support/session.ts";
import { openShapeEditor } from "./support/tasks.ts";

test("a first session's XP and streak survive a reload", async ({ page }) => {
  await openApp(page, "/", { profile: "new" });
  await completeOnboarding(page);
  await playFirstSession(page);
  await expect(page.getByText("Session complete", { exact: true })).toBeVisible();
  await pressButton(page, "Done");
  const progressCard = page.getByRole("button", {
    name: /^Progress: day streak 1, Novice, (49|50) \/ 300 XP/,
  });
  await expect(progressCard).toBeVisible();

  // The browser's history follows a Back asynchronously.
  await expect(page).toHaveURL("/");
  await page.reload();
  await expect(progressCard).toBeVisible();
});

test("the nail's outline follows a handle before it is released", async ({ page }) => {
  await openApp(page, "/task/shape-oval-1");
  await openShapeEditor(page);
  const nail = page.getByTestId("editable-nail");
  const heightBefore = (await nail.boundingBox()).height;
  const handle = await page.getByRole("slider", { name: "Length" }).boundingBox();
  await page.mouse.move(handle.x + 22, handle.y + 22);
  await page.mouse.down();
  await page.mouse.move(handle.x + 22, handle.y + 62, { steps: 5 });
  await expect
    .poll(async () => Math.round(heightBefore - (await nail.boundingBox()).height))
    .toBe(40);
});

test("the result leaves the nail in view on a small phone", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, "/task/shape-ballerina-4");
  await openShapeEditor(page);
  await pressButton(page, "Check");
  const outline = await page.getByTestId("ideal-outline").boundingBox();
  const panel = await page.getByTestId("result-panel").boundingBox();
  expect(outline.y + outline.height).toBeLessThan(panel.y);
});

test("React does not render during a drag", async ({ page }) => {
  await installRenderCounter(page);
  await openApp(page, "/task/shape-ballerina-4");
  await openShapeEditor(page);
  await page.waitForTimeout(1000);
  const handle = page.getByRole("slider", { name: "Length" });
  expect(await countRendersDuringGesture(page, () => dragBy(handle, { x: 0, y: -50 }))).toBe(0);
});
