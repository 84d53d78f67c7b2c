import type { ReactNode } from "react";
import { WHITE } from "../../colors";
import { GelBottle } from "../parts/containers";
import { GlovedHand } from "../parts/hands";
import { ShadedPath, Stroke } from "../parts/shapes";
import { BACKDROPS, type PrepScene } from "../scene";

const GEL_COLOR = "#f0559b";
const SMEARS =
  "M-78 -128C-72 -146 -54 -142 -46 -128C-42 -112 -38 -92 -34 -76C-28 -66 -24 -84 -24 -102C-20 -118 -4 -112 -4 -96C-4 -80 2 -66 -4 -52C-10 -40 -22 -44 -26 -32C-28 -18 -24 -4 -31 0C-42 2 -38 -18 -42 -30C-46 -42 -54 -36 -60 -44C-70 -56 -66 -76 -72 -92C-76 -104 -80 -116 -78 -128ZM-12 -26a5 6 0 1 0 0.1 0ZM12 -44a3 3.5 0 1 0 0.1 0Z";

function GloveSpillArtwork(): ReactNode {
  return (
    <>
      <GelBottle
        transform="translate(68 290) scale(0.95)"
        color={GEL_COLOR}
        label={["Gel", "color"]}
        isOpen
      />
      <GlovedHand transform="translate(276 198) rotate(-4) scale(0.85)" skinTone="brown">
        <ShadedPath
          d={SMEARS}
          direction="down"
          hasEdge
          stops={[
            [0, "#ff7db6"],
            [1, "#e2418a"],
          ]}
        />
        <Stroke
          d="M-69 -128Q-68 -108 -62 -92M-58 -62q2 8 7 12M-17 -102v16M-33 -14v6"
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
    "A hand in a blue nitrile glove. Wet pink gel is smeared across two fingers and the back of the hand. An open gel bottle stands beside it.",
  backdrop: BACKDROPS.blush,
  thumbnailCrop: { x: 120, y: -4, size: 284 },
  Artwork: GloveSpillArtwork,
};
