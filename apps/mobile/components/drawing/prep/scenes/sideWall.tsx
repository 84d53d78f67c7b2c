import type { ReactNode } from "react";
import { G } from "react-native-svg";
import { Finger } from "../../Finger";
import { Nail, NailFill } from "../../Nail";
import { NailFile } from "../parts/handTools";
import { Speckles, Stroke, TEXT_COLOR } from "../parts/shapes";
import { BACKDROPS, type PrepScene } from "../scene";

const GEOMETRY = { leftTipHalfWidth: 40, rightTipHalfWidth: 40, length: 215, cornerRounding: 0.25 };
const NOTCHED_OUTLINE =
  "M0 0C-28 0 -50 -14 -50 -48V-110L-42 -205Q-41 -215 -31 -215H31Q41 -215 42 -205L46 -160L29 -122L50 -108V-48C50 -14 28 0 0 0Z";

function SideWallArtwork(): ReactNode {
  return (
    <>
      <G transform="translate(140 286) scale(1.15)">
        <Finger skinTone="tan" />
        <Nail geometry={GEOMETRY} outline={NOTCHED_OUTLINE}>
          <NailFill fill="#d9587c" />
          <Stroke d="M46 -160L29 -122L50 -108" color="#fbe0e8" width={7} opacity={0.8} />
        </Nail>
        <NailFile
          transform="translate(43 -134) rotate(-56) scale(0.72) translate(135 25)"
          variant="black"
          grit={150}
        />
        <Speckles
          cx={82}
          cy={-92}
          rx={26}
          ry={26}
          count={50}
          size={2}
          color="#c9587f"
          opacity={0.8}
          spread="cloud"
        />
      </G>
      <Stroke
        d="M262 146L312 72M261 130L262 146L277 141M297 77L312 72L313 88"
        color={TEXT_COLOR}
        width={3}
        opacity={0.6}
      />
    </>
  );
}

export const sideWall: PrepScene = {
  description:
    "A long extension seen from above. The corner of a file digs into its right side where the nail leaves the finger, and has cut a notch there. The left side is straight.",
  backdrop: BACKDROPS.sky,
  thumbnailCrop: { x: 50, y: 20, size: 270 },
  Artwork: SideWallArtwork,
};
