import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { WHITE } from "../../colors";
import { buildRoundedRectPath } from "../../paths";
import { BufferBlock, CuticlePusher, NailFile, WoodStick } from "../parts/handTools";
import { DropShadow, Lettering, SoftSpot, Speckles, Stroke } from "../parts/shapes";
import { BACKDROPS, type PrepScene } from "../scene";

const TOWEL = buildRoundedRectPath(10, 8, 380, 324, 16);

function UsedToolsArtwork(): ReactNode {
  return (
    <>
      <DropShadow d={TOWEL} />
      <Path d={TOWEL} fill="#51707f" />
      <Stroke
        d={buildRoundedRectPath(19, 17, 362, 306, 10)}
        color={WHITE}
        width={1.2}
        opacity={0.35}
        isDashed
      />
      <NailFile transform="translate(66 152) rotate(-93) scale(0.88)" variant="pink" grit={180} />
      <BufferBlock
        transform="translate(166 160) rotate(-87) scale(1 0.85)"
        colors={{ top: "#fff7d6", front: "#f7e5a0", end: "#dcc472" }}
      />
      <WoodStick transform="translate(254 152) rotate(-3) scale(1.1 0.92)" />
      <CuticlePusher transform="translate(334 152) rotate(3) scale(1.2 0.92)" />
      <SoftSpot cx={63} cy={82} rx={20} ry={36} color={WHITE} opacity={0.7} />
      <SoftSpot cx={70} cy={222} rx={18} ry={32} color={WHITE} opacity={0.6} />
      <Speckles
        cx={200}
        cy={170}
        rx={150}
        ry={110}
        count={130}
        size={2}
        color={WHITE}
        opacity={0.55}
        spread="cloud"
      />
      <Lettering x={70} y={306} size={24} color={WHITE} text="Emery" />
      <Lettering x={162} y={306} size={24} color={WHITE} text="Foam" />
      <Lettering x={254} y={306} size={24} color={WHITE} text="Wood" />
      <Lettering x={334} y={306} size={24} color={WHITE} text="Steel" />
    </>
  );
}

export const usedTools: PrepScene = {
  description:
    "Four dusty tools lie on a towel: an emery file, a foam buffer, a wood stick and a steel cuticle pusher.",
  backdrop: BACKDROPS.sky,
  thumbnailCrop: { x: 20, y: -12, size: 360 },
  Artwork: UsedToolsArtwork,
};
