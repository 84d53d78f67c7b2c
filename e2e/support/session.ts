import { getTasksOfType } from "@halfmoon/content";
import type { Page } from "@playwright/test";
import { pressButton } from "./preview.ts";
import { answerTask, leaveResult } from "./tasks.ts";

/** The first session of a novice whose only goal is Shapes. */
const FIRST_SESSION_TASKS = ["shape", "prep", "mistake"].map((type) => getTasksOfType(type)[0]);

export async function completeOnboarding(page: Page) {
  await pressButton(page, "Continue");
  await page.getByRole("checkbox", { name: /^Shapes/ }).click();
  await pressButton(page, "Build my starter set");
}

export async function playFirstSession(page: Page, taskCount = FIRST_SESSION_TASKS.length) {
  await pressButton(page, "Start");
  for (const typedTask of FIRST_SESSION_TASKS.slice(0, taskCount)) {
    await answerTask(page, typedTask);
    await leaveResult(page);
  }
}
