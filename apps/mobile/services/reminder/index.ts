import type { TimeOfDay } from "@halfmoon/engine";
import type { ComponentType } from "react";

export interface ReminderScheduler {
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it, and returns whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Replaces the daily trigger, if there is one. */
  schedule(time: TimeOfDay): Promise<void>;
  cancel(): Promise<void>;
  /** Calls `onTap` for each tap on the reminder until the returned function is called. */
  subscribeToTaps(onTap: () => void): () => void;
}

export interface TimePickerProps {
  /** Keep it constant while mounted. */
  initialTime: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

export interface ReminderServices {
  reminderScheduler: ReminderScheduler;
  TimePicker: ComponentType<TimePickerProps>;
}
