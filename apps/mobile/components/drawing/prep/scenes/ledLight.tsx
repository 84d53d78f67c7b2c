import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { WHITE } from "../../colors";
import { buildRoundedRectPath } from "../../paths";
import { CuringLamp } from "../parts/CuringLamp";
import { WholeHand } from "../parts/hands";
import { PaperCard, Table } from "../parts/room";
import { Lettering, ShadedPath, Stroke } from "../parts/shapes";
import { BACKDROPS, type PrepScene } from "../scene";

function LedLightArtwork(): ReactNode {
  return (
    <>
      <Table y={250} />
      <CuringLamp transform="translate(200 312) scale(0.9)" power="on" display="LED">
        <WholeHand transform="translate(10 -2) scale(0.6)" skinTone="deep" nailColor="#f3c6cf" />
      </CuringLamp>
      <PaperCard x={30} y={6} width={340} height={104} />
      <ShadedPath
        d={buildRoundedRectPath(44, 66, 312, 32, 8)}
        stops={[
          [0, "#2b2238"],
          [0.5, "#43276e"],
          [0.505, "#7236d6"],
          [0.75, "#2b57d0"],
          [1, "#12808f"],
        ]}
      />
      <Stroke d="M200 66V98" color={WHITE} />
      <Lettering x={120} y={89} color={WHITE} text="UVA" />
      <Lettering x={280} y={89} color={WHITE} text="Visible" />
      <Path
        d="M94 66C110 66 108 42 116 42C124 42 122 66 138 66ZM190 66C206 66 204 42 212 42C220 42 218 66 234 66Z"
        fill="#7d5cf0"
      />
      <Lettering x={116} y={35} text="365 nm" />
      <Lettering x={218} y={35} text="405 nm" />
    </>
  );
}

export const ledLight: PrepScene = {
  description:
    "A bare hand in a lit LED lamp. A chart shows the lamp’s two wavelengths: 365 nanometers, in the UVA band, and 405 nanometers, at the start of visible light.",
  backdrop: BACKDROPS.sky,
  thumbnailCrop: { x: 40, y: 108, size: 320 },
  Artwork: LedLightArtwork,
};
