import { test } from "@playwright/test";
import { allScreenStates } from "./states/index.ts";
import { enlargeText } from "./support/largeText.ts";
import { openScreenState, PHONE_SIZES, waitForAnimations } from "./support/screenStates.ts";

for (const state of allScreenStates) {
  test(state.name, async ({ page }) => {
    async function saveScreenshot(variant: string) {
      await waitForAnimations(page);
      await page.screenshot({ path: `screenshots/${variant}/${state.name}.png` });
    }

    for (const size of PHONE_SIZES) {
      await page.setViewportSize(size);
      if (size === PHONE_SIZES[0]) await openScreenState(page, state);
      for (const colorScheme of ["dark", "light"] as const) {
        await page.emulateMedia({ colorScheme });
        await saveScreenshot(`${colorScheme}-${size.width}x${size.height}`);
      }
    }
    await page.setViewportSize(PHONE_SIZES[0]);
    await waitForAnimations(page);
    await enlargeText(page);
    await saveScreenshot("large-text-320x568");
  });
}
