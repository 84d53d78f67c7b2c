import { readFile } from "node:fs/promises";
import { expect, type Page, test } from "@playwright/test";
import { strFromU8, unzipSync } from "fflate";
import { chooseFile, getReminderSwitch } from "./states/settings";
import { openApp, pressButton, setSwitch } from "./support/preview";

/** Saves a backup from Settings, returns there, and returns the file's content. */
async function downloadBackup(page: Page) {
  await pressButton(page, /^Save a backup/);
  await pressButton(page, "Save backup file");
  const download = page.waitForEvent("download");
  await page.getByRole("link", { name: "Save file" }).click();
  const buffer = await readFile(await (await download).path());
  await pressButton(page, "Close share sheet");
  await pressButton(page, "Back");
  return buffer;
}

function readContent(buffer: Buffer) {
  const entries = Object.entries(unzipSync(buffer)).filter(([path]) => path !== "manifest.json");
  return Object.fromEntries(entries.map(([path, bytes]) => [path, strFromU8(bytes, true)]));
}

async function eraseAllData(page: Page) {
  await pressButton(page, /^Erase all data/);
  await pressButton(page, "Erase everything");
  await expect(page.getByText("Where are you starting?")).toBeVisible();
}

test("acceptance check 11: a denied permission returns the toggle to off", async ({ page }) => {
  await openApp(page, "/settings");
  await setSwitch(page, "denyNotifications", true);
  await getReminderSwitch(page).click();
  await expect(page.getByText(/Notifications are off for Halfmoon/)).toBeVisible();
  await expect(getReminderSwitch(page)).not.toBeChecked();
});

test("acceptance check 12: the dark theme persists across a restart", async ({ page }) => {
  await openApp(page, "/settings");
  await page.getByRole("radio", { name: "Dark theme" }).click();
  await expect(page.getByRole("radio", { name: "Dark theme" })).toBeChecked();
  await page.reload();
  await expect(page.locator("body")).toHaveCSS("background-color", "rgb(22, 19, 20)");
});

test("the System theme follows the phone", async ({ page }) => {
  await openApp(page, "/settings");
  await page.getByRole("radio", { name: "System theme" }).click();
  await page.emulateMedia({ colorScheme: "dark" });
  await expect(page.locator("body")).toHaveCSS("background-color", "rgb(22, 19, 20)");
});

test("keeps the reminder time across a restart", async ({ page }) => {
  await openApp(page, "/settings");
  await getReminderSwitch(page).click();
  await pressButton(page, /^Time/);
  await page.locator("input[type=time]").fill("08:30");
  await pressButton(page, "Save time");
  await expect(page.getByText("Save time")).toBeHidden();
  await expect(page.getByText(/8:30/)).toBeVisible();
  await page.reload();
  await expect(page.getByText(/Around 8:30\sAM/)).toBeVisible();
});

test("stays on onboarding after an erase and a restart", async ({ page }) => {
  await openApp(page, "/settings", { profile: "threeWeeks" });
  await eraseAllData(page);
  await page.reload();
  await expect(page.getByText("Where are you starting?")).toBeVisible();
});

test("restores identical rows and photos from a renamed backup after an erase", async ({
  page,
}) => {
  await openApp(page, "/settings", { profile: "threeWeeks" });
  const buffer = await downloadBackup(page);
  await eraseAllData(page);

  await page.goto("/restore-backup");
  await chooseFile(page, { name: "nails (1).txt", mimeType: "text/plain", buffer });
  await pressButton(page, "Restore this backup");
  await pressButton(page, "Go to Home");
  await pressButton(page, "Settings");
  expect(readContent(await downloadBackup(page))).toEqual(readContent(buffer));
});

test("refuses a truncated backup", async ({ page }) => {
  await openApp(page, "/settings");
  const buffer = (await downloadBackup(page)).subarray(0, 500);
  await pressButton(page, /^Restore a backup/);
  await chooseFile(page, { name: "backup.zip", mimeType: "application/zip", buffer });
  await expect(page.getByText(/incomplete or damaged/)).toBeVisible();
});
