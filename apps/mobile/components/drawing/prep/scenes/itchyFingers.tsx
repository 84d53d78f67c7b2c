import { getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";
import { BareNail } from "../../BareNail";
import { Hand } from "../../Hand";
import { Nail } from "../../Nail";
import { SoftSpot, Stroke, WHITE } from "../parts/shapes";
import { BACKDROPS, type PrepScene } from "../scene";

const RASH_COLOR = "#9c2440";
const BLISTERS =
  "M-62 -52h.2M-60 -30h.2M-50 -6h.2M-36 14h.2M-47 24h.2M-14 22h.2M22 20h.2M34 30h.2M44 6h.2M60 -22h.2M62 -66h.2";
const CRACKS = "M56 -44l8 3l5 -3M2 9l3 10l-3 9l3 7M-58 -78l-7 -4M52 -6l10 9l1 8M-28 6l-4 -2";

function IrritatedFingertip(): ReactNode {
  return (
    <>
      <SoftSpot cx={0} cy={6} rx={74} ry={56} color={RASH_COLOR} opacity={0.75} />
      <Stroke
        d="M-56 -88V-48C-56 -6 -30 8 0 8C30 8 56 -6 56 -48V-88"
        color={RASH_COLOR}
        width={26}
        opacity={0.22}
      />
      <Stroke
        d="M-54 -90V-48C-54 -6 -30 6 0 6C30 6 54 -6 54 -48V-90"
        color={RASH_COLOR}
        width={14}
        opacity={0.3}
      />
      <Stroke d={BLISTERS} color={RASH_COLOR} width={10} opacity={0.5} />
      <Stroke d={BLISTERS} color="#efc6a6" width={6.5} />
      <G transform="translate(-1 -1)">
        <Stroke d={BLISTERS} color={WHITE} />
      </G>
      <Path
        d="M8 30l10 -2l-3 9ZM56 -52l9 -6l-1 10ZM-66 -14l9 -3l-2 10ZM-28 30l9 3l-8 6Z"
        fill="#f6e3d2"
        fillOpacity={0.85}
      />
      <Stroke d={CRACKS} color="#5e1020" width={1.7} />
      <Nail geometry={getShapeGeometry("oval")}>
        <BareNail skinTone="brown" />
        <Path d="M-60 -260H60V-66H50C44 -10 -44 -10 -50 -66H-60Z" fill="#2f7f86" />
      </Nail>
    </>
  );
}

function ItchyFingersArtwork(): ReactNode {
  return (
    <G transform="translate(200 196) scale(0.84)">
      <Hand
        skinTone="brown"
        left={<IrritatedFingertip />}
        middle={<IrritatedFingertip />}
        right={<IrritatedFingertip />}
      />
    </G>
  );
}

export const itchyFingers: PrepScene = {
  description:
    "Three fingers with grown-out gel. The skin around every nail is dark red and swollen, with tiny blisters, cracks and peeling.",
  backdrop: BACKDROPS.lilac,
  thumbnailCrop: { x: 90, y: 50, size: 220 },
  Artwork: ItchyFingersArtwork,
};
