import type { ReactNode } from "react";
import { G, Rect } from "react-native-svg";
import { WHITE } from "../../colors";
import { buildRoundedRectPath } from "../../paths";
import { DisinfectantJar, JarLid } from "../parts/containers";
import { CuticleNippers, CuticlePusher } from "../parts/handTools";
import { Table } from "../parts/room";
import { buildCylinderStops, Lettering, ShadedPath, SoftSpot, Stroke } from "../parts/shapes";
import { BACKDROPS, type PrepScene } from "../scene";

function DisinfectantJarArtwork(): ReactNode {
  return (
    <>
      <Table y={214} />
      <DisinfectantJar transform="translate(140 312) scale(1.12)">
        <CuticlePusher transform="translate(44 -132) rotate(12) scale(1.1 0.95)" />
        <CuticleNippers transform="translate(-24 -126) rotate(-7) scale(0.95 1.02)" />
      </DisinfectantJar>
      <G transform="translate(0 -8)">
        <SoftSpot cx={322} cy={250} rx={74} ry={9} />
        <ShadedPath
          d={buildRoundedRectPath(258, 168, 124, 82, 20)}
          hasEdge
          stops={buildCylinderStops(WHITE, "#f6f1f0", "#d3c8c8")}
        />
        <Rect x={269} y={179} width={102} height={44} rx={10} fill="#29252e" />
        <Lettering x={320} y={212} size={32} color="#a5f0e0" text="10:00" />
        <Stroke d="M290 236h10M315 236h10M340 236h10" color="#d08f95" width={9} />
      </G>
      <JarLid transform="translate(306 318) scale(0.95)" />
    </>
  );
}

export const disinfectantJar: PrepScene = {
  description:
    "Steel nippers and a pusher stand in a half-full jar of disinfectant. Their handles stick out of the liquid, and the lid is off. A timer shows ten minutes.",
  backdrop: BACKDROPS.lilac,
  thumbnailCrop: { x: -45, y: 20, size: 300 },
  Artwork: DisinfectantJarArtwork,
};
