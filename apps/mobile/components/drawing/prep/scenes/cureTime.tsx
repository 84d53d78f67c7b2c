import type { ReactNode } from "react";
import { CuringLamp } from "../parts/CuringLamp";
import { GelBottle } from "../parts/containers";
import { WholeHand } from "../parts/hands";
import { Table } from "../parts/room";
import { BACKDROPS, type PrepScene } from "../scene";

const GEL_COLOR = "#5b2a86";

function CureTimeArtwork(): ReactNode {
  return (
    <>
      <Table y={196} />
      <CuringLamp transform="translate(252 236) scale(0.84)" power="off" display="30 s">
        <WholeHand
          transform="translate(24 116) scale(0.86)"
          skinTone="fair"
          nailColor={GEL_COLOR}
        />
      </CuringLamp>
      <GelBottle
        transform="translate(74 312) scale(1.12)"
        color={GEL_COLOR}
        label={["Cure", "60 s"]}
      />
    </>
  );
}

export const cureTime: PrepScene = {
  description:
    "The lamp is off, and its timer is set to 30 seconds. The label on the gel bottle reads: cure 60 seconds.",
  backdrop: BACKDROPS.sage,
  thumbnailCrop: { x: 10, y: 60, size: 250 },
  Artwork: CureTimeArtwork,
};
