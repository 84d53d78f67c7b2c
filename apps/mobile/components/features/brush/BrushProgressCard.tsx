import { BRUSH_STAGES, type BrushDrill, brushDrills } from "@halfmoon/content";
import { countCompleteDrills, type TaskRecords } from "@halfmoon/engine";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { QueryContent } from "@/components/layout/QueryContent";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { IconTile } from "@/components/ui/Tile";
import { useBrushRecords } from "@/state/brush";
import { spacing } from "@/theme/tokens";
import { getScoreTone } from "../task/ScoreMark";
import { getBestScore } from "./drillProgress";
import { STAGE_NAMES } from "./stages";

function describeBestScore(score: number | undefined): string {
  return score === undefined ? "not tried" : `best ${score}%`;
}

function ScoreRow({ drill, records }: { drill: BrushDrill; records: TaskRecords }): ReactNode {
  const cells = BRUSH_STAGES.map((stage) => ({
    stage,
    score: getBestScore(drill.id, stage, records),
  }));
  const descriptions = cells.map(
    ({ stage, score }) => `${STAGE_NAMES[stage]} ${describeBestScore(score)}`,
  );
  return (
    <View
      accessible
      role="group"
      aria-label={[drill.title, ...descriptions].join(", ")}
      style={styles.row}
    >
      <Text variant="secondary" style={styles.title}>
        {drill.title}
      </Text>
      {cells.map(({ stage, score }) => (
        <Text
          key={stage}
          variant="secondaryStrong"
          color={score === undefined ? "textSecondary" : getScoreTone(score)}
          align="center"
          maxFontSizeMultiplier={1.5}
          style={styles.cell}
        >
          {score === undefined ? "–" : `${score}%`}
        </Text>
      ))}
    </View>
  );
}

function BestScores({ records }: { records: TaskRecords }): ReactNode {
  const attemptedDrills = brushDrills.filter(({ id }) =>
    BRUSH_STAGES.some((stage) => getBestScore(id, stage, records) !== undefined),
  );
  const hasAttempts = attemptedDrills.length > 0;
  return (
    <Card variant="list">
      <ListRow
        title="Brush practice"
        subtitle={
          hasAttempts
            ? `${countCompleteDrills(records)} of ${brushDrills.length} drills complete`
            : "Paint a drill to see your best scores"
        }
        leading={<IconTile icon="brush-outline" tone="warning" />}
        onPress={() => router.navigate("/brush")}
      />
      {hasAttempts && (
        <View style={styles.table}>
          <Divider />
          <View aria-hidden style={styles.row}>
            <Text variant="label" color="textSecondary" style={styles.title}>
              Best scores
            </Text>
            {BRUSH_STAGES.map((stage) => (
              <Text
                key={stage}
                variant="label"
                color="textSecondary"
                align="center"
                maxFontSizeMultiplier={1}
                style={styles.cell}
              >
                {STAGE_NAMES[stage]}
              </Text>
            ))}
          </View>
          {attemptedDrills.map((drill) => (
            <ScoreRow key={drill.id} drill={drill} records={records} />
          ))}
        </View>
      )}
    </Card>
  );
}

/** The best score at each stage of every drill that has an attempt. It mounts no SVG. */
export function BrushProgressCard(): ReactNode {
  return (
    <QueryContent query={useBrushRecords()}>
      {(records) => <BestScores records={records} />}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
  row: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
  cell: { width: 60 },
});
