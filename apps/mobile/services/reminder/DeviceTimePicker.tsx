import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { convertTimeOfDayToDate } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { useTheme } from "@/theme/useTheme";
import type { TimePickerProps } from ".";

export function DeviceTimePicker({ initialTime, onChange }: TimePickerProps): ReactNode {
  const { scheme, colors } = useTheme();
  return (
    <DateTimePicker
      mode="time"
      presentation="inline"
      display={Platform.OS === "ios" ? "spinner" : "clock"}
      themeVariant={scheme}
      accentColor={colors.accent}
      value={convertTimeOfDayToDate(initialTime)}
      onValueChange={(_event, date) =>
        onChange({ hour: date.getHours(), minute: date.getMinutes() })
      }
    />
  );
}
