import { BRUSH_STAGES, findBrushDrill } from "@halfmoon/content";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { DrillScreen } from "@/components/features/brush/DrillScreen";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";

export default function DrillRoute(): ReactNode {
  const params = useLocalSearchParams<{ drillId: string; stage?: string }>();
  const drill = findBrushDrill(params.drillId);
  const stage = BRUSH_STAGES.find((name) => name === (params.stage ?? "trace"));
  return drill && stage ? <DrillScreen drill={drill} stage={stage} /> : <NotFoundScreen />;
}
