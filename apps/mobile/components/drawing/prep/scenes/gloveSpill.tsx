import type { ReactNode } from "react";
import { GelBottle } from "../parts/containers";
import { GlovedHand } from "../parts/hands";
import { ShadedPath, Stroke, WHITE } from "../parts/shapes";
import { BACKDROPS, type PrepScene } from "../scene";

const GEL_COLOR = "#c81d4e";
const SMEARS =
  "M-79 -140C-72 -158 -52 -156 -47 -140C-44 -124 -40 -112 -42 -98C-44 -88 -52 -94 -53 -82C-53 -66 -54 -54 -61 -54C-69 -55 -65 -74 -68 -88C-76 -100 -80 -122 -79 -140ZM-150 -24C-146 -38 -130 -34 -120 -24C-110 -14 -100 -6 -102 4C-104 12 -114 6 -118 12C-126 14 -132 0 -140 -6C-146 -12 -152 -16 -150 -24Z";

function GloveSpillArtwork(): ReactNode {
  return (
    <>
      <GelBottle
        transform="translate(64 160) scale(0.85)"
        color={GEL_COLOR}
        label={["Gel", "color"]}
        isOpen
      />
      <GlovedHand transform="translate(268 222) rotate(-4) scale(0.94)" skinTone="brown">
        <ShadedPath
          d={SMEARS}
          direction="down"
          hasEdge
          stops={[
            [0, "#dd3565"],
            [1, "#ad133e"],
          ]}
        />
        <Stroke
          d="M-71 -140Q-71 -120 -66 -104M-62 -68v6M-141 -26Q-130 -24 -120 -12"
          color={WHITE}
          width={2.5}
          opacity={0.75}
        />
      </GlovedHand>
    </>
  );
}

export const gloveSpill: PrepScene = {
  description:
    "A hand in a blue nitrile glove. Wet red gel is smeared across the index finger and the thumb. An open gel bottle stands beside it.",
  backdrop: BACKDROPS.sand,
  thumbnailCrop: { x: 80, y: 20, size: 240 },
  Artwork: GloveSpillArtwork,
};
