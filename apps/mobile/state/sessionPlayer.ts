import { getPendingTasks } from "@halfmoon/engine";
import { createStore, type StoreApi } from "zustand";
import type { SessionDetails } from "./session";

interface SessionPlayerState {
  /** The tasks still to show. An answered task stays first while its result is on screen. */
  taskIdQueue: string[];
  showNextTask: () => void;
}

/** Resumes at the first task that has no attempt. */
export function createSessionPlayerStore({
  session,
  attempts,
}: SessionDetails): StoreApi<SessionPlayerState> {
  return createStore((set) => ({
    taskIdQueue: getPendingTasks(session, attempts).map(({ id }) => id),
    showNextTask: () => set(({ taskIdQueue }) => ({ taskIdQueue: taskIdQueue.slice(1) })),
  }));
}
