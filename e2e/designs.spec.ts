import { expect, type Page, test } from "@playwright/test";
import { fillKit, selectFilter, tickCheckbox, toggleKit } from "./states/designs.ts";
import { openApp, pressButton } from "./support/preview.ts";

function locateCards(page: Page) {
  return page.getByRole("button", { name: /, (Easy|Medium|Hard)(,|$)/ });
}

test("filters narrow the grid, and Clear restores it", async ({ page }) => {
  await openApp(page, "/designs");
  await selectFilter(page, "Style", "French");
  await selectFilter(page, "Shape", "Oval");
  await expect(locateCards(page)).toHaveText([/Wine Half-Moon/, /Forest Double Line/]);

  await pressButton(page, "Clear");
  await expect(page.getByText("36 designs", { exact: true })).toBeVisible();
});

test("the grid mounts its last design only after scrolling", async ({ page }) => {
  await openApp(page, "/designs");
  const lastCard = page.getByRole("button", { name: /^Midnight V-Tip/ });
  await locateCards(page).first().hover();
  await expect(lastCard).toHaveCount(0);

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(lastCard).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test("the kit survives a reload", async ({ page }) => {
  await openApp(page, "/designs");
  await fillKit(page, ["Sheer pink", "White"]);
  // Steps load through the queue that stores the ticks, so they show only after those writes.
  await pressButton(page, /^Classic French/);
  await page.getByText("0 of 6 done").waitFor();
  await page.goto("/designs");
  await toggleKit(page);

  await expect(locateCards(page).first()).toHaveAccessibleName("Classic French, French, Medium");
  await expect(page.getByRole("button", { name: /^Little Hearts/ })).toContainText(
    "Missing: Cherry red",
  );
});

test("step ticks and the skin tone survive a reload", async ({ page }) => {
  await openApp(page, "/design/daisy-day");
  await tickCheckbox(page, /^1\./);
  await tickCheckbox(page, /^3\./);
  // A tone shows only once it is stored, which is after the ticks that were queued before it.
  const deepTone = page.getByRole("radio", { name: "Deep skin" });
  await deepTone.click();
  await expect(deepTone).toBeChecked();
  await page.reload();

  await expect(page.getByText("2 of 5 done")).toBeVisible();
  await expect(page.getByRole("checkbox", { name: /^3\./ })).toBeChecked();
  await expect(deepTone).toBeChecked();
});
