import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page, test } from "@playwright/test";
import { allScreenStates } from "./states/index.ts";
import { enlargeText, findClippedText } from "./support/largeText.ts";
import { openApp, pressButton } from "./support/preview.ts";
import { openScreenState, PHONE_SIZES, waitForAnimations } from "./support/screenStates.ts";
import { openShapeEditor } from "./support/tasks.ts";

const CONTROL_ROLES = ["button", "link", "tab", "radio", "checkbox", "switch", "slider"];
const CONTROL_SELECTOR = [
  ...CONTROL_ROLES.map((role) => `[role=${role}]`),
  "input",
  "textarea",
].join();

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

function findSmallOrUnlabelledControls(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll((controls) =>
    controls
      .filter((control) => {
        const { width, height } = control.getBoundingClientRect();
        const isUsable = Math.min(width, height) >= 43.5 && control.getAttribute("aria-label");
        return control.checkVisibility() && !isUsable;
      })
      .map((control) => control.getAttribute("aria-label") ?? control.outerHTML.slice(0, 200)),
  );
}

test.use({ viewport: PHONE_SIZES[0], deviceScaleFactor: 1 });

for (const state of allScreenStates) {
  test(`${state.name} is accessible on the smallest phone`, async ({ page }) => {
    await openScreenState(page, state);
    expect.soft(await findSmallOrUnlabelledControls(page), "controls").toEqual([]);
    expect.soft(await findSeriousViolations(page), "axe, light").toEqual([]);

    await page.emulateMedia({ colorScheme: "dark" });
    await waitForAnimations(page);
    expect.soft(await findSeriousViolations(page), "axe, dark").toEqual([]);

    await enlargeText(page);
    await waitForAnimations(page);
    expect.soft(await findClippedText(page), "text at 200%").toEqual([]);
  });
}

test("with reduced motion a result appears without an animation", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openApp(page, "/task/shape-oval-1");
  await openShapeEditor(page);
  await pressButton(page, "Check");
  await expect(page.getByTestId("result-panel")).toHaveCSS("animation-name", "none");
});
