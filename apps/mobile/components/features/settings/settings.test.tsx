import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "expo-router/testing-library";
import {
  createOnboardedServices,
  flushUpdates,
  pressControl,
  renderApp,
  returnToForeground,
} from "@/test/renderApp";
import { createSeededServices, readAllRows } from "@/test/userData";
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
  await pressControl(/^Change level and goals/);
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
