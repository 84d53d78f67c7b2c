import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";
import { Finger } from "../../Finger";
import { NAIL_SHADOW_PROPS } from "../../nailShading";
import { GelBottle, GelBrush } from "../parts/containers";
import { PaintedNail } from "../parts/hands";
import { ShadedPath, Stroke, WHITE } from "../parts/shapes";
import { BACKDROPS, type PrepScene } from "../scene";

const GEL_COLOR = "#b3123f";
const POOL =
  "M46 -84C54 -78 54 -66 60 -56C70 -42 66 -28 62 -18C60 0 46 14 30 14C18 16 12 6 2 -1C30 -6 44 -24 46 -84Z";

function GelOnSkinArtwork(): ReactNode {
  return (
    <>
      <G transform="translate(272 236) scale(1.12)">
        <Finger skinTone="light" />
        <Path d={POOL} {...NAIL_SHADOW_PROPS} />
        <PaintedNail color={GEL_COLOR} />
        <ShadedPath
          d={POOL}
          stops={[
            [0, "#ad133e"],
            [1, "#8f1034"],
          ]}
        />
        <Stroke d="M57 -44Q61 -34 57 -24M51 -6Q46 4 36 7" color={WHITE} width={2.5} opacity={0.7} />
      </G>
      <GelBottle transform="translate(88 312)" color={GEL_COLOR} label={["Gel", "color"]} isOpen />
      <GelBrush transform="translate(176 128) rotate(-54) scale(0.9)" color={GEL_COLOR} />
    </>
  );
}

export const gelOnSkin: PrepScene = {
  description:
    "A nail with a wet coat of red gel. On the right, gel has run over the edge of the nail and pooled on the skin. The bottle and brush are beside it.",
  backdrop: BACKDROPS.blush,
  thumbnailCrop: { x: 160, y: 60, size: 220 },
  Artwork: GelOnSkinArtwork,
};
