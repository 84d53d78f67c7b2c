import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";
import { WHITE } from "../../colors";
import { SideFinger, SideNail } from "../../SideView";
import { SKIN_PALETTES } from "../../skinTones";
import { Table } from "../parts/room";
import { ShadedPath, SoftSpot, Stroke } from "../parts/shapes";
import { BACKDROPS, type PrepScene } from "../scene";

const NATURAL_PROFILE = {
  path: "M0 0C40 -4 100 0 152 16L150 21C134 28 116 31 92 32H48C16 32 0 20 0 0Z",
  glossPath: "M20 6C56 4 96 8 124 15C92 12 56 9 20 6Z",
};
const GEL_DOME = "M0 0C2 -34 40 -54 78 -52C118 -50 150 -22 152 16C100 0 40 -4 0 0Z";
const CHAMBER = "M-900 60H280C356 60 368 120 368 200V318H-900Z";
const LED_POSITIONS = [-60, 20, 100, 180, 260];
const HEAT_WAVE = "c-12 -12 12 -22 0 -34c-8 -8 -2 -14 2 -18";

function HeatSpikeArtwork(): ReactNode {
  return (
    <>
      <Table y={318} />
      <ShadedPath
        d="M-900 14H280C388 14 396 120 396 200V322Q396 334 384 334H-900Z"
        direction="down"
        hasEdge
        stops={[
          [0, WHITE],
          [1, "#ddd4d9"],
        ]}
      />
      <ShadedPath
        d={CHAMBER}
        direction="down"
        stops={[
          [0, "#2f1c80"],
          [1, "#7d5cf0"],
        ]}
      />
      {LED_POSITIONS.map((x) => (
        <G key={x} transform={`translate(${x} 60)`}>
          <ShadedPath
            d="M-10 0H10L56 170H-56Z"
            direction="down"
            stops={[
              [0, "#d9ccff", 0.55],
              [1, "#d9ccff", 0],
            ]}
          />
          <Path d="M-12 0A12 10 0 0 0 12 0Z" fill={WHITE} />
        </G>
      ))}
      <G transform="translate(150 194) scale(1.04)">
        <SoftSpot cx={80} cy={-16} rx={124} ry={84} color="#ff7a3c" opacity={0.75} />
        <SideFinger skinTone="light" />
        <SoftSpot cx={62} cy={40} rx={62} ry={30} color="#f0361c" opacity={0.7} />
        <SideNail profile={NATURAL_PROFILE} color={SKIN_PALETTES.light.nailBed} />
        <ShadedPath
          d={GEL_DOME}
          direction="down"
          stops={[
            [0, "#f4fbff", 0.92],
            [0.6, "#dcecff", 0.72],
            [1, "#c9dcff", 0.6],
          ]}
        />
        <Stroke d={GEL_DOME} color={WHITE} width={1.5} opacity={0.7} />
        <Path d="M14 -14C28 -40 70 -50 104 -38C72 -42 38 -36 14 -14Z" fill={WHITE} />
        <Stroke
          d="M78 -44V-4M72 -38L78 -45L84 -38M72 -10L78 -3L84 -10"
          color="#35208f"
          width={2.5}
        />
        <Stroke
          d={`M36 -54${HEAT_WAVE}M80 -64${HEAT_WAVE}M124 -52${HEAT_WAVE}`}
          color="#ffc24b"
          width={5}
        />
      </G>
    </>
  );
}

export const heatSpike: PrepScene = {
  description:
    "A finger inside the lamp, seen from the side. Clear gel is piled in one very thick dome, and heat rises from it.",
  backdrop: BACKDROPS.lilac,
  thumbnailCrop: { x: 120, y: 60, size: 240 },
  Artwork: HeatSpikeArtwork,
};
