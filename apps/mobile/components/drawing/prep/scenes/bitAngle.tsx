import type { ReactNode } from "react";
import { G } from "react-native-svg";
import { SideFinger, SideNail } from "../../SideView";
import { EFile } from "../parts/eFile";
import { Speckles, Stroke, TEXT_COLOR } from "../parts/shapes";
import { BACKDROPS, type PrepScene } from "../scene";

const GROOVED_PROFILE = {
  path: "M0 0C6 -6 13 -10 20 -12L30 4L56 -18C90 -20 140 -6 174 10L172 18C150 26 120 31 92 32H48C16 32 0 20 0 0Z",
  glossPath: "M60 -10C90 -11 124 -3 150 8C120 1 90 -4 60 -10Z",
};

function BitAngleArtwork(): ReactNode {
  return (
    <G transform="translate(112 182) scale(1.36)">
      <SideFinger skinTone="tan" />
      <SideNail profile={GROOVED_PROFILE} color="#c2456b" />
      <Stroke d="M20 -11L30 4L55 -17" color="#f8d3dd" width={2.5} />
      <Speckles
        cx={4}
        cy={-30}
        rx={34}
        ry={24}
        count={70}
        size={1.6}
        color="#c2456b"
        opacity={0.7}
        spread="cloud"
      />
      <EFile transform="translate(78 -65) rotate(-130)" head="barrel" ring="blue" />
      <Stroke
        d="M64 -22H170M122 -22A66 66 0 0 0 106 -64"
        color={TEXT_COLOR}
        width={1.5}
        opacity={0.65}
        isDashed
      />
    </G>
  );
}

export const bitAngle: PrepScene = {
  description:
    "A finger from the side. A barrel bit is tilted steeply, so that only its front rim touches the gel near the cuticle, where it has sunk in.",
  backdrop: BACKDROPS.sage,
  thumbnailCrop: { x: 90, y: 50, size: 240 },
  Artwork: BitAngleArtwork,
};
