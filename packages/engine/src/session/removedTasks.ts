import type { Attempt, PlannedTask, Session, TaskRef } from "../userData.ts";
import { getPendingTasks } from "./sessionProgress.ts";

/**
 * Replaces each unanswered task that is no longer in `tasks` with an unplanned one of its type.
 * Dropping it instead could leave an unfinished session with no task that would finish it.
 */
export function replaceRemovedTasks(
  session: Session,
  attempts: readonly Pick<Attempt, "taskId">[],
  tasks: readonly TaskRef[],
): Session {
  const removedTasks = getPendingTasks(session, attempts).filter(
    ({ id }) => !tasks.some((task) => task.id === id),
  );
  const unplannedTasks = tasks.filter(({ id }) => !session.taskRefs.some((task) => task.id === id));
  const taskRefs = session.taskRefs.flatMap((plannedTask): PlannedTask[] => {
    const removedIndex = removedTasks.indexOf(plannedTask);
    if (removedIndex === -1) return [plannedTask];
    const replacement = unplannedTasks.filter(({ type }) => type === plannedTask.type)[
      removedIndex
    ];
    return replacement ? [{ ...replacement, reason: { kind: "unseen" } }] : [];
  });
  return { ...session, taskRefs };
}
