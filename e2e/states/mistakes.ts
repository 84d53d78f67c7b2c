import type { Page } from "@playwright/test";
import { tapDrawingPoint } from "../support/mistakeTask";
import { pressButton, setSwitch } from "../support/preview";
import type { ScreenState } from "../support/screenStates";

const FLOODING_PATH = "/task/mistake-flooding";
const FLOODED_POINT = { x: 26, y: -30 };
const CLEAN_POINT = { x: -10, y: -130 };

async function answerAt(page: Page, point: { x: number; y: number }) {
  await tapDrawingPoint(page, point);
  await page.getByTestId("result-panel").waitFor();
}

export const mistakesStates: ScreenState[] = [
  { name: "mistake-task", path: FLOODING_PATH },
  { name: "mistake-found", path: FLOODING_PATH, prepare: (page) => answerAt(page, FLOODED_POINT) },
  { name: "mistake-missed", path: FLOODING_PATH, prepare: (page) => answerAt(page, CLEAN_POINT) },
  {
    name: "mistake-done-right",
    path: FLOODING_PATH,
    prepare: async (page) => {
      await answerAt(page, CLEAN_POINT);
      await page.getByRole("switch", { name: "Done right" }).click();
    },
  },
  {
    name: "mistake-descriptions",
    path: "/task/mistake-side-crack",
    prepare: (page) => pressButton(page, "Choose from descriptions"),
  },
  {
    name: "mistake-side-view",
    path: "/task/mistake-misplaced-apex",
    prepare: (page) => answerAt(page, { x: 60, y: 10 }),
  },
  {
    name: "mistake-save-failed",
    path: FLOODING_PATH,
    prepare: async (page) => {
      await setSwitch(page, "failWrites", true);
      await answerAt(page, FLOODED_POINT);
      await page.getByRole("button", { name: "Save again" }).waitFor();
    },
  },
];
