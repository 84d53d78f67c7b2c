import { findTask } from "@halfmoon/content";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PracticeScreen } from "@/components/features/task/PracticeScreen";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";

export default function TaskRoute(): ReactNode {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  const typedTask = findTask(taskId);
  return typedTask ? <PracticeScreen typedTask={typedTask} /> : <NotFoundScreen />;
}
