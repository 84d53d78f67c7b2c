import type { Page } from "@playwright/test";
import { openApp } from "./preview.ts";

/** One screen in one state. The screenshots and the accessibility checks visit every one. */
export interface ScreenState {
  name: string;
  path: string;
  /** Defaults to firstDay. */
  profile?: string;
  /** Brings the opened screen into this state and waits until it shows. */
  prepare?: (page: Page) => Promise<unknown>;
}

export const PHONE_SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

const ANIMATION_MILLISECONDS = 400;

export function waitForAnimations(page: Page) {
  return page.waitForTimeout(ANIMATION_MILLISECONDS);
}

/** Opens `state` with the System theme, so that `page.emulateMedia` switches light and dark. */
export async function openScreenState(page: Page, { path, profile, prepare }: ScreenState) {
  await openApp(page, path, { profile, theme: "system" });
  await prepare?.(page);
  await waitForAnimations(page);
}
