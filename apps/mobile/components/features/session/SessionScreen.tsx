import { findTask } from "@halfmoon/content";
import { isSessionExpired } from "@halfmoon/engine";
import { type ReactNode, useState } from "react";
import { useStore } from "zustand";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { QueryContent } from "@/components/layout/QueryContent";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { type SessionDetails, useSession } from "@/state/session";
import { createSessionPlayerStore } from "@/state/sessionPlayer";
import { useToday } from "@/state/today";
import { TaskRun } from "../task/TaskRun";
import { TaskView } from "../task/TaskView";
import { SessionSummary } from "./SessionSummary";

function SessionPlayer({ details }: { details: SessionDetails }): ReactNode {
  const [store] = useState(() => createSessionPlayerStore(details));
  const { taskIdQueue, showNextTask } = useStore(store);
  const [taskId] = taskIdQueue;
  if (taskId === undefined) return <SessionSummary date={details.session.date} />;

  const typedTask = findTask(taskId);
  if (!typedTask) return <NotFoundScreen />;
  const taskCount = details.session.taskRefs.length;
  return (
    <TaskRun
      key={taskId}
      taskType={typedTask.type}
      taskId={taskId}
      sessionDate={details.session.date}
      position={{ index: taskCount - taskIdQueue.length, count: taskCount }}
      nextLabel={taskIdQueue.length === 1 ? "Finish" : "Next"}
      onNext={showNextTask}
    >
      <TaskView typedTask={typedTask} />
    </TaskRun>
  );
}

/** Plays the session of the date on which it was opened, also past midnight. */
export function SessionScreen(): ReactNode {
  const today = useToday();
  const [sessionDate, setSessionDate] = useState(today);
  if (isSessionExpired(sessionDate, today)) setSessionDate(today);
  const query = useSession(sessionDate);

  // A failed refetch must not take an answer off the screen, so loaded data takes priority.
  if (query.data) return <SessionPlayer key={sessionDate} details={query.data} />;
  return (
    <Screen header={<StackHeader />}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
