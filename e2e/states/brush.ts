import type { Point } from "@halfmoon/engine";
import type { Page } from "@playwright/test";
import { drawDrillStroke, lowerRightCorner } from "../support/brushStroke";
import { pressButton, setSwitch } from "../support/preview";
import type { ScreenState } from "../support/screenStates";

async function checkDrill(page: Page, drillId: string, distortPoint?: (point: Point) => Point) {
  await drawDrillStroke(page, drillId, distortPoint);
  await pressButton(page, "Check");
  await page.getByTestId("result-panel").waitFor();
}

export const brushStates: ScreenState[] = [
  { name: "brush-list", path: "/brush" },
  {
    name: "brush-list-scores",
    path: "/brush",
    prepare: async (page) => {
      await pressButton(page, /^Center line, Trace/);
      await checkDrill(page, "center-line");
      await pressButton(page, "Next");
      await checkDrill(page, "center-line", ({ x, y }) => ({ x: x + 5, y }));
      await pressButton(page, "Close");
      await page.getByRole("button", { name: /^Center line, Dots, \d+%/ }).waitFor();
    },
  },
  { name: "brush-trace", path: "/brush/deep-smile" },
  { name: "brush-guide-dots", path: "/brush/leaf?stage=dots" },
  {
    name: "brush-freehand",
    path: "/brush/heart?stage=freehand",
    prepare: (page) => drawDrillStroke(page, "heart"),
  },
  { name: "brush-result-clean", path: "/brush/wave", prepare: (page) => checkDrill(page, "wave") },
  {
    name: "brush-result-lopsided",
    path: "/brush/shallow-smile",
    prepare: (page) => checkDrill(page, "shallow-smile", lowerRightCorner),
  },
  {
    name: "brush-save-failed",
    path: "/brush/even-dots",
    prepare: async (page) => {
      await setSwitch(page, "failWrites", true);
      await checkDrill(page, "even-dots");
      await page.getByRole("button", { name: "Save again" }).waitFor();
    },
  },
];
