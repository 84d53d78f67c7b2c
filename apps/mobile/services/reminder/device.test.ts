import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createDeviceReminderServices } from "./device";

const mockRequests = new Map();

jest.mock("./DeviceTimePicker", () => ({}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: "daily" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  dismissNotificationAsync: jest.fn(async () => {}),
  // Like the library, this adds a request unless its identifier is already in use.
  scheduleNotificationAsync: async ({ identifier = Symbol(), trigger }) =>
    mockRequests.set(identifier, trigger),
  cancelScheduledNotificationAsync: async (identifier) => mockRequests.delete(identifier),
}));

const { reminderScheduler } = createDeviceReminderServices();

test("keeps exactly one daily trigger however often the time changes", async () => {
  for (const hour of [6, 7, 8, 9, 10]) await reminderScheduler.schedule({ hour, minute: 15 });
  expect([...mockRequests.values()]).toEqual([
    { type: "daily", hour: 10, minute: 15, channelId: "daily-reminder" },
  ]);
});

test("cancels the trigger", async () => {
  await reminderScheduler.schedule({ hour: 8, minute: 0 });
  await reminderScheduler.cancel();
  expect(mockRequests.size).toBe(0);
});

test("creates the channel before the prompt, on Android only", async () => {
  const calls = [];
  Notifications.setNotificationChannelAsync.mockImplementation(async () => calls.push("channel"));
  Notifications.requestPermissionsAsync.mockImplementation(async () => calls.push("prompt"));
  await reminderScheduler.requestPermission();
  expect(calls).toEqual(Platform.OS === "android" ? ["channel", "prompt"] : ["prompt"]);
});

test("shows no banner while the app is open", async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: false });
});
