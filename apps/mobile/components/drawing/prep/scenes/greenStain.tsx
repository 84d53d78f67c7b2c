import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";
import { BareNail } from "../../BareNail";
import { Hand } from "../../Hand";
import { Nail } from "../../Nail";
import { PaintedNail, SHORT_NAIL } from "../parts/hands";
import { NailFile } from "../parts/handTools";
import { SoftSpot, Speckles } from "../parts/shapes";
import { BACKDROPS, type PrepScene } from "../scene";

const GEL_COLOR = "#d9738f";
const STAIN =
  "M-52 -104C-36 -112 -22 -100 -10 -92C6 -86 14 -70 6 -58C2 -44 -14 -46 -22 -36C-32 -28 -44 -36 -52 -42Z";

function GreenStainArtwork(): ReactNode {
  return (
    <>
      <NailFile transform="translate(232 38) rotate(4) scale(0.86)" variant="gray" grit={180} />
      <Speckles
        cx={280}
        cy={78}
        rx={80}
        ry={22}
        count={70}
        size={2.2}
        color={GEL_COLOR}
        opacity={0.7}
        spread="cloud"
      />
      <G transform="translate(200 222) scale(0.9)">
        <Hand
          skinTone="light"
          left={<PaintedNail color={GEL_COLOR} />}
          right={<PaintedNail color={GEL_COLOR} />}
          middle={
            <Nail geometry={SHORT_NAIL} finish="matte">
              <BareNail skinTone="light" />
              <SoftSpot cx={-22} cy={-70} rx={54} ry={56} color="#b5b23c" opacity={0.95} />
              <Path d={STAIN} fill="#6f9138" fillOpacity={0.5} />
              <SoftSpot cx={-32} cy={-72} rx={30} ry={32} color="#2f5e33" opacity={0.85} />
            </Nail>
          }
        />
      </G>
    </>
  );
}

export const greenStain: PrepScene = {
  description:
    "Three fingers. Two wear pink gel. The middle nail has been filed bare and has a yellow-green patch at one side. A dusty file lies above them.",
  backdrop: BACKDROPS.blush,
  thumbnailCrop: { x: 105, y: 60, size: 190 },
  Artwork: GreenStainArtwork,
};
