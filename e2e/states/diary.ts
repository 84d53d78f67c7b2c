import type { Page } from "@playwright/test";
import { addPhoto, ENTRY_CARD_NAME, openFirstEntry } from "../support/diary";
import { pressButton, setSwitch } from "../support/preview";
import type { ScreenState } from "../support/screenStates";

const LONG_NOTE = "Two thin coats, then a slow pass along the side walls with a clean brush. ";

function createPickFailureState(name: string, switchName: string, message: RegExp): ScreenState {
  return {
    name,
    path: "/diary/edit",
    async prepare(page) {
      await setSwitch(page, switchName, true);
      await pressButton(page, "Before photo from camera");
      await page.getByText(message).waitFor();
    },
  };
}

function createEntryState(name: string, prepare: ScreenState["prepare"]): ScreenState {
  return {
    name,
    path: "/diary",
    profile: "threeWeeks",
    async prepare(page) {
      await openFirstEntry(page);
      await prepare?.(page);
    },
  };
}

async function deletePreviewFiles(page: Page) {
  // The deletion completes once the reload has closed the page's connection.
  await page.evaluate(() => void indexedDB.deleteDatabase("halfmoon-files"));
  await page.reload();
}

export const diaryStates: ScreenState[] = [
  {
    name: "diary-empty",
    path: "/diary",
    prepare: (page) => page.getByText("Start your portfolio").waitFor(),
  },
  {
    name: "diary-list",
    path: "/diary",
    profile: "threeWeeks",
    prepare: (page) =>
      page.getByRole("button", { name: ENTRY_CARD_NAME }).locator("img").nth(5).waitFor(),
  },
  {
    name: "diary-draft",
    path: "/diary",
    profile: "threeWeeks",
    async prepare(page) {
      await pressButton(page, "New entry");
      await addPhoto(page, "Before");
      await pressButton(page, "Back");
      await page.getByText("Your draft").waitFor();
    },
  },
  {
    name: "diary-photos-missing",
    path: "/diary",
    profile: "threeWeeks",
    async prepare(page) {
      await deletePreviewFiles(page);
      await page.getByText("Photo missing").first().waitFor();
    },
  },
  {
    name: "diary-editor-empty",
    path: "/diary/edit",
    prepare: (page) => page.getByText("Link a design").waitFor(),
  },
  {
    name: "diary-editor-blocked",
    path: "/diary/edit",
    async prepare(page) {
      await addPhoto(page, "Before");
      await pressButton(page, "Save");
      await page.getByText("Add an after photo").waitFor();
    },
  },
  createPickFailureState("diary-editor-refused", "denyCamera", /needs permission/),
  createPickFailureState("diary-editor-disk-full", "diskFull", /out of space/),
  createPickFailureState("diary-editor-unreadable", "unreadableImage", /couldn’t read/),
  {
    name: "diary-editor-long-note",
    path: "/diary/edit",
    async prepare(page) {
      await page.getByRole("textbox", { name: "Note" }).fill(LONG_NOTE.repeat(7));
      await page.getByText(/Shorten your note/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "diary-editor-designs",
    path: "/diary/edit?designId=champagne-fade",
    async prepare(page) {
      await pressButton(page, /Change design$/);
      await page.getByRole("radio").nth(8).waitFor();
    },
  },
  {
    name: "diary-editor-other-draft",
    path: "/diary/edit?designId=champagne-fade",
    async prepare(page) {
      await addPhoto(page, "Before");
      await page.goto("/diary/edit?designId=lilac-dusk");
      await page.getByText("You have an unfinished entry").waitFor();
    },
  },
  createEntryState("diary-entry", (page) =>
    page.getByRole("slider").locator("img").nth(1).waitFor(),
  ),
  createEntryState("diary-entry-share-failed", async (page) => {
    await setSwitch(page, "failSharing", true);
    await pressButton(page, "Share");
    await page.getByText(/We couldn’t share/).waitFor();
  }),
  createEntryState("diary-entry-unsaved-changes", async (page) => {
    await pressButton(page, "Edit");
    await page.getByRole("textbox", { name: "Note" }).fill(LONG_NOTE);
    await pressButton(page, "Back");
    await page.getByText("Continue editing").waitFor();
  }),
  createEntryState("diary-entry-delete", async (page) => {
    await pressButton(page, "Edit");
    await pressButton(page, "Delete entry");
    await page.getByText("Delete this entry?").waitFor();
  }),
];
