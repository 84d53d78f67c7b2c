import type { ShapeTask, TypedTask } from "@halfmoon/content";
import { expect, type Page } from "@playwright/test";
import { tapFlaw } from "./mistakeTask.ts";
import { dragBy, pressButton } from "./preview.ts";

const HANDLES = {
  sideL: { name: "Left side", direction: { x: -1, y: 0 } },
  sideR: { name: "Right side", direction: { x: 1, y: 0 } },
  length: { name: "Length", direction: { x: 0, y: -1 } },
  apexY: { name: "Apex", direction: { x: 0, y: -1 } },
  corner: { name: "Corners", direction: { x: -1, y: 0 } },
};
const APPROXIMATE_HANDLE_TRAVEL = 105;

/** Passes the picture that precedes a shape's first task, if it is shown. */
export async function openShapeEditor(page: Page) {
  const nextButton = page.getByRole("button", { name: /^(Try it|Check)$/ });
  if ((await nextButton.getAttribute("aria-label")) === "Try it") await nextButton.click();
  await page.getByRole("slider").first().hover();
}

/** Drags each handle toward its target and corrects by what it then reports, as a learner would. */
async function dragHandlesToTarget(page: Page, task: ShapeTask) {
  for (const parameter of task.params) {
    const { name, direction } = HANDLES[parameter];
    const handle = page.getByRole("slider", { name });
    await expect(async () => {
      const value = Number(await handle.getAttribute("aria-valuenow")) / 100;
      const error = task.target[parameter] - value;
      const distance = error * APPROXIMATE_HANDLE_TRAVEL;
      if (Math.abs(error) > 0.025)
        await dragBy(handle, { x: direction.x * distance, y: direction.y * distance });
      expect(Math.abs(error)).toBeLessThanOrEqual(0.025);
    }).toPass({ intervals: [50], timeout: 30_000 });
  }
}

export function getOptionButton(page: Page, label: string) {
  return page.locator(
    `[role=button][aria-label="${label}"]:visible, [role=button][aria-label^="${label},"]:visible, [role=button][aria-label^="${label}."]:visible`,
  );
}

export async function chooseOption(page: Page, label: string) {
  await getOptionButton(page, label).click();
  await page.getByTestId("result-panel").waitFor();
}

/** Answers the task on screen correctly, with real drags and taps, and waits for its result. */
export async function answerTask(page: Page, { type, task }: TypedTask) {
  if (type === "shape") {
    await openShapeEditor(page);
    await dragHandlesToTarget(page, task);
    await pressButton(page, "Check");
  } else if (type === "mistake") {
    await tapFlaw(page, task);
  } else {
    await getOptionButton(page, task.options.find(({ id }) => id === task.correctId).label).click();
  }
  await expect(page.getByTestId("result-panel")).toBeVisible();
}

export async function leaveResult(page: Page) {
  await page
    .getByTestId("result-panel")
    .getByRole("button", { name: /^(Next|Finish|Done)$/ })
    .click();
  await expect(page.getByTestId("result-panel")).toBeHidden();
}
