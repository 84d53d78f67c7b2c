import type { ReminderServices } from "@/services/reminder";
import type { Switches } from "../../switches";
import { BrowserTimePicker } from "./BrowserTimePicker";
import { createSchedulerStandIn } from "./scheduler";

export function createReminderStandIns(switches: Switches): ReminderServices {
  return { reminderScheduler: createSchedulerStandIn(switches), TimePicker: BrowserTimePicker };
}
