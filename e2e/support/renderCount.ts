import type { Page } from "@playwright/test";

/** Counts React commits through the DevTools hook. Call it before the page loads. */
export function installRenderCounter(page: Page) {
  return page.addInitScript(() => {
    window.renderCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: () => window.renderCount++,
    };
  });
}

/** Returns the number of React commits between the last touch-down and release of `performGesture`. */
export async function countRendersDuringGesture(
  page: Page,
  performGesture: () => Promise<unknown>,
) {
  await page.evaluate(() => {
    if (window.renderCount === 0) throw new Error("installRenderCounter has counted no commit.");
    window.rendersDuringGesture = undefined;
    let countAtTouchDown = 0;
    addEventListener(
      "pointerdown",
      () => {
        countAtTouchDown = window.renderCount;
      },
      true,
    );
    addEventListener(
      "pointerup",
      () => {
        window.rendersDuringGesture = window.renderCount - countAtTouchDown;
      },
      true,
    );
  });
  await performGesture();
  return page.evaluate(() => window.rendersDuringGesture);
}
