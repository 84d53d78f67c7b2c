import type { ScreenState } from "../support/screenStates.ts";

function createSearchState(name: string, query: string, expectedText: string): ScreenState {
  return {
    name,
    path: "/tips",
    prepare: async (page) => {
      await page.getByRole("textbox").fill(query);
      await page.getByText(expectedText, { exact: true }).waitFor();
    },
  };
}

export const tipsStates: ScreenState[] = [
  { name: "tips", path: "/tips" },
  createSearchState("tips-results", "lifts near cuticle", "Likely causes"),
  createSearchState("tips-health", "lifting, and the skin itches", "See a dermatologist"),
  createSearchState("tips-emergency", "acetone in my eye", "Get help now"),
  createSearchState("tips-no-match", "zzz", "No match — try other words"),
  createSearchState(
    "tips-long-query",
    "my top coat has bubbles again and ".repeat(8),
    "Likely causes",
  ),
  { name: "tips-category", path: "/category/curingAndLifting" },
  { name: "article-safety", path: "/article/gel-allergy" },
  { name: "article-comparison", path: "/article/why-gel-lifts" },
  { name: "article-shapes", path: "/article/five-shapes" },
  { name: "article-anatomy", path: "/article/cuticle-care" },
  {
    name: "article-end",
    path: "/article/prep-in-order",
    prepare: (page) => page.getByRole("button", { name: /^Gel allergy/ }).scrollIntoViewIfNeeded(),
  },
];
