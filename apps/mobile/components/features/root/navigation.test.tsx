import { articles, brushDrills, colorRounds, designs } from "@halfmoon/content";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { createBackupBytes } from "@/test/backup";
import { createEntry, readDraft } from "@/test/diary";
import { createOnboardedServices, flushUpdates, pressControl, renderApp } from "@/test/renderApp";
import { createTestServices } from "@/test/testServices";
import { createSeededServices, readAllRows } from "@/test/userData";

const [COLOR_ROUND] = colorRounds;

const PATHS = [
  "/train",
  "/designs",
  "/tips",
  "/session",
  "/trainer/color",
  `/task/${COLOR_ROUND.id}`,
  "/brush",
  `/brush/${brushDrills[0].id}`,
  `/design/${designs[0].id}`,
  "/kit",
  "/category/prep",
  `/article/${articles[0].id}`,
  "/diary",
  "/diary/edit",
  "/progress",
  "/settings",
  "/about",
  "/redo-onboarding",
  "/save-backup",
  "/restore-backup",
];

const UNKNOWN_PATHS = [
  "/unknown",
  "/trainer/unknown",
  "/task/unknown",
  "/brush/unknown",
  `/brush/${brushDrills[0].id}?stage=unknown`,
  "/design/unknown",
  "/category/unknown",
  "/article/unknown",
  "/diary/unknown",
  "/diary/edit?entryId=unknown",
];

let services = null;
let onHardwareBack = null;

function interceptHardwareBack(onBack) {
  onHardwareBack = onBack;
  return () => {
    onHardwareBack = null;
  };
}

beforeEach(async () => {
  services = { ...(await createOnboardedServices()), interceptHardwareBack };
});

function createNewLearnerServices() {
  return { ...createTestServices(), interceptHardwareBack };
}

async function openPath(path) {
  await act(async () => router.navigate(path));
  await flushUpdates();
}

/** Like Android's Back button, this goes to the router unless a screen intercepts it. */
async function pressSystemBack() {
  await act(async () => (onHardwareBack ?? router.back)());
  await flushUpdates();
}

async function doubleTapButton(name) {
  const button = screen.getByRole("button", { name });
  await fireEvent.press(button);
  await fireEvent.press(button);
  await flushUpdates();
}

function expectHome() {
  expect(screen).toHavePathname("/");
  expect(screen.getByText("Today’s session")).toBeOnTheScreen();
}

describe("Back", () => {
  test.each(PATHS)("returns from %s to Home and changes no row", async (path) => {
    await renderApp(services);
    const expectedRows = readAllRows(services);
    await openPath(path);
    expect(screen).toHavePathname(path);

    await pressSystemBack();
    expectHome();
    expect(readAllRows(services)).toEqual(expectedRows);
  });

  test("returns to Home from an entry that a link opened", async () => {
    const entry = await createEntry(services);
    await renderApp(services, `/diary/${entry.id}`);
    await pressSystemBack();
    expectHome();
  });

  test("keeps the editor's photo and note in the draft", async () => {
    await renderApp(services, "/diary/edit");
    await pressControl("Before photo from camera");
    await fireEvent.changeText(screen.getByLabelText("Note"), "Thinner coats");
    await pressSystemBack();
    expect(await readDraft(services)).toMatchObject({
      beforeUri: expect.any(String),
      note: "Thinner coats",
    });
  });

  test("asks before it drops a note that could not be stored", async () => {
    await renderApp(services, "/diary/edit");
    services.switches.set("failWrites", true);
    await fireEvent.changeText(screen.getByLabelText("Note"), "Thinner coats");
    await flushUpdates();
    await pressSystemBack();
    expect(screen.getByText("Leave without your changes?")).toBeOnTheScreen();
  });

  test("keeps an answer that was given just before", async () => {
    await renderApp(services, `/task/${COLOR_ROUND.id}`);
    await fireEvent.press(screen.getByText(COLOR_ROUND.options[0].label));
    await pressSystemBack();
    expect(readAllRows(services).attempts).toMatchObject([{ task_id: COLOR_ROUND.id }]);
  });

  test("returns from the second onboarding step to the first", async () => {
    await renderApp(createNewLearnerServices());
    await pressControl("Continue");
    await pressSystemBack();
    expect(screen.getByText("Where are you starting?")).toBeOnTheScreen();
  });

  test("does not reopen a finished onboarding", async () => {
    await renderApp(createNewLearnerServices());
    await pressControl("Continue");
    await pressControl(/^Shapes/, "checkbox");
    await pressControl("Build my starter set");
    expect(router.canGoBack()).toBe(false);
  });

  test("does not leave onboarding after erasing all data", async () => {
    await renderApp(services, "/settings");
    await pressControl(/^Erase all data/);
    await pressControl("Erase everything");
    expect(router.canGoBack()).toBe(false);
  });

  test("leads to Home after a restore that began in onboarding", async () => {
    const newServices = createNewLearnerServices();
    newServices.offerFile(await createBackupBytes(await createSeededServices()));
    await renderApp(newServices);
    await pressControl(/Restore a backup/);
    await pressControl("Choose a file");
    await pressControl("Restore this backup");
    await pressSystemBack();
    expectHome();
  });
});

