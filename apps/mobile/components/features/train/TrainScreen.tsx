import { getTasksOfType } from "@halfmoon/content";
import { countCompleteTasks } from "@halfmoon/engine";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { QueryContent } from "@/components/layout/QueryContent";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { useTaskRecords } from "@/state/taskRecords";
import { BrushSection } from "../brush/BrushSection";
import { AREA_PRESENTATIONS, TRAINER_TYPES } from "../task/areas";
import { TrainerCard } from "./TrainerCard";

export function TrainScreen(): ReactNode {
  return (
    <Screen isTab header={<TabHeader title="Train" />}>
      <QueryContent query={useTaskRecords()}>
        {(taskRecords) =>
          TRAINER_TYPES.map((type) => (
            <TrainerCard
              key={type}
              {...AREA_PRESENTATIONS[type]}
              completeCount={countCompleteTasks(getTasksOfType(type), taskRecords)}
              totalCount={getTasksOfType(type).length}
              onPress={() => router.navigate(`/trainer/${type}`)}
            />
          ))
        }
      </QueryContent>
      <BrushSection />
    </Screen>
  );
}
