import type { ReactNode } from "react";
import { AcetoneBottle } from "../parts/containers";
import { Candle, OpenWindow, Table } from "../parts/room";
import { SoftSpot, Stroke } from "../parts/shapes";
import { BACKDROPS, type PrepScene } from "../scene";

const VAPOR_COLOR = "#6d93b3";
const VAPOR_WISPS =
  "M98 86c-10 -12 8 -18 0 -32M114 86c-4 -16 16 -16 16 -32M140 84c14 -10 14 12 28 10s8 18 18 22M176 134c16 2 4 22 18 26s2 20 16 24M186 200c14 -4 14 14 28 12s16 12 30 8M220 184c12 -2 12 12 24 10s12 6 20 4";

function OpenAcetoneArtwork(): ReactNode {
  return (
    <>
      <Table y={236} />
      <OpenWindow transform="translate(214 14) scale(0.9)" />
      <AcetoneBottle transform="translate(104 296) scale(1.05)" />
      <Candle transform="translate(304 296)" />
      <SoftSpot cx={128} cy={76} rx={48} ry={36} color={VAPOR_COLOR} opacity={0.4} />
      <SoftSpot cx={192} cy={150} rx={44} ry={66} color={VAPOR_COLOR} opacity={0.36} />
      <SoftSpot cx={232} cy={212} rx={58} ry={36} color={VAPOR_COLOR} opacity={0.36} />
      <Stroke d={VAPOR_WISPS} color={VAPOR_COLOR} width={3} opacity={0.85} />
    </>
  );
}

export const openAcetone: PrepScene = {
  description:
    "On the table, an open bottle of acetone with a flammable symbol stands next to a burning candle. Vapor drifts from the bottle. The window is open.",
  backdrop: BACKDROPS.sand,
  thumbnailCrop: { x: 30, y: 20, size: 330 },
  Artwork: OpenAcetoneArtwork,
};
