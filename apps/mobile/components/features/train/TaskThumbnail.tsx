import type { TypedTask } from "@halfmoon/content";
import { convertToNailGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { ColorThumbnail } from "@/components/drawing/color/ColorThumbnail";
import { NailFill } from "@/components/drawing/Nail";
import { NailSwatch } from "@/components/drawing/NailSwatch";
import { Deferred } from "@/components/ui/Deferred";
import { Tile } from "@/components/ui/Tile";
import { MistakeThumbnail } from "../mistake/MistakeThumbnail";
import { PrepThumbnail } from "../prep/PrepThumbnail";

const TILE_SIZE = 56;
const POINTS_PER_NAIL_UNIT = 0.21;

function TaskPicture({ typedTask: { type, task } }: { typedTask: TypedTask }): ReactNode {
  switch (type) {
    case "shape": {
      const geometry = convertToNailGeometry(task.target);
      return (
        <NailSwatch geometry={geometry} height={geometry.length * POINTS_PER_NAIL_UNIT}>
          <NailFill fill={task.polishHex} />
        </NailSwatch>
      );
    }
    case "mistake":
      return <MistakeThumbnail task={task} />;
    case "color":
      return <ColorThumbnail round={task} />;
    case "prep":
      return <PrepThumbnail prepCase={task} />;
  }
}

export function TaskThumbnail({ typedTask }: { typedTask: TypedTask }): ReactNode {
  return (
    <Tile size={TILE_SIZE}>
      <Deferred>
        <TaskPicture typedTask={typedTask} />
      </Deferred>
    </Tile>
  );
}
