import type { TaskType } from "@halfmoon/content";
import type { AccuracyTrend, DateKey, FrequentShapeError } from "@halfmoon/engine";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { ListRow } from "@/components/ui/ListRow";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { IconTile } from "@/components/ui/Tile";
import { useToday } from "@/state/today";
import type { Trends } from "@/state/trends";
import { spacing } from "@/theme/tokens";
import { AREA_PRESENTATIONS } from "../task/areas";
import { AreaPicker } from "./AreaPicker";
import { describeChange, describeShapeError, formatShortDate } from "./progressText";
import { TrendChart } from "./TrendChart";

function TrendTag({ trend, today }: { trend: AccuracyTrend; today: DateKey }): ReactNode {
  const { points, first, latest, isStale } = trend;
  if (isStale)
    return <Tag tone="info" label={`Last practiced ${formatShortDate(latest.date, today)}`} />;
  if (points.length < 2) return null;
  return (
    <Tag
      tone={latest.score > first.score ? "success" : "info"}
      label={`${describeChange(trend)} since ${formatShortDate(first.date, today)}`}
    />
  );
}

interface PracticeLinkProps {
  area: TaskType;
  shapeError: FrequentShapeError | null;
}

function PracticeLink({ area, shapeError }: PracticeLinkProps): ReactNode {
  const { name, description, icon, tone } = AREA_PRESENTATIONS[area];
  if (area === "shape" && shapeError) {
    return (
      <ListRow
        leading={<IconTile icon="locate-outline" tone={tone} />}
        title={describeShapeError(shapeError)}
        subtitle={`${shapeError.count} times lately. Work on it.`}
        onPress={() => router.navigate(`/task/${shapeError.taskId}`)}
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={`Practice: ${name}`}
      subtitle={description}
      onPress={() => router.navigate(`/trainer/${area}`)}
    />
  );
}

export function AccuracyCard({ trends }: { trends: Trends }): ReactNode {
  const today = useToday();
  const [area, setArea] = useState<TaskType>("shape");
  const trend = trends.accuracy[area];
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="subheading" role="heading">
          Accuracy
        </Text>
        {trend && <TrendTag trend={trend} today={today} />}
      </View>
      <AreaPicker accuracy={trends.accuracy} selectedArea={area} onSelect={setArea} />
      <TrendChart area={area} trend={trend} today={today} />
      <View style={styles.footer}>
        <Divider />
        <PracticeLink area={area} shapeError={trends.shapeError} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
  footer: { gap: spacing.xs },
});
