import { expect, type Page, test } from "@playwright/test";
import { fillKit, selectFilter, tickCheckbox, toggleKit } from "./states/designs";
import { openApp, pressButton } from "./support/preview";

function locateCards(page: Page) {
  return page.getByRole("button", { name: /, (Easy|Medium|Hard)(,|$)/ });
}

/** A tick shows before it is stored, and the page has no signal for the end of the write. */
async function reloadAfterWrites(page: Page) {
  await page.waitForTimeout(1000);
  await page.reload();
}

test("filters narrow the grid, and Clear restores it", async ({ page }) => {
  await openApp(page, "/designs");
  await selectFilter(page, "Style", "French");
  await selectFilter(page, "Shape", "Oval");
  await expect(locateCards(page)).toHaveText([/Wine Half-Moon/, /Forest Double Line/]);

  await pressButton(page, "Clear");
  await expect(page.getByText("36 designs")).toBeVisible();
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
  await reloadAfterWrites(page);
  await toggleKit(page);

  await expect(locateCards(page).first()).toHaveAccessibleName("Classic French, French, Medium");
  await expect(page.getByRole("button", { name: /^Little Hearts/ })).toContainText(
    "Missing: Cherry red",
  );
});

test("step ticks survive a reload", async ({ page }) => {
  await openApp(page, "/design/daisy-day");
  await tickCheckbox(page, /^1\./);
  await tickCheckbox(page, /^3\./);
  await reloadAfterWrites(page);

  await expect(page.getByText("2 of 5 done")).toBeVisible();
  await expect(page.getByRole("checkbox", { name: /^3\./ })).toBeChecked();
});

test("the chosen skin tone survives a reload", async ({ page }) => {
  await openApp(page, "/design/daisy-day");
  const deepTone = page.getByRole("radio", { name: "Deep skin" });
  await deepTone.click();
  await expect(deepTone).toBeChecked();
  await page.reload();

  await expect(deepTone).toBeChecked();
});
