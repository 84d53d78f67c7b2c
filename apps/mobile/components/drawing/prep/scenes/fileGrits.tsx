import type { ReactNode } from "react";
import { NaturalFinger } from "../parts/hands";
import { NailFile } from "../parts/handTools";
import { BACKDROPS, type PrepScene } from "../scene";

function FileGritsArtwork(): ReactNode {
  return (
    <>
      <NailFile transform="translate(148 68) rotate(-4)" variant="black" grit={80} />
      <NailFile transform="translate(146 170) rotate(-4)" variant="gray" grit={150} />
      <NailFile transform="translate(144 266) rotate(-4)" variant="pink" grit={240} />
      <NaturalFinger transform="translate(343 172) scale(0.62)" skinTone="brown" />
    </>
  );
}

export const fileGrits: PrepScene = {
  description:
    "Three files lie beside a short, bare nail. The black square file is marked 80, the gray half-moon file 150, and the pink rounded file 240.",
  backdrop: BACKDROPS.sand,
  thumbnailCrop: { x: -2, y: 21, size: 292 },
  Artwork: FileGritsArtwork,
};
