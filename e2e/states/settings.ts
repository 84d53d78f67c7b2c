import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { pressButton, setSwitch } from "../support/preview";
import type { ScreenState } from "../support/screenStates";

const BACKUP_FIXTURE_PATH = "apps/mobile/test/fixtures/backup-v1.zip";
const PROFILE_RECORDS_PATH = "records/profile.jsonl";

export async function chooseFile(page: Page, file: Parameters<Page["setInputFiles"]>[1]) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choose a file");
  await (await fileChooser).setFiles(file);
}

/** The fixture stores the dark theme, which a restore would apply to the light screenshots too. */
function createSystemThemeBackup() {
  const entries = unzipSync(readFileSync(BACKUP_FIXTURE_PATH));
  const profile = strFromU8(entries[PROFILE_RECORDS_PATH]).replace('"dark"', '"system"');
  const buffer = Buffer.from(zipSync({ ...entries, [PROFILE_RECORDS_PATH]: strToU8(profile) }));
  return { name: "backup.zip", mimeType: "application/zip", buffer };
}

export function getReminderSwitch(page: Page) {
  return page.getByRole("switch", { name: "Daily reminder" });
}

export const settingsStates: ScreenState[] = [
  {
    name: "settings",
    path: "/settings",
    profile: "threeWeeks",
    async prepare(page) {
      await getReminderSwitch(page).click();
      await page.getByText(/^Around/).waitFor();
    },
  },
  {
    name: "settings-skin-tone",
    path: "/settings",
    async prepare(page) {
      await page.getByRole("radio", { name: "Brown skin" }).click();
      await page.getByText("Mix all").waitFor();
      await page.getByText("About Halfmoon").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "settings-reminder-time",
    path: "/settings",
    async prepare(page) {
      await getReminderSwitch(page).click();
      await pressButton(page, /^Time/);
      await page.getByText("Save time").waitFor();
    },
  },
  {
    name: "settings-reminder-refused",
    path: "/settings",
    async prepare(page) {
      await setSwitch(page, "denyNotifications", true);
      await getReminderSwitch(page).click();
      await page.getByText("Open phone settings").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "settings-erase",
    path: "/settings",
    async prepare(page) {
      await pressButton(page, /^Erase all data/);
      await page.getByText("Erase everything").waitFor();
    },
  },
  { name: "about", path: "/about" },
  { name: "backup", path: "/save-backup", profile: "threeWeeks" },
  {
    name: "backup-done",
    path: "/save-backup",
    profile: "threeWeeks",
    async prepare(page) {
      await pressButton(page, "Save backup file");
      await pressButton(page, "Close share sheet");
      await page.getByText("Backup made").waitFor();
    },
  },
  {
    name: "backup-disk-full",
    path: "/save-backup",
    async prepare(page) {
      await setSwitch(page, "diskFull", true);
      await pressButton(page, "Save backup file");
      await page.getByText(/doesn’t have room/).waitFor();
    },
  },
  { name: "restore", path: "/restore-backup" },
  {
    name: "restore-refused",
    path: "/restore-backup",
    async prepare(page) {
      await chooseFile(page, { name: "a.txt", mimeType: "text/plain", buffer: Buffer.from("a") });
      await page.getByText(/isn’t a Halfmoon backup/).waitFor();
    },
  },
  {
    name: "restore-confirmation",
    path: "/restore-backup",
    async prepare(page) {
      await chooseFile(page, BACKUP_FIXTURE_PATH);
      await page.getByText("Replace my data").waitFor();
    },
  },
  {
    name: "restore-failed",
    path: "/restore-backup",
    async prepare(page) {
      await chooseFile(page, BACKUP_FIXTURE_PATH);
      await setSwitch(page, "failWrites", true);
      await pressButton(page, "Replace my data");
      await page.getByText("Backup not restored").waitFor();
    },
  },
  {
    name: "restore-done",
    path: "/restore-backup",
    async prepare(page) {
      await chooseFile(page, createSystemThemeBackup());
      await pressButton(page, "Replace my data");
      await page.getByText("Backup restored").waitFor();
    },
  },
];
