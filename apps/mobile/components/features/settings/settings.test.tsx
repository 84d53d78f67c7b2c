import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "expo-router/testing-library";
import {
  createOnboardedServices,
  flushUpdates,
  pressControl,
  renderApp,
  returnToForeground,
} from "@/test/renderApp";
import { createTestServices } from "@/test/testServices";
import {
  createBackupBytes,
  createSeededServices,
  readAllPhotos,
  readAllRows,
} from "@/test/userData";
import { darkColors } from "@/theme/colors";

async function openSettings(existingServices = undefined) {
  const services = existingServices ?? (await createOnboardedServices());
  await renderApp(services, "/settings");
  return services;
}

function readProfile({ repository }) {
  return repository.read((tables) => tables.profile.get());
}

function getReminderSwitch() {
  return screen.getByRole("switch", { name: "Daily reminder" });
}

function toggleReminder() {
  return pressControl("Daily reminder", "switch");
}

describe("appearance", () => {
  test("acceptance check 12: the dark theme persists across a restart", async () => {
    const services = await openSettings();
    await pressControl("Dark theme", "radio");
    await screen.unmount();
    services.applyNativeTheme.mockClear();
    await openSettings(services);

    expect(screen.getByRole("radio", { name: "Dark theme" })).toBeChecked();
    expect(screen.getByText("Appearance")).toHaveStyle({ color: darkColors.textPrimary });
    expect(services.applyNativeTheme.mock.calls).toEqual([["dark", darkColors.background]]);
  });

  test("stores a skin tone", async () => {
    const services = await openSettings();
    await pressControl("Deep skin", "radio");
    expect((await readProfile(services)).skinTone).toBe("deep");
  });

  test("returns to a mix of skin tones", async () => {
    const services = await openSettings(await createSeededServices());
    await pressControl("Mix all");
    expect((await readProfile(services)).skinTone).toBeNull();
  });
});

