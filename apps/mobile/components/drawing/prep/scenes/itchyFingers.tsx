import { getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";
import { BareNail } from "../../BareNail";
import { WHITE } from "../../colors";
import { Hand } from "../../Hand";
import { Nail } from "../../Nail";
import { SoftSpot, Stroke } from "../parts/shapes";
import { BACKDROPS, type PrepScene } from "../scene";

const RASH_COLOR = "#8f2f3f";
const BLISTERS =
  "M-61 -50h.2M-64 -41h.2M-58 -33h.2M-44 8h.2M-36 15h.2M-46 18h.2M-38 25h.2M-27 19h.2M36 16h.2M44 9h.2M45 19h.2M61 -62h.2";
const CRACKS = "M55 -36q6 1 11 6M54 -26q6 3 9 8M4 9q2 7 0 14M13 8q4 6 4 11M-56 -76l-8 -3";
const PEELING =
  "M52 -14q8 0 10 6q-7 -2 -12 2ZM-14 12q7 -1 11 4q-7 0 -11 4ZM-58 -16q5 3 5 10q-5 -3 -9 -3ZM56 -50q7 0 10 5q-6 -1 -10 1Z";

function IrritatedFingertip({ isMirrored = false }: { isMirrored?: boolean }): ReactNode {
  return (
    <>
      <SoftSpot cx={0} cy={6} rx={74} ry={56} color={RASH_COLOR} opacity={0.6} />
      <Stroke
        d="M-56 -58V-48C-56 -6 -30 8 0 8C30 8 56 -6 56 -48V-58"
        color={RASH_COLOR}
        width={26}
        opacity={0.22}
      />
      <Stroke
        d="M-53 -80V-48C-53 -6 -30 6 0 6C30 6 53 -6 53 -48V-80"
        color={RASH_COLOR}
        width={14}
        opacity={0.3}
      />
      <G transform={`scale(${isMirrored ? -1 : 1} 1)`}>
        <Stroke d={BLISTERS} color={RASH_COLOR} width={9} opacity={0.45} />
        <Stroke d={BLISTERS} color="#cf9173" width={7} opacity={0.85} />
        <G transform="translate(-1 -1)">
          <Stroke d={BLISTERS} color={WHITE} width={1.6} opacity={0.65} />
        </G>
        <Path d={PEELING} fill="#ecd3bd" fillOpacity={0.75} />
        <Stroke d={CRACKS} color="#5e1020" width={1.3} opacity={0.8} />
      </G>
      <Nail geometry={getShapeGeometry("oval")}>
        <BareNail skinTone="brown" />
        <Path d="M-60 -260H60V-66H50C44 -10 -44 -10 -50 -66H-60Z" fill="#7fa3cf" />
      </Nail>
    </>
  );
}

function ItchyFingersArtwork(): ReactNode {
  return (
    <G transform="translate(200 186) scale(0.84)">
      <Hand
        skinTone="brown"
        left={<IrritatedFingertip />}
        middle={<IrritatedFingertip isMirrored />}
        right={<IrritatedFingertip />}
      />
    </G>
  );
}

export const itchyFingers: PrepScene = {
  description:
    "Three fingers with grown-out gel. The skin around every nail is dark red and swollen, with tiny blisters, cracks and peeling.",
  backdrop: BACKDROPS.sand,
  thumbnailCrop: { x: 60, y: 10, size: 280 },
  Artwork: ItchyFingersArtwork,
};
