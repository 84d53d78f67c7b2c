import type { ReminderServices } from ".";

export function createDeviceReminderServices(): ReminderServices {
  return {};
}
