import { mistakeTasks } from "@halfmoon/content";
import { expect, type Page, test } from "@playwright/test";
import { tapDrawingPoint, tapFlaw } from "./support/mistakeTask";
import { openApp, pressButton } from "./support/preview";
import { PHONE_SIZES } from "./support/screenStates";

/** Opens each task in turn. `answerTask` must leave its result showing. */
async function playAllTasks(page: Page, answerTask) {
  await openApp(page, `/task/${mistakeTasks[0].id}`);
  for (const task of mistakeTasks) {
    await expect(page.getByText(task.prompt)).toBeVisible();
    await test.step(task.id, () => answerTask(task));
    await pressButton(page, /^(Next|Done)$/);
  }
}

function calculateDistanceToBox(point, box) {
  return Math.hypot(
    Math.max(box.x - point.x, 0, point.x - box.x - box.width),
    Math.max(box.y - point.y, 0, point.y - box.y - box.height),
  );
}

test("every zone is at least 44 pt across on the smallest screen", async ({ page }) => {
  await page.setViewportSize(PHONE_SIZES[0]);
  await playAllTasks(page, async (task) => {
    const svg = page.getByTestId("mistake-drawing").locator("svg");
    const scale = await svg.evaluate((element: SVGSVGElement) => element.getScreenCTM().a);
    expect(2 * task.flawZone.r * scale).toBeGreaterThanOrEqual(44);
    await tapFlaw(page, task);
  });
});

for (const viewport of PHONE_SIZES) {
  test.describe(`at ${viewport.width}x${viewport.height}`, () => {
    test.use({ viewport });

    for (const [edgeOffset, expectedVerdict] of [
      [-2, "You found it"],
      [2, "Not quite"],
    ] as const) {
      test(`a tap ${edgeOffset} units from the zone's edge shows "${expectedVerdict}"`, async ({
        page,
      }) => {
        const { id, flawZone } = mistakeTasks[0];
        await openApp(page, `/task/${id}`);
        await tapDrawingPoint(page, { x: flawZone.x + flawZone.r + edgeOffset, y: flawZone.y });
        await expect(page.getByRole("heading", { name: expectedVerdict })).toBeVisible();
      });
    }

    test("every revealed zone is fully in view and clear of the switch", async ({ page }) => {
      await playAllTasks(page, async (task) => {
        await tapFlaw(page, task);
        const zone = page.getByTestId("flaw-zone");
        await expect(zone).toBeInViewport({ ratio: 0.999 });
        await expect(async () => {
          const { x, y, width } = await zone.boundingBox();
          const radius = width / 2;
          const switchBox = await page.getByRole("switch").boundingBox();
          expect(
            calculateDistanceToBox({ x: x + radius, y: y + radius }, switchBox),
          ).toBeGreaterThan(radius);
        }).toPass({ timeout: 5000 });
      });
    });
  });
}
