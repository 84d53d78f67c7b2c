import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { convertTimeOfDayToDate } from "@halfmoon/engine";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";
import { useTheme } from "@/theme/useTheme";
import type { TimePickerProps } from ".";

export function DeviceTimePicker({ initialTime, onChange }: TimePickerProps): ReactNode {
  const { scheme, colors } = useTheme();
  const [selectedTime, setSelectedTime] = useState(initialTime);
  const isIos = Platform.OS === "ios";

  function selectTime(date: Date): void {
    const time = { hour: date.getHours(), minute: date.getMinutes() };
    setSelectedTime(time);
    onChange(time);
  }

  return (
    <DateTimePicker
      mode="time"
      presentation="inline"
      display={isIos ? "spinner" : "clock"}
      themeVariant={scheme}
      accentColor={colors.accent}
      // iOS reports no selection that equals `value`, and Android resets its dial when it changes.
      value={convertTimeOfDayToDate(isIos ? selectedTime : initialTime)}
      onValueChange={(_event, date) => selectTime(date)}
    />
  );
}
