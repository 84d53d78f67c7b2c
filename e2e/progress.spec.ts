import { expect, test } from "@playwright/test";
import { openApp, pressButton } from "./support/preview";

test("Home leads to the streak and a trend for each area", async ({ page }) => {
  await openApp(page, "/", { profile: "threeWeeks" });
  await pressButton(page, /^Progress:/);
  await expect(page.getByText("21-day streak")).toBeVisible();
  await expect(page.getByRole("img", { name: /^Shapes accuracy on your last/ })).toBeVisible();
  await page.getByRole("radio", { name: /^Color/ }).click();
  await expect(page.getByRole("img", { name: /^Color accuracy on your last/ })).toBeVisible();
});

test("the most frequent shape error opens a shape task", async ({ page }) => {
  await openApp(page, "/progress", { profile: "threeWeeks" });
  await pressButton(page, /^You tend to/);
  await expect(page).toHaveURL(/\/task\/shape-/);
});

test("a first answer appears after going back to Progress", async ({ page }) => {
  await openApp(page, "/progress");
  await page.getByRole("radio", { name: "Color, no score yet" }).click();
  await pressButton(page, /^Practice: Color/);
  await pressButton(page, /Spot the warm color/);
  await pressButton(page, "Marigold");
  await pressButton(page, "Close");
  await pressButton(page, "Back");
  await expect(page.getByText("100% on your first day")).toBeVisible();
});

test("a badge opens a sheet with its rule and closes again", async ({ page }) => {
  await openApp(page, "/progress", { profile: "threeWeeks" });
  await pressButton(page, "30-day streak, 21 of 30, locked");
  const rule = page.getByText("Finish a session 30 days in a row.");
  await expect(rule).toBeVisible();
  await pressButton(page, "Close");
  await expect(rule).toBeHidden();
});

test("the finished self-check and its badge survive a reload", async ({ page }) => {
  await openApp(page, "/progress");
  const checkboxes = page.getByRole("checkbox");
  await expect(checkboxes).toHaveCount(12);
  for (const checkbox of await checkboxes.all()) await checkbox.click();
  const badge = page.getByRole("button", { name: "Self-check done, Today, earned" });
  await expect(badge).toBeVisible();

  await page.goto("/progress");
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(12);
  await expect(badge).toBeVisible();
});

test("a self-check item links to its tip", async ({ page }) => {
  await openApp(page, "/progress");
  await page.getByRole("link", { name: /^Tip:/ }).first().click();
  await expect(page).toHaveURL(/\/article\/cleaning-and-disinfecting-tools/);
});
