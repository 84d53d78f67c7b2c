import type { Design } from "@halfmoon/content";
import { router } from "expo-router";
import { type ReactNode, useDeferredValue } from "react";
import { Button } from "@/components/ui/Button";
import { DrillLinks } from "../brush/DrillLinks";
import { DesignDiaryEntries } from "../diary/DesignDiaryEntries";
import { DesignFrame } from "./DesignFrame";
import { DesignMaterials } from "./DesignMaterials";
import { DesignOverview } from "./DesignOverview";
import { DesignSteps } from "./DesignSteps";

export function DesignScreen({ design }: { design: Design }): ReactNode {
  // The sections below the fold hold most of the drawings, so they follow the first frame.
  const areSectionsShown = useDeferredValue(true, false);
  return (
    <DesignFrame
      design={design}
      footer={
        <Button
          label="Log practice"
          icon="camera-outline"
          onPress={() => router.navigate(`/diary/edit?designId=${design.id}`)}
        />
      }
    >
      <DesignOverview design={design} />
      {areSectionsShown && (
        <>
          <DesignMaterials design={design} />
          <DesignSteps design={design} />
          <DrillLinks drillIds={design.drillIds ?? []} />
          <DesignDiaryEntries designId={design.id} />
        </>
      )}
    </DesignFrame>
  );
}
