import type { ReactNode } from "react";
import { CuringLamp } from "../parts/CuringLamp";
import { WholeHand } from "../parts/hands";
import { Table } from "../parts/room";
import { BACKDROPS, type PrepScene } from "../scene";

function ThumbInLampArtwork(): ReactNode {
  return (
    <>
      <Table y={170} />
      <CuringLamp transform="translate(200 236) scale(1.05)" power="on" display="60 s">
        <WholeHand transform="translate(-8 76) scale(0.88)" skinTone="tan" nailColor="#c21f4a" />
      </CuringLamp>
    </>
  );
}

export const thumbInLamp: PrepScene = {
  description:
    "A hand in a lit lamp. Four fingers lie flat under the light. The thumb is outside the opening, rolled onto its side.",
  backdrop: BACKDROPS.sand,
  thumbnailCrop: { x: 10, y: -10, size: 380 },
  Artwork: ThumbInLampArtwork,
};
