import { createElement } from "react";
import { View } from "react-native";
import { createSchedulerStandIn } from "../../../../dev/standIns/reminder/scheduler";

/** A test picks a time with `fireEvent(screen.getByTestId("time-picker"), "change", time)`. */
function TimePicker(props) {
  return createElement(View, { testID: "time-picker", ...props });
}

export function createReminderTestServices(switches) {
  return { reminderScheduler: createSchedulerStandIn(switches), TimePicker };
}
