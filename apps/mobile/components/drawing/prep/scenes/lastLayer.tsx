import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";
import { Finger } from "../../Finger";
import { Nail, NailFill } from "../../Nail";
import { SKIN_PALETTES } from "../../skinTones";
import { EFile } from "../parts/eFile";
import { SHORT_NAIL } from "../parts/hands";
import { SoftSpot, Speckles, Stroke, WHITE } from "../parts/shapes";
import { BACKDROPS, type PrepScene } from "../scene";

const GEL_COLOR = "#3f6fae";
const THINNED_GEL =
  "M-38 -112C-28 -132 4 -126 22 -128C42 -122 40 -96 42 -74C42 -50 36 -28 16 -20C-4 -14 -30 -22 -38 -44C-44 -66 -42 -92 -38 -112Z";
const BARE_PATCH =
  "M-28 -98C-22 -114 -8 -108 2 -112C18 -114 22 -100 22 -88C30 -76 24 -62 18 -52C14 -36 -2 -40 -10 -34C-26 -36 -26 -52 -30 -62C-36 -76 -28 -86 -28 -98Z";

function LastLayerArtwork(): ReactNode {
  return (
    <G transform="translate(140 250) scale(1.35)">
      <Finger skinTone="brown" />
      <Nail geometry={SHORT_NAIL} finish="matte">
        <NailFill fill={GEL_COLOR} />
        <Path d={THINNED_GEL} fill="#9db4d6" stroke="#7395c6" strokeWidth={6} />
        <Path d={BARE_PATCH} fill={SKIN_PALETTES.brown.nailBed} stroke="#dfd3d8" strokeWidth={3} />
        <Stroke
          d="M-44 -118l14 -12M-46 -40l12 -12M-20 -14l14 -10M8 -10l18 -14M-12 -130l12 -10M-46 -84l8 -8"
          color={WHITE}
          width={1}
          opacity={0.5}
        />
      </Nail>
      <Speckles
        cx={66}
        cy={-112}
        rx={52}
        ry={44}
        count={90}
        size={1.7}
        color={GEL_COLOR}
        opacity={0.6}
        spread="cloud"
      />
      <SoftSpot cx={52} cy={-62} rx={30} ry={34} />
      <EFile transform="translate(78 -50) rotate(-48) scale(0.72)" head="barrel" ring="green" />
    </G>
  );
}

export const lastLayer: PrepScene = {
  description:
    "Most of the blue gel has been filed thin, and a patch of bare nail shows in the middle. A carbide barrel bit is at the edge of the patch.",
  backdrop: BACKDROPS.sand,
  thumbnailCrop: { x: 40, y: 40, size: 230 },
  Artwork: LastLayerArtwork,
};
