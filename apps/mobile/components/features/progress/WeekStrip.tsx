import { type DateKey, formatDateKey, listWeekDates } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { radius } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";

interface WeekStripProps {
  today: DateKey;
  practicedDates: readonly DateKey[];
}

function describeWeek(practicedDates: readonly DateKey[]): string {
  if (practicedDates.length === 0) return "No practice yet this week";
  const weekdays = practicedDates.map((date) => formatDateKey(date, "dddd"));
  return `Practiced this week on ${weekdays.join(", ")}`;
}

/** One circle per weekday: filled after practice, and outlined for today until then. */
export function WeekStrip({ today, practicedDates }: WeekStripProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View accessible role="img" aria-label={describeWeek(practicedDates)} style={styles.week}>
      {listWeekDates(today).map((date) => {
        const isPracticed = practicedDates.includes(date);
        return (
          <View
            key={date}
            style={[styles.day, date === today && styles.today, isPracticed && styles.practiced]}
          >
            <Text
              variant="label"
              color={isPracticed ? "background" : "textSecondary"}
              maxFontSizeMultiplier={1.3}
            >
              {formatDateKey(date, "dd")}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  week: { flexDirection: "row", justifyContent: "space-between" },
  day: {
    width: "12%",
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  today: { borderWidth: 2, borderColor: colors.accent },
  practiced: { backgroundColor: colors.accent },
}));
