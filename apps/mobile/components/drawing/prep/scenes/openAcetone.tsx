import type { ReactNode } from "react";
import { AcetoneBottle } from "../parts/containers";
import { Candle, OpenWindow, Table } from "../parts/room";
import { Stroke, WHITE } from "../parts/shapes";
import { BACKDROPS, type PrepScene } from "../scene";

function OpenAcetoneArtwork(): ReactNode {
  return (
    <>
      <Table y={236} />
      <OpenWindow transform="translate(194 26) scale(0.95)" />
      <AcetoneBottle transform="translate(104 296) scale(1.05)" />
      <Candle transform="translate(304 296)" />
      <Stroke
        d="M104 88C104 56 140 60 160 92S196 190 252 196M114 90C130 80 146 104 164 138S200 222 250 222"
        color={WHITE}
        width={11}
        opacity={0.55}
      />
      <Stroke
        d="M104 88C104 56 140 60 160 92S196 190 252 196M114 90C130 80 146 104 164 138S200 222 250 222"
        color="#6f93a8"
        width={2.2}
        isDashed
      />
    </>
  );
}

export const openAcetone: PrepScene = {
  description:
    "On the table, an open bottle of acetone with a flammable symbol stands next to a burning candle. Vapor drifts from the bottle. The window is open.",
  backdrop: BACKDROPS.sage,
  thumbnailCrop: { x: 50, y: 60, size: 270 },
  Artwork: OpenAcetoneArtwork,
};
