import { articles } from "@halfmoon/content";
import { expect, test } from "@playwright/test";
import { openApp, pressButton } from "./support/preview.ts";

test("a typed health problem leads to a safety article with its disclaimer", async ({ page }) => {
  await openApp(page, "/tips");
  await page.getByRole("textbox").pressSequentially("Gel lifts and my fingers won’t stop itching");
  await expect(page.getByText("See a dermatologist", { exact: true })).toBeVisible();
  await page.getByRole("link", { name: "Read: Gel allergy: signs and prevention" }).click();

  await expect(
    page.getByRole("heading", { name: "Gel allergy: signs and prevention" }),
  ).toBeVisible();
  await expect(page.getByText(/not medical advice/).filter({ visible: true })).toBeInViewport();
});

test("the query is kept after reading an article", async ({ page }) => {
  await openApp(page, "/tips");
  await pressButton(page, "Lifts near cuticle");
  await page.getByRole("link", { name: "Read: Why gel lifts" }).click();
  await pressButton(page, "Back");
  await expect(page.getByRole("textbox")).toHaveValue("Lifts near cuticle");
});

test("an emergency comes into view when the results were scrolled down", async ({ page }) => {
  await openApp(page, "/tips");
  await page.getByRole("textbox").fill("lifting near the cuticle");
  await page.getByRole("button", { name: /^Cuticle care/ }).scrollIntoViewIfNeeded();
  await page.getByRole("textbox").fill("lifting near the cuticle and my throat is swelling");
  await expect(page.getByText("Get help now", { exact: true })).toBeInViewport();
});

test("Read next leads through every article of a category", async ({ page }) => {
  await openApp(page, "/tips");
  await pressButton(page, "Color, 7 articles");
  for (const { title } of articles.filter(({ category }) => category === "color")) {
    await page.getByRole("button", { name: title }).click();
    await expect(page.getByRole("heading", { name: title })).toBeVisible();
  }
});
