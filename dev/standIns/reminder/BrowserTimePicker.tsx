import { parseTimeOfDay, serializeTimeOfDay } from "@halfmoon/engine";
import type { ReactNode } from "react";
import type { TimePickerProps } from "@/services/reminder";
import { fontFamilies, radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

export function BrowserTimePicker({ initialTime, onChange }: TimePickerProps): ReactNode {
  const { scheme, colors } = useTheme();
  return (
    <input
      type="time"
      aria-label="Reminder time"
      defaultValue={serializeTimeOfDay(initialTime)}
      onChange={({ target }) => target.value && onChange(parseTimeOfDay(target.value))}
      style={{
        padding: spacing.xl,
        border: 0,
        borderRadius: radius.card,
        background: colors.surfaceMuted,
        color: colors.textPrimary,
        colorScheme: scheme,
        font: `40px ${fontFamilies.semibold}`,
      }}
    />
  );
}
