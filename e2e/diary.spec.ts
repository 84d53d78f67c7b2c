import { expect, type Page, test } from "@playwright/test";
import { addPhoto, ENTRY_CARD_NAME, openFirstEntry } from "./support/diary";
import { dragBy, openApp, pressButton } from "./support/preview";

function getNaturalSize(image: HTMLImageElement) {
  return [image.naturalWidth, image.naturalHeight];
}

function getNoteField(page: Page) {
  return page.getByRole("textbox", { name: "Note" });
}

test("saves, edits, shares and deletes an entry across reloads", async ({ page }) => {
  const entryCard = page.getByRole("button", { name: ENTRY_CARD_NAME });

  await test.step("a draft survives a reload", async () => {
    await openApp(page, "/diary");
    await pressButton(page, "New entry");
    await getNoteField(page).fill("First try");
    await addPhoto(page, "Before");
    await page.reload();
    await expect(getNoteField(page)).toHaveValue("First try");
  });

  await test.step("save", async () => {
    await pressButton(page, "Save");
    await expect(page.getByText("Add an after photo")).toBeVisible();
    await addPhoto(page, "After");
    await pressButton(page, "Save");
    await expect(entryCard).toContainText("First try");
    await expect(page).toHaveURL("/diary");
    await page.reload();
    await expect(entryCard.locator("img")).toHaveCount(2);
  });

  await test.step("edit", async () => {
    await openFirstEntry(page);
    await pressButton(page, "Edit");
    await getNoteField(page).fill("Second try");
    await pressButton(page, "Save");
    await expect(page.getByRole("slider")).toBeVisible();
    await expect(page).not.toHaveURL(/\/edit/);
    await page.reload();
    await expect(page.getByText("Second try")).toBeVisible();
    const photo = page.getByRole("slider").locator("img").first();
    await expect.poll(() => photo.evaluate(getNaturalSize)).toEqual([1200, 1600]);
  });

  await test.step("share", async () => {
    await pressButton(page, "Share");
    const image = page.getByRole("dialog", { name: "Share sheet" }).getByRole("img");
    await expect.poll(() => image.evaluate(getNaturalSize)).toEqual([1200, 1000]);
    await pressButton(page, "Close share sheet");
  });

  await test.step("delete", async () => {
    await pressButton(page, "Edit");
    await pressButton(page, "Delete entry");
    await pressButton(page, "Delete");
    await expect(page).not.toHaveURL(/edit/);
    await page.goto("/diary");
    await expect(page.getByText("Start your portfolio")).toBeVisible();
  });
});

test("the divider follows a drag", async ({ page }) => {
  await openApp(page, "/diary", { profile: "threeWeeks" });
  await openFirstEntry(page);
  const clip = page.getByTestId("comparison-clip");
  const startX = (await clip.boundingBox()).x;
  await dragBy(page.getByRole("slider"), { x: 100, y: 0 });
  await expect.poll(async () => (await clip.boundingBox()).x - startX).toBeCloseTo(100, -1);
});

test("a diary of 2,000 entries mounts a few cards and loads more on scrolling", async ({
  page,
}) => {
  await openApp(page, "/diary", { profile: "tenYears" });
  await expect(page.getByText("2,000 entries")).toBeVisible();
  const list = page.getByTestId("diary-list");
  const firstPageHeight = 24 * 300;

  await expect
    .poll(
      () =>
        list.evaluate((element) => {
          element.scrollTop = element.scrollHeight;
          return element.scrollTop;
        }),
      { intervals: [100] },
    )
    .toBeGreaterThan(firstPageHeight);
  expect(await page.getByRole("button", { name: ENTRY_CARD_NAME }).count()).toBeLessThan(24);
});
