import { BRUSH_STAGES, type BrushDrill, type BrushStage, getBrushTaskId } from "@halfmoon/content";
import { findIncompleteStage, isTaskComplete, type TaskRecords } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { DrillSwatch } from "@/components/drawing/brush/DrillSwatch";
import { Card } from "@/components/ui/Card";
import { Deferred } from "@/components/ui/Deferred";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Tile } from "@/components/ui/Tile";
import { Touchable } from "@/components/ui/Touchable";
import { radius, spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";
import { getScoreTone } from "../task/ScoreMark";
import { openDrill, STAGE_NAMES } from "./stages";

/** At the default text size. With larger text, the three buttons wrap. */
const MINIMUM_STAGE_WIDTH = 80;

const UNTRIED_STATUSES = {
  next: { status: "Start", color: "accent" },
  later: { status: "Not tried", color: "textSecondary" },
} as const;

interface BrushDrillCardProps {
  drill: BrushDrill;
  records: TaskRecords;
}

function StageButton({
  drill,
  stage,
  records,
}: BrushDrillCardProps & { stage: BrushStage }): ReactNode {
  const styles = useStyles(themedStyles);
  const { fontScale } = useWindowDimensions();
  const record = records[getBrushTaskId(drill.id, stage)];
  const score = record?.bestScore;
  const isPassed = isTaskComplete(record);
  const isNext = stage === findIncompleteStage(drill.id, records);
  const untried = isNext ? UNTRIED_STATUSES.next : UNTRIED_STATUSES.later;
  const { status, color } =
    score === undefined ? untried : { status: `${score}%`, color: getScoreTone(score) };
  return (
    <Touchable
      label={`${drill.title}, ${STAGE_NAMES[stage]}, ${status}`}
      onPress={() => openDrill(drill.id, stage)}
      style={[
        styles.stage,
        { flexBasis: MINIMUM_STAGE_WIDTH * fontScale },
        isPassed && styles.passedStage,
      ]}
    >
      <Text variant="secondaryStrong">{STAGE_NAMES[stage]}</Text>
      <View style={styles.status}>
        {isPassed && <Icon name="checkmark" size={14} color="success" />}
        <Text variant="label" color={color}>
          {status}
        </Text>
      </View>
    </Touchable>
  );
}

export function BrushDrillCard({ drill, records }: BrushDrillCardProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Tile size={72}>
          <Deferred>
            <DrillSwatch drill={drill} height={62} />
          </Deferred>
        </Tile>
        <View style={styles.fill}>
          <Text variant="subheading" role="heading">
            {drill.title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {drill.summary}
          </Text>
        </View>
      </View>
      <View style={styles.stages}>
        {BRUSH_STAGES.map((stage) => (
          <StageButton key={stage} drill={drill} stage={stage} records={records} />
        ))}
      </View>
    </Card>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  card: { padding: spacing.md },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  fill: { flex: 1 },
  stages: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  stage: {
    flexGrow: 1,
    alignItems: "center",
    padding: spacing.xs + 2,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  passedStage: { borderColor: colors.successTint, backgroundColor: colors.successTint },
  status: { flexDirection: "row", alignItems: "center", gap: 2 },
}));
