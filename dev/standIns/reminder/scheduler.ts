import type { TimeOfDay } from "@halfmoon/engine";
import type { ReminderScheduler } from "@/services/reminder";
import type { Switches } from "../../switches";

interface SchedulerStandIn extends ReminderScheduler {
  getScheduledTime(): TimeOfDay | null;
  /** Acts as a tap on the delivered notification. */
  emitTap(): void;
}

/** Records the scheduled time instead of delivering a notification. */
export function createSchedulerStandIn(switches: Switches): SchedulerStandIn {
  let scheduledTime: TimeOfDay | null = null;
  const tapListeners = new Set<() => void>();
  const hasPermission = async (): Promise<boolean> => !switches.isOn("denyNotifications");
  return {
    hasPermission,
    requestPermission: hasPermission,
    async schedule(time) {
      scheduledTime = time;
    },
    async cancel() {
      scheduledTime = null;
    },
    subscribeToTaps(onTap) {
      tapListeners.add(onTap);
      return () => tapListeners.delete(onTap);
    },
    getScheduledTime: () => scheduledTime,
    emitTap() {
      for (const onTap of tapListeners) onTap();
    },
  };
}
