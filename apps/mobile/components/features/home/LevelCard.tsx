import { getCurrentStreak, getXpLevelProgress, type Progress } from "@halfmoon/engine";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { TouchableCard } from "@/components/ui/Card";
import { formatNumber } from "@/components/ui/formatNumber";
import { Icon } from "@/components/ui/Icon";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/state/today";
import { spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";

export function LevelCard({ progress }: { progress: Progress }): ReactNode {
  const styles = useStyles(themedStyles);
  const streak = getCurrentStreak(progress, useToday());
  const { level, nextLevel, fraction } = getXpLevelProgress(progress.xp);
  const xp = formatNumber(progress.xp);
  const xpText = nextLevel ? `${xp} / ${formatNumber(nextLevel.minimumXp)} XP` : `${xp} XP`;
  const streakColor = streak > 0 ? "warning" : "textSecondary";
  return (
    <TouchableCard
      label={`Progress: day streak ${formatNumber(streak)}, ${level.name}, ${xpText}`}
      onPress={() => router.navigate("/progress")}
      style={styles.card}
    >
      <View style={styles.streak}>
        <Icon name={streak > 0 ? "flame" : "flame-outline"} size={24} color={streakColor} />
        <Text variant="heading" color={streakColor}>
          {formatNumber(streak)}
        </Text>
      </View>
      <View style={styles.level}>
        <View style={styles.levelText}>
          <Text variant="bodyStrong" maxFontSizeMultiplier={1.5} style={styles.text}>
            {level.name}
          </Text>
          <Text
            variant="secondary"
            color="textSecondary"
            maxFontSizeMultiplier={1.5}
            style={styles.text}
          >
            {xpText}
          </Text>
        </View>
        <ProgressBar fraction={fraction} />
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </TouchableCard>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  card: { flexDirection: "row", alignItems: "center", padding: spacing.md },
  streak: { flexDirection: "row", alignItems: "center", gap: 2 },
  level: {
    flex: 1,
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingBottom: spacing.xs,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  text: { flexShrink: 1 },
  levelText: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
}));
