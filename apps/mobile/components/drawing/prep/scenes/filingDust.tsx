import type { ReactNode } from "react";
import { G } from "react-native-svg";
import { WHITE } from "../../colors";
import { Finger } from "../../Finger";
import { EFile } from "../parts/eFile";
import { PaintedNail } from "../parts/hands";
import { DeskFan, SurgicalMask, Table } from "../parts/room";
import { SoftSpot, Speckles, Stroke } from "../parts/shapes";
import { BACKDROPS, type PrepScene } from "../scene";

const DUST_COLOR = "#7d6c6c";

function FilingDustArtwork(): ReactNode {
  return (
    <>
      <Table y={200} />
      <DeskFan transform="translate(68 226) scale(1.05)" />
      <SoftSpot cx={252} cy={116} rx={130} ry={104} color={WHITE} opacity={0.95} />
      <SoftSpot cx={262} cy={112} rx={112} ry={88} color="#b3a6a6" opacity={0.6} />
      <Stroke
        d="M136 78C166 78 186 66 204 44M142 106C180 108 214 92 238 62M136 134C166 138 190 134 212 122"
        color="#558c82"
        width={3}
        opacity={0.75}
      />
      <G transform="translate(256 268) scale(0.5)">
        <Finger skinTone="deep" />
        <PaintedNail color="#e58ba5" />
      </G>
      <EFile transform="translate(298 222) rotate(-64) scale(0.55)" head="barrel" ring="blue" />
      <Speckles
        cx={270}
        cy={106}
        rx={124}
        ry={94}
        count={520}
        size={2.1}
        color={DUST_COLOR}
        opacity={0.7}
        spread="cloud"
      />
      <Speckles
        cx={254}
        cy={170}
        rx={48}
        ry={52}
        count={120}
        size={2.6}
        color="#c9728c"
        opacity={0.8}
        spread="cloud"
      />
      <SurgicalMask transform="translate(108 286) rotate(-7)" />
    </>
  );
}

export const filingDust: PrepScene = {
  description:
    "An e-file throws up a cloud of fine dust, and a desk fan blows it upward. A surgical mask lies on the table. Nothing draws the dust away.",
  backdrop: BACKDROPS.sky,
  thumbnailCrop: { x: -4, y: 20, size: 330 },
  Artwork: FilingDustArtwork,
};
