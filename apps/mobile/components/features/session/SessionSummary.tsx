import { badges } from "@halfmoon/content";
import {
  calculateMean,
  calculateSessionXp,
  type DateKey,
  getCurrentStreak,
  type Progress,
  SESSION_BONUS_XP,
} from "@halfmoon/engine";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { BadgeEmblem } from "@/components/drawing/BadgeEmblem";
import { goBack } from "@/components/layout/goBack";
import { QueryContent } from "@/components/layout/QueryContent";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { formatNumber } from "@/components/ui/formatNumber";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { useProgress } from "@/state/progress";
import { combineQueries } from "@/state/queryClient";
import { type SessionDetails, useSession } from "@/state/session";
import { clearToasts } from "@/state/toasts";
import { useToday } from "@/state/today";
import type { ColorToken } from "@/theme/colors";
import { spacing } from "@/theme/tokens";
import { AttemptReview } from "./AttemptReview";
import { Celebration } from "./Celebration";

function Statistic({
  value,
  label,
  color,
}: {
  value: string;
  label: string;
  color: ColorToken;
}): ReactNode {
  return (
    <View accessible role="listitem" aria-label={`${value} ${label}`} style={styles.statistic}>
      <Text variant="heading" color={color}>
        {value}
      </Text>
      <Text variant="secondary" color="textSecondary" align="center">
        {label}
      </Text>
    </View>
  );
}

function SummaryContent({
  details: { session, attempts, badgeIds },
  progress,
}: {
  details: SessionDetails;
  progress: Progress;
}): ReactNode {
  const xp = calculateSessionXp(session, attempts);
  const streak = getCurrentStreak(progress, useToday());
  const meanScore = calculateMean(attempts.map(({ score }) => score));
  const newBadges = badges.filter(({ id }) => badgeIds.includes(id));
  useAnnouncement(`Session complete. ${xp} XP earned.`);
  // The summary lists the new badges itself, and their toasts would cover it.
  useEffect(clearToasts, []);
  return (
    <>
      <Celebration />
      <View>
        <Text variant="title" role="heading" align="center">
          Session complete
        </Text>
        <Text
          color="textSecondary"
          align="center"
        >{`Includes a +${SESSION_BONUS_XP} XP bonus for finishing.`}</Text>
      </View>
      <Card>
        <View role="list" style={styles.statistics}>
          <Statistic value={`+${xp}`} label="XP" color="accent" />
          <Statistic value={`${Math.round(meanScore)}%`} label="accuracy" color="textPrimary" />
          <Statistic value={formatNumber(streak)} label="day streak" color="warning" />
        </View>
      </Card>
      {newBadges.map(({ id, name, rule }) => (
        <Card key={id} variant="list">
          <ListRow
            leading={<BadgeEmblem badgeId={id} height={56} />}
            title={`New badge: ${name}`}
            subtitle={rule}
          />
        </Card>
      ))}
      <SectionHeader title="What you practiced" />
      {attempts.map((attempt) => (
        <AttemptReview key={attempt.id} attempt={attempt} />
      ))}
    </>
  );
}

export function SessionSummary({ date }: { date: DateKey }): ReactNode {
  const query = combineQueries({ details: useSession(date), progress: useProgress() });
  return (
    <Screen footer={<Button label="Done" onPress={goBack} />}>
      <QueryContent query={query}>{(data) => <SummaryContent {...data} />}</QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  statistic: { flexGrow: 1, minWidth: 72, alignItems: "center" },
});
