import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { TRAINER_TYPES } from "@/components/features/task/areas";
import { TrainerScreen } from "@/components/features/train/TrainerScreen";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";

export default function TrainerRoute(): ReactNode {
  const params = useLocalSearchParams<{ type: string }>();
  const type = TRAINER_TYPES.find((trainerType) => trainerType === params.type);
  return type ? <TrainerScreen type={type} /> : <NotFoundScreen />;
}
