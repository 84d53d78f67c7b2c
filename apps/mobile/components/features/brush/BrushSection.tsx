import { brushDrills } from "@halfmoon/content";
import { countCompleteDrills } from "@halfmoon/engine";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { QueryContent } from "@/components/layout/QueryContent";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useBrushRecords } from "@/state/brush";
import { TrainerCard } from "../train/TrainerCard";

/** The section below the four trainers on Train. */
export function BrushSection(): ReactNode {
  return (
    <>
      <SectionHeader title="Train your hand" />
      <QueryContent query={useBrushRecords()}>
        {(records) => (
          <TrainerCard
            name="Brush practice"
            description="Paint lines, dots and smile lines"
            icon="brush-outline"
            tone="warning"
            completeCount={countCompleteDrills(records)}
            totalCount={brushDrills.length}
            onPress={() => router.navigate("/brush")}
          />
        )}
      </QueryContent>
    </>
  );
}
