import {
  AndroidImportance,
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from "expo-notifications";
import { Platform } from "react-native";
import type { ReminderScheduler, ReminderServices } from ".";
import { DeviceTimePicker } from "./DeviceTimePicker";

/** Scheduling again under the same identifier replaces the request, so there is never a second. */
const REQUEST_ID = "daily-reminder";
const CHANNEL_ID = "daily-reminder";

async function ensureAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: "Daily reminder",
    importance: AndroidImportance.DEFAULT,
  });
}

const reminderScheduler: ReminderScheduler = {
  hasPermission: async () => (await getPermissionsAsync()).granted,

  async requestPermission() {
    // Android 13 shows no prompt until a channel exists.
    await ensureAndroidChannel();
    const { granted } = await requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return granted;
  },

  async schedule({ hour, minute }) {
    await ensureAndroidChannel();
    await scheduleNotificationAsync({
      identifier: REQUEST_ID,
      content: {
        title: "Time for your nails",
        body: "A few minutes of practice keeps your eye sharp.",
        sound: true,
      },
      trigger: { type: SchedulableTriggerInputTypes.DAILY, hour, minute, channelId: CHANNEL_ID },
    });
  },

  async cancel() {
    await cancelScheduledNotificationAsync(REQUEST_ID);
    await dismissNotificationAsync(REQUEST_ID);
  },

  subscribeToTaps(onTap) {
    const subscription = addNotificationResponseReceivedListener(onTap);
    return () => subscription.remove();
  },
};

export function createDeviceReminderServices(): ReminderServices {
  // A reminder that fires while the app is open has nothing to remind of.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  return { reminderScheduler, TimePicker: DeviceTimePicker };
}
