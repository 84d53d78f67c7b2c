import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";
import { WHITE } from "../../colors";
import { Finger } from "../../Finger";
import { NAIL_SHADOW_PROPS } from "../../nailShading";
import { GelBottle, GelBrush } from "../parts/containers";
import { PaintedNail } from "../parts/hands";
import { ShadedPath, Stroke } from "../parts/shapes";
import { BACKDROPS, type PrepScene } from "../scene";

const GEL_COLOR = "#6d45b0";
const POOL =
  "M47 -92C53 -84 52 -72 57 -62C65 -48 63 -36 60 -26C60 -12 54 -2 46 3C40 12 28 12 20 9C14 7 8 3 0 -1C30 -4 47 -22 47 -52Z";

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
            [0, "#6f48b0"],
            [0.7, "#663fa3"],
            [1, "#55338a"],
          ]}
        />
        <Stroke d="M55 -52Q58 -42 55 -32M49 -9Q43 2 32 5" color={WHITE} width={2.5} opacity={0.7} />
      </G>
      <GelBottle transform="translate(88 312)" color={GEL_COLOR} label={["Gel", "color"]} isOpen />
      <GelBrush transform="translate(176 128) rotate(-54) scale(0.9)" color={GEL_COLOR} />
    </>
  );
}

export const gelOnSkin: PrepScene = {
  description:
    "A nail with a wet coat of violet gel. On the right, gel has run over the edge of the nail and pooled on the skin. The bottle and brush are beside it.",
  backdrop: BACKDROPS.sage,
  thumbnailCrop: { x: 182, y: 22, size: 236 },
  Artwork: GelOnSkinArtwork,
};
