import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";
import { SideFinger, SideNail } from "../../SideView";
import { Table } from "../parts/room";
import { ShadedPath, SoftSpot, Stroke, WHITE } from "../parts/shapes";
import { BACKDROPS, type PrepScene } from "../scene";

const THICK_PROFILE = {
  path: "M0 0C2 -34 40 -54 78 -52C120 -50 156 -22 164 12L160 20C144 27 120 31 92 32H48C16 32 0 20 0 0Z",
  glossPath: "M18 -16C34 -42 76 -50 108 -36C76 -41 42 -36 18 -16Z",
};
const CHAMBER = "M-900 60H300C372 60 384 120 384 200V318H-900Z";
const LED_POSITIONS = [-60, 20, 100, 180, 260];
const HEAT_WAVE = "c-12 -12 12 -22 0 -34c-8 -8 -2 -14 2 -18";

function HeatSpikeArtwork(): ReactNode {
  return (
    <>
      <Table y={318} />
      <ShadedPath
        d="M-900 14H300C410 14 420 120 420 200V322Q420 334 408 334H-900Z"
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
      <G transform="translate(140 200) scale(1.04)">
        <SoftSpot cx={80} cy={-16} rx={124} ry={84} color="#ff7a3c" opacity={0.75} />
        <SideFinger skinTone="light" />
        <SoftSpot cx={62} cy={34} rx={66} ry={30} color="#f0361c" opacity={0.7} />
        <SideNail profile={THICK_PROFILE} color="#f4b0c0" />
        <Stroke d="M3 2C40 -2 110 2 160 16" color="#a2506a" width={1.5} opacity={0.7} />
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
    "A finger inside the lamp, seen from the side. The gel is piled in one very thick dome, and heat rises from it.",
  backdrop: BACKDROPS.lilac,
  thumbnailCrop: { x: 120, y: 60, size: 240 },
  Artwork: HeatSpikeArtwork,
};
