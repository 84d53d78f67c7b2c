import type { Page } from "@playwright/test";
import { waitForAnimations } from "./screenStates.ts";

/** Makes `useWindowDimensions` report `fontScale`, through dev/standIns/fontScale.ts. */
async function setFontScale(page: Page, fontScale: number) {
  await page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent("fontscalechange", { detail })),
    fontScale,
  );
  const size = page.viewportSize();
  for (const height of [size.height + 1, size.height]) {
    await page.setViewportSize({ ...size, height });
    await waitForAnimations(page);
  }
}

/**
 * Scales all text to 200% as a phone does. A browser ignores the system font scale, so this reads
 * `allowFontScaling` and `maxFontSizeMultiplier` from each text element's React props.
 */
export async function enlargeText(page: Page) {
  await setFontScale(page, 2);
  await page.evaluate(() => {
    function getMultiplier(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return 2;
    }

    const textElements = [
      ...document.querySelectorAll("[dir=auto], [dir=auto] span, input, textarea"),
    ];
    const scaledStyles = textElements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = (length) => `${Number.parseFloat(length) * getMultiplier(element)}px`;
      return {
        fontSize: scale(fontSize),
        lineHeight: lineHeight === "normal" ? "" : scale(lineHeight),
      };
    });
    for (const [index, element] of textElements.entries())
      Object.assign(element.style, scaledStyles[index]);
  });
}

/** Returns each visible text that an ancestor cuts off and that no scrolling can reveal. */
export function findClippedText(page: Page) {
  return page.evaluate(() => {
    const TOLERANCE = 4;

    function isClipped(element, overflow, start, end) {
      const box = element.getBoundingClientRect();
      for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
        const mode = getComputedStyle(ancestor)[overflow];
        if (mode === "auto" || mode === "scroll") return false;
        const bounds = ancestor.getBoundingClientRect();
        const isOutside =
          box[start] < bounds[start] - TOLERANCE || box[end] > bounds[end] + TOLERANCE;
        if (mode === "hidden" && isOutside) return true;
      }
      return false;
    }

    return [...document.querySelectorAll("[dir=auto]")]
      .filter((element) => element.checkVisibility() && /\w/.test(element.textContent))
      .filter(
        (element) =>
          isClipped(element, "overflowX", "left", "right") ||
          isClipped(element, "overflowY", "top", "bottom"),
      )
      .map((element) => element.textContent);
  });
}
