import { findBrushDrill } from "@halfmoon/content";
import { Fragment, type ReactNode } from "react";
import { DrillSwatch } from "@/components/drawing/brush/DrillSwatch";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Tile } from "@/components/ui/Tile";
import { openDrill } from "./stages";

/** Links a design to the drills for its strokes, under a heading. Empty without a known drill. */
export function DrillLinks({ drillIds }: { drillIds: readonly string[] }): ReactNode {
  const drills = drillIds.flatMap((drillId) => findBrushDrill(drillId) ?? []);
  if (drills.length === 0) return null;
  return (
    <>
      <SectionHeader title={drills.length === 1 ? "Practice the stroke" : "Practice the strokes"} />
      <Card variant="list">
        {drills.map((drill, index) => (
          <Fragment key={drill.id}>
            {index > 0 && <Divider />}
            <ListRow
              title={drill.title}
              subtitle={drill.summary}
              leading={
                <Tile size={52}>
                  <DrillSwatch drill={drill} height={44} />
                </Tile>
              }
              onPress={() => openDrill(drill.id)}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}
