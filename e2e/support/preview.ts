import type { Locator, Page } from "@playwright/test";

/** Opens `path` on a demo profile: new, firstDay, threeWeeks or tenYears. */
export async function openApp(
  page: Page,
  path = "/",
  { profile = "firstDay", theme = "light" } = {},
) {
  const separator = path.includes("?") ? "&" : "?";
  await page.goto(`${path}${separator}profile=${profile}&theme=${theme}`);
  await page.locator("[role=button]:visible").first().waitFor({ timeout: 90_000 });
}

export async function setSwitch(page: Page, name: string, isOn: boolean) {
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [`switch.${name}`, String(isOn)],
  );
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole("button", { name, exact: true }).click();
}

/** Drags the center of `locator` by `offset` with real pointer events. */
export async function dragBy(locator: Locator, offset: { x: number; y: number }) {
  const { mouse } = locator.page();
  const box = await locator.boundingBox();
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await mouse.move(start.x, start.y);
  await mouse.down();
  await mouse.move(start.x + offset.x, start.y + offset.y, { steps: 10 });
  await mouse.up();
}
