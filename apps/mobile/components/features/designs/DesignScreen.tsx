import type { Design } from "@halfmoon/content";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { Deferred } from "@/components/ui/Deferred";
import { DrillLinks } from "../brush/DrillLinks";
import { DesignDiaryEntries } from "../diary/DesignDiaryEntries";
import { DesignFrame } from "./DesignFrame";
import { DesignMaterials } from "./DesignMaterials";
import { DesignOverview } from "./DesignOverview";
import { DesignSteps } from "./DesignSteps";

export function DesignScreen({ design }: { design: Design }): ReactNode {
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
      <Deferred>
        <DesignMaterials design={design} />
        <DesignSteps design={design} />
        <DrillLinks drillIds={design.drillIds ?? []} />
        <DesignDiaryEntries designId={design.id} />
      </Deferred>
    </DesignFrame>
  );
}
