import type { Page } from "@playwright/test";

/** One screen in one state. The screenshots and the accessibility checks visit every one. */
export interface ScreenState {
  name: string;
  path: string;
  /** Defaults to firstDay. */
  profile?: string;
  /** Brings the opened screen into this state and waits until it shows. */
  prepare?: (page: Page) => Promise<unknown>;
}
