import {
  type DateKey,
  getCurrentStreak,
  getXpLevelProgress,
  type Progress,
} from "@halfmoon/engine";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { formatNumber } from "@/components/ui/formatNumber";
import { Icon } from "@/components/ui/Icon";
import { ProgressRing } from "@/components/ui/ProgressRing";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/state/today";
import { spacing } from "@/theme/tokens";
import { WeekStrip } from "./WeekStrip";

function LevelRow({ xp }: { xp: number }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { level, nextLevel, fraction } = getXpLevelProgress(xp);
  const nextStep = nextLevel
    ? `${formatNumber(nextLevel.minimumXp - xp)} XP to ${nextLevel.name}`
    : "The top level";
  return (
    <View
      accessible
      role="img"
      aria-label={`${level.name}, ${formatNumber(xp)} XP. ${nextStep}`}
      style={styles.level}
    >
      <ProgressRing fraction={fraction} size={80}>
        <Text variant={xp < 10_000 ? "subheading" : "secondaryStrong"} maxFontSizeMultiplier={1.1}>
          {formatNumber(xp)}
        </Text>
        <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.1} style={styles.unit}>
          XP
        </Text>
      </ProgressRing>
      <View style={[styles.levelText, { flexBasis: 140 * fontScale }]}>
        <Text variant="heading">{level.name}</Text>
        <Text variant="secondary" color="textSecondary">
          {nextStep}
        </Text>
      </View>
    </View>
  );
}

interface SummaryCardProps {
  progress: Progress;
  /** `undefined` while loading. */
  practicedDates: readonly DateKey[] | undefined;
}

export function SummaryCard({ progress, practicedDates }: SummaryCardProps): ReactNode {
  const today = useToday();
  const streak = getCurrentStreak(progress, today);
  const streakColor = streak > 0 ? "warning" : "textSecondary";
  return (
    <Card>
      <LevelRow xp={progress.xp} />
      <Divider />
      <View style={styles.weekHeader}>
        <View style={styles.streak}>
          <Icon name={streak > 0 ? "flame" : "flame-outline"} size={20} color={streakColor} />
          <Text
            variant={streak > 0 ? "bodyStrong" : "secondary"}
            color={streakColor}
            style={styles.streakText}
          >
            {streak > 0
              ? `${formatNumber(streak)}-day streak`
              : "Finish a session to start a streak"}
          </Text>
        </View>
        {streak > 0 && practicedDates && (
          <Text variant="secondary" color="textSecondary">
            {`${practicedDates.length} of 7 this week`}
          </Text>
        )}
      </View>
      <WeekStrip today={today} practicedDates={practicedDates ?? []} />
    </Card>
  );
}

const styles = StyleSheet.create({
  level: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.lg },
  levelText: { flexGrow: 1, flexShrink: 1 },
  unit: { marginTop: -spacing.xs },
  weekHeader: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  streak: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: spacing.xs },
  streakText: { flexShrink: 1 },
});
