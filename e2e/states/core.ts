import { findTask } from "@halfmoon/content";
import type { Page } from "@playwright/test";
import { pressButton, setSwitch } from "../support/preview.ts";
import type { ScreenState } from "../support/screenStates.ts";
import { completeOnboarding, playFirstSession } from "../support/session.ts";
import { answerTask, openShapeEditor } from "../support/tasks.ts";

const SHAPE_TASK_ID = "shape-ballerina-4";
const SHAPE_TASK_PATH = `/task/${SHAPE_TASK_ID}`;

async function finishFirstSession(page: Page) {
  await playFirstSession(page);
  await page.getByText("What you practiced").waitFor();
}

async function checkStartingShape(page: Page) {
  await openShapeEditor(page);
  await pressButton(page, "Check");
}

export const coreStates: ScreenState[] = [
  { name: "onboarding-level", path: "/", profile: "new" },
  {
    name: "onboarding-goals",
    path: "/",
    profile: "new",
    prepare: async (page) => {
      await pressButton(page, "Continue");
      await page.getByRole("checkbox", { name: /^Color/ }).click();
    },
  },
  {
    name: "onboarding-save-error",
    path: "/",
    profile: "new",
    prepare: async (page) => {
      await setSwitch(page, "failWrites", true);
      await completeOnboarding(page);
      await page.getByText(/couldn’t save/).waitFor();
    },
  },
  {
    name: "home-first-day",
    path: "/",
    prepare: (page) => page.getByText("Today’s session").waitFor(),
  },
  {
    name: "home-three-weeks",
    path: "/",
    profile: "threeWeeks",
    prepare: (page) => page.getByText("Today’s session").waitFor(),
  },
  {
    name: "home-tips",
    path: "/",
    prepare: (page) =>
      page
        .getByRole("button", { name: /Safety/ })
        .last()
        .scrollIntoViewIfNeeded(),
  },
  {
    name: "home-partly-done",
    path: "/",
    prepare: async (page) => {
      await playFirstSession(page, 1);
      await pressButton(page, "Close");
    },
  },
  {
    name: "home-done",
    path: "/",
    prepare: async (page) => {
      await finishFirstSession(page);
      await pressButton(page, "Done");
    },
  },
  {
    name: "loading",
    path: "/",
    prepare: async (page) => {
      await page.getByText("Today’s session").waitFor();
      await setSwitch(page, "slowReads", true);
      await page.reload();
      await page.getByLabel("Loading").waitFor();
    },
  },
  {
    name: "read-error",
    path: "/",
    prepare: async (page) => {
      await setSwitch(page, "failReads", true);
      await page.reload();
      await page.getByRole("button", { name: "Retry" }).waitFor();
    },
  },
  { name: "not-found", path: "/no-such-screen" },
  { name: "session-summary", path: "/", prepare: finishFirstSession },
  { name: "shape-introduction", path: SHAPE_TASK_PATH },
  { name: "shape-editor", path: SHAPE_TASK_PATH, prepare: openShapeEditor },
  { name: "shape-result-faults", path: SHAPE_TASK_PATH, prepare: checkStartingShape },
  {
    name: "shape-result-passed",
    path: "/task/shape-almond-1",
    prepare: (page) => answerTask(page, findTask("shape-almond-1")),
  },
  {
    name: "shape-save-error",
    path: SHAPE_TASK_PATH,
    prepare: async (page) => {
      await openShapeEditor(page);
      await setSwitch(page, "failWrites", true);
      await pressButton(page, "Check");
      await page.getByRole("button", { name: "Save again" }).waitFor();
    },
  },
  { name: "train", path: "/train", profile: "threeWeeks" },
  ...["shape", "mistake", "color", "prep"].map((type) => ({
    name: `trainer-${type}`,
    path: `/trainer/${type}`,
    profile: "threeWeeks",
  })),
];
