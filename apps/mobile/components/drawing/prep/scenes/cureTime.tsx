import type { ReactNode } from "react";
import { G } from "react-native-svg";
import { Hand } from "../../Hand";
import { CuringLamp } from "../parts/CuringLamp";
import { GelBottle } from "../parts/containers";
import { PaintedNail } from "../parts/hands";
import { Table } from "../parts/room";
import { BACKDROPS, type PrepScene } from "../scene";

const GEL_COLOR = "#1f7a72";

function CureTimeArtwork(): ReactNode {
  return (
    <>
      <Table y={180} />
      <CuringLamp transform="translate(246 216) scale(0.88)" power="off" display="30 s" />
      <G transform="translate(262 304) scale(0.36)">
        <Hand
          skinTone="fair"
          left={<PaintedNail color={GEL_COLOR} />}
          middle={<PaintedNail color={GEL_COLOR} />}
          right={<PaintedNail color={GEL_COLOR} />}
        />
      </G>
      <GelBottle
        transform="translate(70 318) scale(1.1)"
        color={GEL_COLOR}
        label={["Cure", "60 s"]}
      />
    </>
  );
}

export const cureTime: PrepScene = {
  description:
    "Painted fingers have just left the lamp. The lamp is off, and its timer is set to 30 seconds. The label on the gel bottle reads: cure 60 seconds.",
  backdrop: BACKDROPS.blush,
  thumbnailCrop: { x: 4, y: -20, size: 390 },
  Artwork: CureTimeArtwork,
};
