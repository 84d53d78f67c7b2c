import type { ReactNode } from "react";
import { G, Path, Rect } from "react-native-svg";
import { WHITE } from "../../colors";
import { BitHead, ControlBox, EFile } from "../parts/eFile";
import { PaperCard, Table } from "../parts/room";
import { Lettering, SoftSpot, Stroke } from "../parts/shapes";
import { BACKDROPS, type PrepScene } from "../scene";

function BitSpeedArtwork(): ReactNode {
  return (
    <>
      <Table y={206} />
      <ControlBox transform="translate(112 232)" speedLabel="7,000" />
      <Stroke d="M44 204C30 250 -30 240 -90 300" color="#4a4549" width={7} />
      <PaperCard x={226} y={24} width={158} height={208} />
      <Path d="M226 38Q226 24 240 24H370Q384 24 384 38V62H226Z" fill="#5d47a0" />
      <Lettering x={305} y={51} color={WHITE} text="Flame bit" />
      <Rect x={238} y={76} width={134} height={56} rx={28} fill="#e9e4f5" stroke="#c4bade" />
      <G transform="translate(322 104) rotate(-90) scale(1.1)">
        <BitHead head="flame" ring="red" />
      </G>
      <Lettering x={305} y={172} size={24} text="5,000–10,000" />
      <Lettering x={305} y={204} size={24} text="RPM" />
      <SoftSpot cx={110} cy={318} rx={230} ry={14} />
      <EFile transform="translate(300 286) rotate(88) scale(0.9)" head="flame" ring="red" />
    </>
  );
}

export const bitSpeed: PrepScene = {
  description:
    "The e-file’s display reads 7,000 RPM. A diamond flame bit is in the handpiece, and its pack reads 5,000 to 10,000 RPM.",
  backdrop: BACKDROPS.lilac,
  thumbnailCrop: { x: -2, y: 18, size: 226 },
  Artwork: BitSpeedArtwork,
};
