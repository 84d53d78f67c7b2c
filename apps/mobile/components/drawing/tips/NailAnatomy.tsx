import { getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Circle, G, Line, Path, Text } from "react-native-svg";
import { fontFamilies } from "@/theme/tokens";
import { BareNail } from "../BareNail";
import { Drawing, type ViewBox } from "../Drawing";
import { Finger } from "../Finger";
import { Nail } from "../Nail";

const VIEW_BOX: ViewBox = { x: -200, y: -185, width: 400, height: 250 };
const CUTICLE_FILM = "M-50 -44C-44 -18 -26 -11 0 -11C26 -11 44 -18 50 -44V4H-50Z";
const LABEL_OFFSET = 98;

/** A part's label goes on the side that its `x` points to. */
const PARTS = [
  { name: "Free edge", x: -12, y: -146 },
  { name: "Smile line", x: 28, y: -119 },
  { name: "Nail plate", x: -10, y: -80 },
  { name: "Side wall", x: 55, y: -62 },
  { name: "Cuticle", x: -30, y: -12 },
  { name: "Living fold", x: 16, y: 13 },
];

const DESCRIPTION =
  "A bare nail. From the tip down: the free edge, the smile line, the nail plate between its side walls, the thin cuticle, and the fold of living skin.";

/** A bare nail with its parts named in `labelColor`. Fills its parent. */
export function NailAnatomy({ labelColor }: { labelColor: string }): ReactNode {
  return (
    <Drawing viewBox={VIEW_BOX} align="bottom" label={DESCRIPTION}>
      <Finger skinTone="tan" />
      <Nail geometry={getShapeGeometry("oval", 165)}>
        <BareNail skinTone="tan" />
        <Path d={CUTICLE_FILM} fill="#ffffff" fillOpacity={0.55} />
      </Nail>
      {PARTS.map(({ name, x, y }) => {
        const labelX = Math.sign(x) * LABEL_OFFSET;
        return (
          <G key={name}>
            <Line x1={x} y1={y} x2={labelX * 0.94} y2={y} stroke={labelColor} strokeWidth={1.2} />
            <Circle cx={x} cy={y} r={3.5} fill="#32302f" stroke="#ffffff" strokeWidth={1.5} />
            <Text
              x={labelX}
              y={y + 5}
              textAnchor={x < 0 ? "end" : "start"}
              fontFamily={fontFamilies.semibold}
              fontSize={18}
              fill={labelColor}
            >
              {name}
            </Text>
          </G>
        );
      })}
    </Drawing>
  );
}
