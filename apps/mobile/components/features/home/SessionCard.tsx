import { findTask, type TypedTask } from "@halfmoon/content";
import {
  calculateSessionXp,
  calculateTaskXp,
  estimateMinutes,
  getPendingTasks,
  type PlannedTask,
  pickRefresher,
} from "@halfmoon/engine";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { formatCount } from "@/components/ui/formatCount";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import type { SessionDetails } from "@/state/session";
import { allTaskRefs, useTaskRecords } from "@/state/taskRecords";
import { spacing } from "@/theme/tokens";
import { AreaTile } from "../task/AreaTile";
import { AREA_PRESENTATIONS } from "../task/areas";
import { ScoreLabel } from "../task/ScoreLabel";
import { describePlanReason } from "./describePlanReason";

/** In a shorter window, a button after the task rows would be off the screen. */
const SHORT_WINDOW_HEIGHT = 700;

const BUTTON_LABELS = { pending: "Start", inProgress: "Continue", done: "See summary" } as const;

function getHeadline({ session, attempts }: SessionDetails): string {
  if (session.status === "done")
    return `Done for today, +${calculateSessionXp(session, attempts)}\u00a0XP`;
  const pendingTasks = getPendingTasks(session, attempts);
  const taskCount = formatCount(pendingTasks.length, "task");
  const estimate = formatCount(estimateMinutes(pendingTasks), "minute").replace(" ", "\u00a0");
  return `${taskCount}${session.status === "inProgress" ? " left" : ""}, about ${estimate}`;
}

/** A mistake task's title only describes its nail, which says little outside its own list. */
function getTaskHeadline({ type, task }: TypedTask): string {
  return type === "mistake" ? AREA_PRESENTATIONS.mistake.name : task.title;
}

function PlannedTaskRow({
  plannedTask,
  details,
}: {
  plannedTask: PlannedTask;
  details: SessionDetails;
}): ReactNode {
  const typedTask = findTask(plannedTask.id);
  if (!typedTask) return null;
  const attempt = details.attempts.find(({ taskId }) => taskId === plannedTask.id);
  return (
    <ListRow
      leading={<AreaTile typedTask={typedTask} />}
      title={getTaskHeadline(typedTask)}
      subtitle={
        attempt
          ? `+${calculateTaskXp(attempt.score)} XP`
          : describePlanReason(plannedTask.reason, details.session.date)
      }
      trailing={attempt && <ScoreLabel type={plannedTask.type} score={attempt.score} />}
    />
  );
}

function RefresherRow(): ReactNode {
  const { data: taskRecords } = useTaskRecords();
  const refresher = taskRecords && pickRefresher({ tasks: allTaskRefs, taskRecords });
  const typedTask = refresher && findTask(refresher.id);
  if (!typedTask) return null;
  return (
    <>
      <Divider />
      <ListRow
        leading={<AreaTile typedTask={typedTask} />}
        title={getTaskHeadline(typedTask)}
        subtitle="Optional refresher"
        onPress={() => router.navigate(`/task/${typedTask.task.id}`)}
      />
    </>
  );
}

export function SessionCard({ details }: { details: SessionDetails }): ReactNode {
  const { status, taskRefs } = details.session;
  const isDone = status === "done";
  const isButtonFirst = useWindowDimensions().height < SHORT_WINDOW_HEIGHT && !isDone;
  const button = (
    <Button
      variant={isDone ? "secondary" : "primary"}
      label={BUTTON_LABELS[status]}
      onPress={() => router.navigate("/session")}
    />
  );
  return (
    <Card>
      <View>
        <Text variant="eyebrow" color={isDone ? "success" : "accent"}>
          Today’s session
        </Text>
        <Text variant="heading" role="heading" style={{ marginBottom: spacing.xs }}>
          {getHeadline(details)}
        </Text>
        {isButtonFirst && <View style={{ marginVertical: spacing.xs }}>{button}</View>}
        {taskRefs.map((plannedTask) => (
          <PlannedTaskRow key={plannedTask.id} plannedTask={plannedTask} details={details} />
        ))}
        {isDone && <RefresherRow />}
      </View>
      {!isButtonFirst && button}
    </Card>
  );
}
