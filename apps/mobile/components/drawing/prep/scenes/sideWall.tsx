import type { ReactNode } from "react";
import { G } from "react-native-svg";
import { Finger } from "../../Finger";
import { Nail, NailFill } from "../../Nail";
import { NailFile } from "../parts/handTools";
import { INK, Speckles, Stroke, WHITE } from "../parts/shapes";
import { BACKDROPS, type PrepScene } from "../scene";

const GEOMETRY = { leftTipHalfWidth: 40, rightTipHalfWidth: 40, length: 215, cornerRounding: 0.25 };
const NOTCHED_OUTLINE =
  "M0 0C-28 0 -50 -14 -50 -48V-110L-42 -205Q-41 -215 -31 -215H31Q41 -215 42 -205L47 -152C44 -140 28 -136 28 -123C28 -110 46 -106 50 -94V-48C50 -14 28 0 0 0Z";

function SideWallArtwork(): ReactNode {
  return (
    <>
      <G transform="translate(140 272) scale(1.15)">
        <Finger skinTone="tan" />
        <Nail geometry={GEOMETRY} outline={NOTCHED_OUTLINE}>
          <NailFill fill="#9c2f55" />
          <Stroke
            d="M47 -152C44 -140 28 -136 28 -123C28 -110 46 -106 50 -94"
            color="#e8b4c4"
            width={7}
            opacity={0.8}
          />
        </Nail>
        <NailFile
          transform="translate(142 -148) rotate(-12) scale(0.78 0.62)"
          variant="pink"
          grit={180}
          hasGritLabel={false}
        />
        <Speckles
          cx={72}
          cy={-104}
          rx={34}
          ry={30}
          count={60}
          size={2}
          color={WHITE}
          spread="cloud"
        />
      </G>
      <Stroke
        d="M256 158L346 139M268 146L256 158L272 165M330 132L346 139L334 151"
        color={INK}
        width={3}
        opacity={0.6}
      />
    </>
  );
}

export const sideWall: PrepScene = {
  description:
    "A long extension seen from above. The end of a file digs into its right side where the nail leaves the finger, and has cut a notch there. The left side is straight.",
  backdrop: BACKDROPS.sky,
  thumbnailCrop: { x: 90, y: 50, size: 230 },
  Artwork: SideWallArtwork,
};