describe("reminder", () => {
  test("acceptance check 11: a denied permission returns the toggle to off", async () => {
    const services = await openSettings();
    services.switches.set("denyNotifications", true);
    await toggleReminder();

    expect(getReminderSwitch()).not.toBeChecked();
    expect(screen.getByText(/Notifications are off for Halfmoon/)).toBeOnTheScreen();
    expect(services.reminderScheduler.getScheduledTime()).toBeNull();
    await pressControl("Open phone settings");
    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  test("removes the explanation once permission is granted", async () => {
    const services = await openSettings();
    services.switches.set("denyNotifications", true);
    await toggleReminder();
    services.switches.set("denyNotifications", false);
    await returnToForeground();
    expect(screen.queryByText(/Notifications are off/)).toBeNull();
  });

  test("reschedules when the time changes", async () => {
    const { reminderScheduler } = await openSettings();
    await toggleReminder();
    expect(reminderScheduler.getScheduledTime()).toEqual({ hour: 19, minute: 0 });
    await pressControl(/^Time/);
    await fireEvent(screen.getByTestId("time-picker"), "change", { hour: 7, minute: 5 });
    await pressControl("Save time");
    expect(reminderScheduler.getScheduledTime()).toEqual({ hour: 7, minute: 5 });
  });

  test("applies quick changes in order while the prompt is slow", async () => {
    const services = await openSettings();
    services.reminderScheduler.requestPermission = () =>
      new Promise((resolve) => setTimeout(resolve, 100, true));
    await fireEvent.press(getReminderSwitch());
    await act(() => jest.advanceTimersByTimeAsync(10));
    await toggleReminder();

    expect(getReminderSwitch()).not.toBeChecked();
    expect(services.reminderScheduler.getScheduledTime()).toBeNull();
  });

  test("stays off when scheduling fails", async () => {
    const services = await openSettings();
    jest.spyOn(services.reminderScheduler, "schedule").mockRejectedValue(new Error("Failed."));
    await toggleReminder();
    expect((await readProfile(services)).reminderOn).toBe(false);
    expect(screen.getByText(/We couldn’t change the reminder/)).toBeOnTheScreen();
  });

  test("turns off on foreground after permission was revoked", async () => {
    const services = await openSettings(await createSeededServices());
    services.switches.set("denyNotifications", true);
    await returnToForeground();
    expect(getReminderSwitch()).not.toBeChecked();
    expect(services.reminderScheduler.getScheduledTime()).toBeNull();
  });

  test("schedules a lost trigger again on foreground", async () => {
    const { reminderScheduler } = await openSettings(await createSeededServices());
    await reminderScheduler.cancel();
    await returnToForeground();
    expect(reminderScheduler.getScheduledTime()).toEqual({ hour: 19, minute: 0 });
  });

  test.each(["/about", "/train", "/restore-backup"])(
    "opens Home when tapped on %s",
    async (path) => {
      const services = await createOnboardedServices();
      await renderApp(services, path);
      await act(async () => services.reminderScheduler.emitTap());
      await flushUpdates();
      expect(screen.getByText("Today’s session")).toBeVisible();
    },
  );
});

test("redo onboarding changes only the level, goals and starter set", async () => {
  const services = await openSettings(await createSeededServices());
  const rowsBefore = readAllRows(services);
  await pressControl(/^Redo onboarding/);
  await pressControl(/^Confident/, "radio");
  await pressControl("Continue");
  await pressControl("Build my starter set");

  expect(readAllRows(services)).toEqual({
    ...rowsBefore,
    profile: [{ ...rowsBefore.profile[0], level: "confident" }],
    starter_items: expect.any(Array),
  });
});

describe("erase", () => {
  async function confirmErase(buttonLabel) {
    await pressControl(/^Erase all data/);
    await pressControl(buttonLabel);
  }

  test("returns to onboarding with nothing stored or scheduled", async () => {
    const services = await openSettings(await createSeededServices());
    await confirmErase("Erase everything");

    expect(screen.getByText("Where are you starting?")).toBeOnTheScreen();
    expect(Object.values(readAllRows(services)).flat()).toEqual([]);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(services.reminderScheduler.getScheduledTime()).toBeNull();
  });

  test("shows no earlier progress after the next onboarding", async () => {
    await openSettings(await createSeededServices());
    await confirmErase("Erase everything");
    await pressControl("Continue");
    await pressControl(/^Shapes/, "checkbox");
    await pressControl("Build my starter set");
    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
    expect(screen.getByText(/^0 \/ 300 XP/)).toBeOnTheScreen();
  });

  test("changes nothing when cancelled", async () => {
    const services = await openSettings(await createSeededServices());
    const expectedRows = readAllRows(services);
    await confirmErase("Cancel");
    expect(readAllRows(services)).toEqual(expectedRows);
  });

  test("reports a failure", async () => {
    const services = await openSettings();
    services.switches.set("failWrites", true);
    await confirmErase("Erase everything");
    expect(screen.getByText(/We couldn’t erase your data/)).toBeOnTheScreen();
  });
});

describe("backup", () => {
  async function saveBackup(switchName = undefined) {
    const services = await openSettings();
    await pressControl(/^Save a backup/);
    if (switchName) services.switches.set(switchName, true);
    await pressControl("Save backup file");
    return services;
  }

  test("opens the share sheet with one zip file", async () => {
    const { sharedFiles } = await saveBackup();
    expect(sharedFiles).toMatchObject([
      {
        uri: expect.stringMatching(/halfmoon-backup-2026-06-10\.zip$/),
        mimeType: "application/zip",
      },
    ]);
  });

  test.each([
    ["diskFull", /doesn’t have room/],
    ["failSharing", /your data is safe/],
  ])("explains the failure when %s", async (switchName, expectedMessage) => {
    await saveBackup(switchName);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe("restore", () => {
  async function chooseBackup(services) {
    const source = await createSeededServices({ firstPhotoIndex: 11 });
    services.offerFile(await createBackupBytes(source));
    await renderApp(services, "/restore-backup");
    await pressControl("Choose a file");
    return source;
  }

  test("says what the file holds and waits for confirmation", async () => {
    const services = await createOnboardedServices();
    await chooseBackup(services);
    expect(screen.getByText("Backup from Jun 10, 2026")).toBeOnTheScreen();
    expect(readAllRows(services).attempts).toEqual([]);
  });

  test("replaces the old photos", async () => {
    const services = await createSeededServices();
    const source = await chooseBackup(services);
    await pressControl("Replace my data");
    expect(await readAllPhotos(services)).toEqual(await readAllPhotos(source));
  });

  test("brings back progress, theme and reminder before onboarding", async () => {
    const services = createTestServices();
    await chooseBackup(services);
    await pressControl("Restore this backup");
    await pressControl("Go to Home");

    expect(screen.getByText(/^340 \/ 900 XP/)).toBeOnTheScreen();
    expect(services.applyNativeTheme).toHaveBeenLastCalledWith("dark", darkColors.background);
    expect(services.reminderScheduler.getScheduledTime()).toEqual({ hour: 19, minute: 0 });
  });

  test("reports a failed restore and offers it again", async () => {
    const services = await createOnboardedServices();
    await chooseBackup(services);
    services.switches.set("failWrites", true);
    await pressControl("Replace my data");
    expect(screen.getByText("Backup not restored")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Replace my data" })).toBeEnabled();
  });

  test("keeps the old data when cancelled midway", async () => {
    const services = await createOnboardedServices();
    await chooseBackup(services);
    jest
      .spyOn(services.files, "getAvailableBytes")
      .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 600, 2 ** 30)));
    await pressControl("Replace my data");
    await pressControl("Cancel");
    expect(readAllRows(services).attempts).toEqual([]);
    expect(await readAllPhotos(services)).toEqual({});
  });

  test("releases the picked file on leaving", async () => {
    const services = await createOnboardedServices();
    await chooseBackup(services);
    await pressControl("Back");
    expect(await services.files.list(services.files.getUri("cache"))).toEqual([]);
  });

  test("stays on the first step after a cancelled picker", async () => {
    await renderApp(await createOnboardedServices(), "/restore-backup");
    await pressControl("Choose a file");
    expect(screen.getByRole("button", { name: "Choose a file" })).toBeEnabled();
  });

  test("explains a wrong file", async () => {
    const services = await createOnboardedServices();
    services.offerFile(new Uint8Array(100));
    await renderApp(services, "/restore-backup");
    await pressControl("Choose a file");
    expect(screen.getByText(/isn’t a Halfmoon backup.*Nothing has changed/)).toBeOnTheScreen();
  });
});
