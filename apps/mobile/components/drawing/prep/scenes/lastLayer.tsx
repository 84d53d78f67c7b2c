import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";
import { WHITE } from "../../colors";
import { Finger } from "../../Finger";
import { Nail, NailFill } from "../../Nail";
import { SKIN_PALETTES } from "../../skinTones";
import { EFile } from "../parts/eFile";
import { SHORT_NAIL } from "../parts/hands";
import { SoftSpot, Speckles, Stroke } from "../parts/shapes";
import { BACKDROPS, type PrepScene } from "../scene";

const GEL_COLOR = "#3f6fae";
const BARE_PATCH =
  "M-30 -92C-26 -104 -20 -98 -14 -112C-8 -120 -4 -106 4 -112C14 -120 14 -102 22 -98C28 -92 18 -84 22 -74C26 -62 12 -62 12 -50C10 -38 0 -48 -6 -38C-14 -30 -16 -46 -24 -48C-34 -52 -24 -64 -28 -72C-34 -80 -32 -86 -30 -92Z";
const FILE_MARKS =
  "M-44 -108l12 -22M-38 -104l14 -26M-46 -44l10 -20M-30 -16l12 -22M-20 -12l10 -18M10 -10l14 -26M22 -14l14 -26M-10 -124l10 -18M14 -120l10 -18M-48 -76l8 -16M32 -44l12 -22";

function LastLayerArtwork(): ReactNode {
  return (
    <G transform="translate(130 280) scale(1.4)">
      <Finger skinTone="light" />
      <Nail geometry={SHORT_NAIL} finish="matte">
        <NailFill fill={GEL_COLOR} />
        <SoftSpot cx={-2} cy={-76} rx={58} ry={80} color="#c5d3ea" opacity={1} />
        <Path
          d={BARE_PATCH}
          fill={SKIN_PALETTES.light.nailBed}
          stroke="#eadfe3"
          strokeWidth={2.5}
        />
        <Stroke
          d="M-16 -96V-56M-6 -102V-50M4 -100V-58M13 -92V-70"
          color="#d4958c"
          width={1}
          opacity={0.6}
        />
        <Stroke d={FILE_MARKS} color={WHITE} width={1} opacity={0.35} />
      </Nail>
      <Speckles
        cx={58}
        cy={-146}
        rx={46}
        ry={30}
        count={90}
        size={1.7}
        color={GEL_COLOR}
        opacity={0.6}
        spread="cloud"
      />
      <SoftSpot cx={40} cy={-88} rx={30} ry={20} />
      <EFile transform="translate(74 -108) rotate(-106) scale(0.72)" head="barrel" ring="green" />
    </G>
  );
}

export const lastLayer: PrepScene = {
  description:
    "Most of the blue gel has been filed thin, and a patch of bare nail shows in the middle. A carbide barrel bit is at the edge of the patch.",
  backdrop: BACKDROPS.lilac,
  thumbnailCrop: { x: 30, y: 50, size: 260 },
  Artwork: LastLayerArtwork,
};
