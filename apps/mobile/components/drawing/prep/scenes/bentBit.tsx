import type { ReactNode } from "react";
import { G } from "react-native-svg";
import { BitHead, Handpiece } from "../parts/eFile";
import { ShadedPath, STEEL_STOPS, Stroke, TEXT_COLOR } from "../parts/shapes";
import { BACKDROPS, type PrepScene } from "../scene";

const BEND_DEGREES = 15;

function BentHead({ angle }: { angle: number }): ReactNode {
  return (
    <G transform={`translate(0 22) rotate(${angle}) translate(0 -52)`}>
      <ShadedPath d="M-6 30H6V54H-6Z" stops={STEEL_STOPS} />
      <BitHead head="cone" ring="blue" />
    </G>
  );
}

function BentBitArtwork(): ReactNode {
  return (
    <G transform="translate(200 176) rotate(52) scale(1.45)">
      <Stroke d="M0 20V-140" color={TEXT_COLOR} width={1.3} opacity={0.55} isDashed />
      <G opacity={0.22}>
        <BentHead angle={-BEND_DEGREES} />
      </G>
      <ShadedPath d="M-6 21H6V70H-6Z" stops={STEEL_STOPS} />
      <BentHead angle={BEND_DEGREES} />
      <Handpiece />
      <Stroke
        d="M56 -92Q62 -70 52 -46M67 -88Q72 -70 64 -52M-56 -92Q-62 -70 -52 -46M-67 -88Q-72 -70 -64 -52M32 92l5 8l-4 8l6 8l-3 8M-32 92l-5 8l4 8l-6 8l3 8"
        color="#2a6288"
        opacity={0.8}
      />
    </G>
  );
}

export const bentBit: PrepScene = {
  description:
    "A bit in the handpiece. Its shank has a kink, so the head sits off the center line and swings from side to side.",
  backdrop: BACKDROPS.sky,
  thumbnailCrop: { x: 150, y: 0, size: 250 },
  Artwork: BentBitArtwork,
};
