import {
  NEAR_PASSING_SCORE,
  PASSING_SCORE,
  type ParameterResult,
  STEADY_HAND_SCORE,
  selectFaults,
} from "@halfmoon/engine";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { formatCount } from "@/components/ui/formatCount";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme/tokens";
import { ResultPanel } from "../task/ResultPanel";
import { PARAMETER_TEXT } from "./parameterText";
import { ShapeExplanations } from "./ShapeExplanations";

/** Above this scale, the name and the verdict fill the row. */
const MAXIMUM_BAR_FONT_SCALE = 1.4;
const EXACT_ERROR_THRESHOLD = 0.15;

function getVerdict(score: number): string {
  if (score >= STEADY_HAND_SCORE) return "Beautifully shaped";
  if (score >= PASSING_SCORE) return "Well shaped";
  return score >= NEAR_PASSING_SCORE ? "Getting close" : "Not there yet";
}

function getParameterVerdict({
  parameter,
  error,
  direction,
  explanation,
}: ParameterResult): string {
  if (explanation !== undefined) return PARAMETER_TEXT[parameter][direction];
  return error <= EXACT_ERROR_THRESHOLD ? "Spot on" : "Close";
}

function ParameterRow({ result }: { result: ParameterResult }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const hasBar = fontScale <= MAXIMUM_BAR_FONT_SCALE;
  const { name } = PARAMETER_TEXT[result.parameter];
  const tone = result.explanation === undefined ? "success" : "error";
  const verdict = getParameterVerdict(result);
  const accuracy = 1 - result.error;
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${name}: ${verdict}, ${Math.round(accuracy * 100)}%`}
      style={styles.row}
    >
      <Text variant="secondary" style={{ minWidth: 66 * fontScale }}>
        {name}
      </Text>
      {hasBar && (
        <ProgressBar fraction={Math.max(0.03, accuracy)} tone={tone} style={styles.fill} />
      )}
      <Text
        variant="secondary"
        color={tone}
        align="right"
        style={hasBar ? [styles.verdict, { minWidth: 84 * fontScale }] : styles.fill}
      >
        {verdict}
      </Text>
    </View>
  );
}

interface ShapeResultProps {
  score: number;
  results: ParameterResult[];
  articleId: string;
  isPracticeTry: boolean;
  onTryAgain: () => void;
}

export function ShapeResult({ results, ...panelProps }: ShapeResultProps): ReactNode {
  const faults = selectFaults(results);
  return (
    <ResultPanel
      {...panelProps}
      scoring="graded"
      verdict={getVerdict(panelProps.score)}
      detail={
        faults.length === 0 ? "Nothing to fix" : `${formatCount(faults.length, "thing")} to fix`
      }
    >
      <View role="list" style={styles.rows}>
        {results.map((result) => (
          <ParameterRow key={result.parameter} result={result} />
        ))}
      </View>
      {faults.length > 0 && (
        <Card variant="muted" style={styles.explanations}>
          <ShapeExplanations faults={faults} />
        </Card>
      )}
    </ResultPanel>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.xs },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  fill: { flex: 1 },
  verdict: { flexShrink: 1 },
  explanations: { gap: spacing.sm, padding: spacing.md },
});
