import { brushDrills } from "@halfmoon/content";
import { countCompleteDrills, PASSING_SCORE, type TaskRecords } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { QueryContent } from "@/components/layout/QueryContent";
import { Screen, useListContentStyle } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { useBrushRecords } from "@/state/brush";
import { spacing } from "@/theme/tokens";
import { BrushDrillCard } from "./BrushDrillCard";

function Introduction({ records }: { records: TaskRecords }): ReactNode {
  const completeCount = countCompleteDrills(records);
  return (
    <View style={styles.introduction}>
      <Text color="textSecondary">
        {`Trace the guide, join the dots, then go freehand. Reach ${PASSING_SCORE}% at all three to complete a drill.`}
      </Text>
      <View style={styles.progress}>
        <ProgressBar
          fraction={completeCount / brushDrills.length}
          tone="warning"
          style={styles.bar}
        />
        <Text variant="label" color="textSecondary">
          {`${completeCount} of ${brushDrills.length} complete`}
        </Text>
      </View>
    </View>
  );
}

export function DrillListScreen(): ReactNode {
  const contentStyle = useListContentStyle();
  return (
    <Screen body="list" header={<StackHeader title="Brush practice" />}>
      <QueryContent isInFixedBody query={useBrushRecords()}>
        {(records) => (
          <FlatList
            data={brushDrills}
            extraData={records}
            initialNumToRender={5}
            contentContainerStyle={contentStyle}
            ListHeaderComponent={<Introduction records={records} />}
            renderItem={({ item }) => <BrushDrillCard drill={item} records={records} />}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.md, paddingBottom: spacing.xs },
  progress: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  bar: { flex: 1 },
});
