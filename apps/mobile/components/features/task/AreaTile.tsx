import type { TypedTask } from "@halfmoon/content";
import { convertToNailGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { NailFill } from "@/components/drawing/Nail";
import { NailSwatch } from "@/components/drawing/NailSwatch";
import { IconTile, Tile } from "@/components/ui/Tile";
import { AREA_PRESENTATIONS } from "./areas";

/** Marks a task by its area: the target nail for a shape task, the area's icon otherwise. */
export function AreaTile({ typedTask: { type, task } }: { typedTask: TypedTask }): ReactNode {
  const { icon, tone } = AREA_PRESENTATIONS[type];
  if (type !== "shape") return <IconTile icon={icon} tone={tone} />;
  return (
    <Tile tone={tone}>
      <NailSwatch geometry={convertToNailGeometry(task.target)} height={34}>
        <NailFill fill={task.polishHex} />
      </NailSwatch>
    </Tile>
  );
}
