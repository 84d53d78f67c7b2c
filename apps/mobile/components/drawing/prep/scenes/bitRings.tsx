import type { ReactNode } from "react";
import { Ellipse, Path } from "react-native-svg";
import { Bit } from "../parts/eFile";
import { Table } from "../parts/room";
import { Clipped, Lettering, SHADOW_COLOR, ShadedPath, SoftSpot } from "../parts/shapes";
import { BACKDROPS, type PrepScene } from "../scene";

function BitRingsArtwork(): ReactNode {
  return (
    <>
      <Table y={286} />
      <SoftSpot cx={204} cy={322} rx={220} ry={16} />
      <Path
        d="M42 236H358L382 266H18Z"
        fill="#fffdfa"
        stroke={SHADOW_COLOR}
        strokeOpacity={0.2}
        strokeLinejoin="round"
      />
      {[84, 200, 316].map((x) => (
        <Ellipse key={x} cx={x} cy={252} rx={15} ry={5} fill="#6b5f60" />
      ))}
      <Clipped d="M0 0H400V254H0Z">
        <Bit transform="translate(84 158) scale(1.7)" head="barrel" ring="green" />
        <Bit transform="translate(200 158) scale(1.7)" head="cone" ring="red" />
        <Bit transform="translate(316 158) scale(1.7)" head="roundTop" ring="blue" />
      </Clipped>
      <ShadedPath
        d="M18 266H382V310Q382 322 370 322H30Q18 322 18 310Z"
        direction="down"
        hasEdge
        stops={[
          [0, "#f7f1ee"],
          [1, "#e2d7d3"],
        ]}
      />
      <Lettering x={84} y={302} size={25} text="Green" />
      <Lettering x={200} y={302} size={25} text="Red" />
      <Lettering x={316} y={302} size={25} text="Blue" />
    </>
  );
}

export const bitRings: PrepScene = {
  description:
    "Three carbide bits in a stand. The barrel bit has a green ring, the cone bit a red ring, and the round-top bit a blue ring.",
  backdrop: BACKDROPS.blush,
  thumbnailCrop: { x: 35, y: -20, size: 330 },
  Artwork: BitRingsArtwork,
};
