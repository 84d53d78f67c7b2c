import { getTasksOfType } from "@halfmoon/content";
import { expect, test } from "@playwright/test";
import { openApp, pressButton } from "./support/preview.ts";
import { answerTask, leaveResult } from "./support/tasks.ts";

const TRAINERS = [
  { type: "shape", name: "Shapes", taskCount: 20 },
  { type: "mistake", name: "Find the mistake", taskCount: 15 },
  { type: "color", name: "Color", taskCount: 40 },
  { type: "prep", name: "Prep and safety", taskCount: 20 },
];

for (const { type, name, taskCount } of TRAINERS) {
  test(`${name}: all ${taskCount} tasks play to a passing result`, async ({ page }) => {
    test.slow();
    const tasks = getTasksOfType(type);
    await openApp(page, "/train");
    await pressButton(page, new RegExp(`^${name}, .* 0 of ${taskCount} complete$`));
    await page.getByRole("button", { name: tasks[0].task.title }).click();
    for (const typedTask of tasks) {
      await answerTask(page, typedTask);
      await leaveResult(page);
    }
    await expect(page.getByText(`${taskCount} of ${taskCount} complete`)).toBeVisible();
  });
}
