import { getTasksOfType, type TaskType } from "@halfmoon/content";
import { countCompleteTasks, PASSING_SCORE, type TaskRecords } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { QueryContent } from "@/components/layout/QueryContent";
import { Screen, useListContentStyle } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { Divider } from "@/components/ui/Divider";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { useTaskRecords } from "@/state/taskRecords";
import { spacing } from "@/theme/tokens";
import { ShapeGuideCard } from "../shape/ShapeGuideCard";
import { AREA_PRESENTATIONS } from "../task/areas";
import { TaskRow } from "./TaskRow";

function TaskList({ type, taskRecords }: { type: TaskType; taskRecords: TaskRecords }): ReactNode {
  const contentStyle = useListContentStyle();
  const tasks = getTasksOfType(type);
  const completeCount = countCompleteTasks(tasks, taskRecords);
  const header = (
    <View style={styles.header}>
      {type === "shape" && <ShapeGuideCard />}
      <SectionHeader title="Tasks" detail={`${completeCount} of ${tasks.length} complete`} />
      <ProgressBar fraction={completeCount / tasks.length} tone={AREA_PRESENTATIONS[type].tone} />
      <Text variant="secondary" color="textSecondary">
        {type === "shape"
          ? `Easiest first. Score ${PASSING_SCORE}% or more to complete one.`
          : "Easiest first. A right answer completes one."}
      </Text>
    </View>
  );
  return (
    <FlatList
      data={tasks}
      keyExtractor={({ task }) => task.id}
      renderItem={({ item }) => <TaskRow typedTask={item} record={taskRecords[item.task.id]} />}
      ListHeaderComponent={header}
      ItemSeparatorComponent={Divider}
      initialNumToRender={type === "shape" ? 5 : 9}
      maxToRenderPerBatch={4}
      windowSize={5}
      contentContainerStyle={[contentStyle, styles.list]}
    />
  );
}

export function TrainerScreen({ type }: { type: TaskType }): ReactNode {
  return (
    <Screen body="list" header={<StackHeader title={AREA_PRESENTATIONS[type].name} />}>
      <QueryContent isInFixedBody query={useTaskRecords()}>
        {(taskRecords) => <TaskList type={type} taskRecords={taskRecords} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  header: { gap: spacing.sm, marginBottom: spacing.xs },
});
