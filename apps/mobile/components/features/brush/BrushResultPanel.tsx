import type { BrushDrill } from "@halfmoon/content";
import {
  type BrushMetric,
  type BrushMetricName,
  type BrushResult,
  NEAR_PASSING_SCORE,
  PASSING_SCORE,
} from "@halfmoon/engine";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Strong, Text } from "@/components/ui/Text";
import { radius, spacing } from "@/theme/tokens";
import { ResultPanel } from "../task/ResultPanel";
import { getScoreTone } from "../task/ScoreMark";
import { FAULT_EXPLANATIONS } from "./faultExplanations";

const METRIC_LABELS: Record<BrushMetricName, string> = {
  closeness: "Closeness",
  coverage: "Coverage",
  steadiness: "Steadiness",
  symmetry: "Symmetry",
  spacing: "Spacing",
};

function getVerdict({ score, fault }: BrushResult): string {
  if (!fault) return "Clean work";
  if (score >= PASSING_SCORE) return "Nicely done";
  return score >= NEAR_PASSING_SCORE ? "Getting close" : "Not there yet";
}

function MetricRow({ name, score }: BrushMetric): ReactNode {
  const { fontScale } = useWindowDimensions();
  const tone = getScoreTone(score);
  return (
    <View
      accessible
      role="group"
      aria-label={`${METRIC_LABELS[name]} ${score}%`}
      style={styles.metric}
    >
      <Text variant="secondary" style={{ minWidth: 72 * fontScale }}>
        {METRIC_LABELS[name]}
      </Text>
      <ProgressBar fraction={score / 100} tone={tone} style={styles.bar} />
      <Text
        variant="secondaryStrong"
        color={tone}
        align="right"
        style={{ minWidth: 36 * fontScale }}
      >
        {`${score}%`}
      </Text>
    </View>
  );
}

interface BrushResultPanelProps {
  drill: BrushDrill;
  result: BrushResult;
  isPracticeTry: boolean;
  onTryAgain: () => void;
}

export function BrushResultPanel({
  drill,
  result,
  isPracticeTry,
  onTryAgain,
}: BrushResultPanelProps): ReactNode {
  const { finding, tip } = result.fault
    ? FAULT_EXPLANATIONS[result.fault]
    : { finding: "Nothing to fix.", tip: drill.tip };
  return (
    <ResultPanel
      score={result.score}
      scoring="graded"
      verdict={getVerdict(result)}
      isPracticeTry={isPracticeTry}
      articleId={drill.articleId}
      onTryAgain={onTryAgain}
    >
      <Card variant="muted" style={styles.explanation}>
        <Text>
          <Strong>{finding}</Strong> {tip}
        </Text>
      </Card>
      <View style={styles.metrics}>
        {result.metrics.map((metric) => (
          <MetricRow key={metric.name} {...metric} />
        ))}
      </View>
    </ResultPanel>
  );
}

const styles = StyleSheet.create({
  explanation: { padding: spacing.md, borderRadius: radius.control },
  metrics: { gap: spacing.xs },
  metric: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  bar: { flex: 1 },
});
