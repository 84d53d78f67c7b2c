import { calculateTaskXp } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { durations, radius, spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";
import { ArticleLink } from "./ArticleLink";
import { ScoreRing, VerdictIcon } from "./ScoreMark";
import { useTaskRun } from "./TaskRun";

interface ResultPanelProps {
  score: number;
  /** `graded` shows the score in a ring, and `binary` shows a tick or a cross. */
  scoring: "graded" | "binary";
  verdict: string;
  /** A few words under the verdict. The panel appends the XP. */
  detail?: string;
  isPracticeTry?: boolean;
  articleId?: string;
  onTryAgain?: () => void;
  /** The explanation. It scrolls when it is long. */
  children: ReactNode;
}

export function ResultPanel({
  score,
  scoring,
  verdict,
  detail,
  isPracticeTry = false,
  articleId,
  onTryAgain,
  children,
}: ResultPanelProps): ReactNode {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const { nextLabel, onNext, hasSaveFailed, retrySave } = useTaskRun();
  const xp = hasSaveFailed ? 0 : calculateTaskXp(score);
  const reward = isPracticeTry ? "Practice try, not saved" : xp > 0 && `+${xp} XP`;
  const subtitle = [detail, reward].filter(Boolean).join(" · ");
  useAnnouncement(
    [verdict, scoring === "graded" && `${score}%`, subtitle].filter(Boolean).join(". "),
  );

  return (
    <Animated.View
      testID="result-panel"
      entering={FadeInDown.duration(durations.regular)}
      style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}
    >
      <ScrollView
        style={styles.scroll}
        contentContainerStyle={styles.content}
        persistentScrollbar
        tabIndex={0}
      >
        <View style={styles.verdict}>
          {scoring === "graded" ? (
            <ScoreRing score={score} />
          ) : (
            <VerdictIcon score={score} size={40} />
          )}
          <View style={styles.fill}>
            <Text variant="heading" role="heading">
              {verdict}
            </Text>
            {subtitle !== "" && (
              <Text variant="secondary" color="textSecondary">
                {subtitle}
              </Text>
            )}
          </View>
        </View>
        {hasSaveFailed && (
          <ErrorNotice message="We couldn’t save that. Your answer is still here." />
        )}
        {children}
        {articleId !== undefined && <ArticleLink articleId={articleId} />}
      </ScrollView>
      <View style={styles.buttons}>
        {hasSaveFailed ? (
          <Button label="Save again" onPress={retrySave} style={styles.fill} />
        ) : (
          <>
            {onTryAgain && (
              <Button
                variant="secondary"
                label="Try again"
                onPress={onTryAgain}
                style={styles.fill}
              />
            )}
            <Button label={nextLabel} onPress={onNext} style={styles.fill} />
          </>
        )}
      </View>
    </Animated.View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  panel: {
    maxHeight: "58%",
    borderTopLeftRadius: radius.canvas,
    borderTopRightRadius: radius.canvas,
    backgroundColor: colors.surface,
    boxShadow: "0 -4px 16px rgba(40, 24, 20, 0.08)",
    paddingTop: spacing.sm,
  },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  verdict: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  fill: { flex: 1 },
  buttons: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
