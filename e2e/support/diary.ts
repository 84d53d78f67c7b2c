import type { Page } from "@playwright/test";
import { pressButton } from "./preview";

export const ENTRY_CARD_NAME = /before, after$/;

export async function addPhoto(page: Page, slot: "Before" | "After") {
  await pressButton(page, `${slot} photo from camera`);
  await page
    .getByRole("img", { name: `${slot} photo`, exact: true })
    .locator("img")
    .waitFor();
}

export async function openFirstEntry(page: Page) {
  await page.getByRole("button", { name: ENTRY_CARD_NAME }).first().click();
  await page.getByRole("slider").waitFor();
}
