import type { Page } from "@playwright/test";
import { pressButton, setSwitch } from "../support/preview";
import type { ScreenState } from "../support/screenStates";

function waitForChart(page: Page): Promise<void> {
  return page.getByRole("img", { name: /^Shapes accuracy/ }).waitFor();
}

function scrollToHeading(page: Page, name: string): Promise<void> {
  return page.getByRole("heading", { name }).evaluate((heading) => heading.scrollIntoView());
}

export const progressStates: ScreenState[] = [
  { name: "progress", path: "/progress", profile: "threeWeeks", prepare: waitForChart },
  { name: "progress-ten-years", path: "/progress", profile: "tenYears", prepare: waitForChart },
  {
    name: "progress-empty",
    path: "/progress",
    prepare: (page) => page.getByText("No answers here yet").waitFor(),
  },
  {
    name: "progress-first-answer",
    path: "/task/color-warm-color",
    prepare: async (page) => {
      await pressButton(page, "Marigold");
      await pressButton(page, "Close");
      await pressButton(page, /^Progress:.* 10 \/ 300 XP/);
      await page.getByRole("radio", { name: "Color, 100%" }).click();
    },
  },
  {
    name: "progress-badges",
    path: "/progress",
    profile: "threeWeeks",
    prepare: (page) => scrollToHeading(page, "Badges"),
  },
  {
    name: "progress-badge-sheet",
    path: "/progress",
    profile: "threeWeeks",
    prepare: async (page) => {
      await pressButton(page, /^30-day streak/);
      await page.getByText("21 of 30 so far").waitFor();
    },
  },
  {
    name: "progress-self-check",
    path: "/progress",
    prepare: async (page) => {
      await page.getByRole("checkbox").first().click();
      await scrollToHeading(page, "Ready for first clients?");
    },
  },
  {
    name: "progress-read-error",
    path: "/",
    prepare: async (page) => {
      await page.getByRole("button", { name: /^Progress:/ }).waitFor();
      await setSwitch(page, "failReads", true);
      await pressButton(page, /^Progress:/);
      await page.getByRole("button", { name: "Retry" }).waitFor();
    },
  },
];