test.each(UNKNOWN_PATHS)("the link %s shows a way to Home", async (path) => {
  await renderApp(services, path);
  await pressControl("Go to Home");
  expectHome();
});

test("an unknown link before onboarding leads to onboarding", async () => {
  await renderApp(createNewLearnerServices(), "/unknown");
  await pressControl("Go to Home");
  expect(screen.getByText("Where are you starting?")).toBeOnTheScreen();
});

test.each(["/train", "/restore-backup"])(
  "a tap on the reminder leads from %s to Home",
  async (path) => {
    const subscribeToTaps = jest.spyOn(services.reminderScheduler, "subscribeToTaps");
    await renderApp(services);
    await openPath(path);
    await act(async () => subscribeToTaps.mock.lastCall[0]());
    await flushUpdates();
    expectHome();
  },
);

test("Go to Home leads to Home from a screen above another tab", async () => {
  await renderApp(services, "/tips");
  await openPath("/article/unknown");
  await pressControl("Go to Home");
  expectHome();
});

test("an entry opens above another entry instead of replacing it", async () => {
  const firstEntry = await createEntry(services);
  const secondEntry = await createEntry(services);
  await renderApp(services, `/diary/${firstEntry.id}`);
  await openPath(`/diary/${secondEntry.id}`);
  await pressSystemBack();
  expect(screen).toHavePathname(`/diary/${firstEntry.id}`);
});

test("Back retraces an article, a task and the same article again", async () => {
  const articlePath = `/article/${COLOR_ROUND.articleId}`;
  await renderApp(services, articlePath);
  await openPath(`/task/${COLOR_ROUND.id}`);
  await openPath(articlePath);
  await pressSystemBack();
  expect(screen).toHavePathname(`/task/${COLOR_ROUND.id}`);
  await pressSystemBack();
  expect(screen).toHavePathname(articlePath);
});

test("an article opens above another article instead of replacing it", async () => {
  await renderApp(services, `/article/${articles[0].id}`);
  await openPath(`/article/${articles[1].id}`);
  await pressSystemBack();
  expect(screen).toHavePathname(`/article/${articles[0].id}`);
});

test.each([
  ["/", "Start"],
  ["/diary", "New entry"],
  ["/diary", /before, after$/],
  ["/settings", /^Restore a backup/],
])("a double tap in %s on %s opens one screen", async (path, name) => {
  await createEntry(services);
  await renderApp(services, path);
  await doubleTapButton(name);
  await pressSystemBack();
  expect(screen).toHavePathname(path);
});
