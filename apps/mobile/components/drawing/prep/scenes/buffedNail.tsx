import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { WHITE } from "../../colors";
import { buildSparklePath } from "../../paths";
import { NaturalFinger } from "../parts/hands";
import { BufferBlock } from "../parts/handTools";
import { BACKDROPS, type PrepScene } from "../scene";

function BuffedNailArtwork(): ReactNode {
  return (
    <>
      <NaturalFinger transform="translate(288 222) scale(1.15)" skinTone="deep">
        <Path
          d="M-60 -52L60 -118V-92L-60 -26ZM-60 -18L60 -84V-76L-60 -10Z"
          fill={WHITE}
          fillOpacity={0.42}
        />
      </NaturalFinger>
      <Path d={buildSparklePath(314, 116, 26) + buildSparklePath(266, 180, 14)} fill={WHITE} />
      <Path d={buildSparklePath(364, 52, 18) + buildSparklePath(214, 48, 12)} fill="#e0a93c" />
      <BufferBlock
        transform="translate(108 176) rotate(-32) scale(0.98)"
        colors={{ top: "#d9cdf5", front: "#fbf8ff", end: "#b3a2de" }}
        gritLabel="4000"
      />
    </>
  );
}

export const buffedNail: PrepScene = {
  description:
    "A bare nail shines like glass. The buffer block that was just used on it is marked 4000.",
  backdrop: BACKDROPS.sage,
  thumbnailCrop: { x: 0, y: -10, size: 380 },
  Artwork: BuffedNailArtwork,
};
