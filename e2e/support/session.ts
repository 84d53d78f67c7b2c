import { allTasks } from "@halfmoon/content";
import type { Page } from "@playwright/test";
import { pressButton } from "./preview.ts";
import { answerTask, leaveResult, openShapeEditor } from "./tasks.ts";

const FIRST_SESSION_TASK_COUNT = 3;

export async function completeOnboarding(page: Page) {
  await pressButton(page, "Continue");
  await page.getByRole("checkbox", { name: /^Shapes/ }).click();
  await pressButton(page, "Build my starter set");
}

async function findTaskOnScreen(page: Page) {
  await page.getByRole("button", { name: "Close", exact: true }).waitFor();
  if (await page.getByRole("button", { name: "Try it" }).isVisible()) await openShapeEditor(page);
  const heading = await page.getByRole("heading").textContent();
  const screenText = await page.locator("body").innerText();
  // Mistake tasks share one heading, so their prompt identifies them.
  return allTasks.find(({ type, task }) =>
    type === "mistake" ? screenText.includes(task.prompt) : task.title === heading,
  );
}

/** Starts the session from Home and answers its first `taskCount` tasks, whichever they are. */
export async function playFirstSession(page: Page, taskCount = FIRST_SESSION_TASK_COUNT) {
  await pressButton(page, "Start");
  for (let index = 0; index < taskCount; index++) {
    await answerTask(page, await findTaskOnScreen(page));
    await leaveResult(page);
  }
}
