import type { Page } from "@playwright/test";
import { pressButton, setSwitch } from "../support/preview.ts";
import type { ScreenState } from "../support/screenStates.ts";

export async function tickCheckbox(page: Page, name: string | RegExp) {
  await page.getByRole("checkbox", { name, exact: true }).click();
}

export async function selectFilter(page: Page, title: string, option: string) {
  await pressButton(page, new RegExp(`^${title}`));
  await tickCheckbox(page, option);
  await pressButton(page, /^(Show|Done)/);
  await page.getByRole("checkbox", { name: option, exact: true }).waitFor({ state: "hidden" });
}

export async function toggleKit(page: Page) {
  await page.getByRole("switch", { name: "My kit" }).click();
}

/** Starts on the Designs tab with an empty kit, and returns there. */
export async function fillKit(page: Page, colorNames: string[]) {
  await toggleKit(page);
  await pressButton(page, "Fill my kit");
  await pressButton(page, "I have all the basics");
  for (const name of colorNames) await tickCheckbox(page, name);
  await pressButton(page, "Done");
  await page.getByText("Edit my kit").waitFor();
}

async function tickSteps(page: Page, stepCount: number) {
  for (let step = 1; step <= stepCount; step++) await tickCheckbox(page, new RegExp(`^${step}\\.`));
}

export const designsStates: ScreenState[] = [
  { name: "designs", path: "/designs" },
  {
    name: "designs-filter-sheet",
    path: "/designs",
    prepare: async (page) => {
      await pressButton(page, "Technique");
      await tickCheckbox(page, "Stamping");
    },
  },
  {
    name: "designs-no-match",
    path: "/designs",
    prepare: async (page) => {
      await selectFilter(page, "Difficulty", "Easy");
      await selectFilter(page, "Technique", "Magnet");
      await page.getByText("No design matches").waitFor();
    },
  },
  {
    name: "designs-empty-kit",
    path: "/designs",
    prepare: async (page) => {
      await toggleKit(page);
      await page.getByText("What’s in your kit?").waitFor();
    },
  },
  { name: "designs-basics-only", path: "/designs", prepare: (page) => fillKit(page, []) },
  {
    name: "designs-my-kit",
    path: "/designs",
    prepare: (page) => fillKit(page, ["Sheer pink", "White", "Cherry red", "Sky blue"]),
  },
  { name: "kit-empty", path: "/kit" },
  {
    name: "kit-ticked",
    path: "/kit",
    prepare: async (page) => {
      await pressButton(page, "I have all the basics");
      for (const name of ["Sheer pink", "White", "Cherry red"]) await tickCheckbox(page, name);
    },
  },
  {
    name: "kit-save-error",
    path: "/kit",
    prepare: async (page) => {
      await page.getByText("LED lamp").waitFor();
      await setSwitch(page, "failWrites", true);
      await tickCheckbox(page, "LED lamp");
      await page.getByText(/We couldn’t save that/).waitFor();
    },
  },
  { name: "design", path: "/design/lilac-dusk" },
  {
    name: "design-materials",
    path: "/design/porcelain-camellia",
    prepare: async (page) => {
      for (const name of ["Wine", "Liner brush"]) await tickCheckbox(page, name);
    },
  },
  { name: "design-steps", path: "/design/lilac-dusk", prepare: (page) => tickSteps(page, 3) },
  {
    name: "design-finished",
    path: "/design/daisy-day",
    prepare: async (page) => {
      await tickSteps(page, 5);
      await page.getByText("All steps done").scrollIntoViewIfNeeded();
    },
  },
];
