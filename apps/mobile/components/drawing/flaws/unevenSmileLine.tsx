import { getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Ellipse, Path } from "react-native-svg";
import { Nail, NailFill } from "../Nail";
import { SKIN_PALETTES } from "../skinTones";
import { createTopViewDrawing, type FlawNailProps } from "./flawDrawing";

const GEOMETRY = getShapeGeometry("softSquare", 175);
const RIGHT_HALF = "M-60 -190H60V-104H51C44 -128 24 -139 0 -139";
const EVEN_TIP = `${RIGHT_HALF}C-24 -139 -44 -128 -51 -104H-60Z`;
const UNEVEN_TIP = `${RIGHT_HALF}C-8 -139 -16 -138 -22 -133C-27 -129 -27 -123 -32 -119C-36 -116 -38 -113 -39 -106C-40 -98 -45 -92 -51 -83H-60Z`;

function FrenchNail({ skinTone, hasFlaw }: FlawNailProps): ReactNode {
  return (
    <Nail geometry={GEOMETRY}>
      <NailFill fill="#dba096" />
      <Ellipse cy={2} rx={30} ry={26} fill={SKIN_PALETTES[skinTone].halfMoon} fillOpacity={0.3} />
      <Path d={hasFlaw ? UNEVEN_TIP : EVEN_TIP} fill="#fffdfa" />
    </Nail>
  );
}

export const unevenSmileLine = createTopViewDrawing(GEOMETRY, FrenchNail);
