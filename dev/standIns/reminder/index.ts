import type { ReminderServices } from "@/services/reminder";

import type { Switches } from "../../switches";

export function createReminderStandIns(_switches: Switches): ReminderServices {
  return {};
}
