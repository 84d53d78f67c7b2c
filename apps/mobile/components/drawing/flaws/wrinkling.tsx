import { formatPoint, getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Defs, Ellipse, Path } from "react-native-svg";
import { CenterGradient, useDefinition } from "../gradients";
import { ROUND_LINE_PROPS } from "../lineProps";
import { Nail, NailFill } from "../Nail";
import { createTopViewDrawing, type FlawNailProps } from "./flawDrawing";

const GEOMETRY = getShapeGeometry("square", 160);
const PATCH = { x: 15, y: -41, radius: 31 };
const RIDGE_COUNT = 12;
const POINTS_PER_RIDGE = 32;

/** Returns rows of irregular waves that cover the square around `PATCH`. */
function buildRidgePath(): string {
  const size = 2 * PATCH.radius;
  return Array.from({ length: RIDGE_COUNT }, (_, row) => {
    const points = Array.from({ length: POINTS_PER_RIDGE }, (_, column) => {
      const x = (size * column) / (POINTS_PER_RIDGE - 1);
      const wave = 2.8 * Math.sin(x / 6.5 + row * 0.4) + 1.1 * Math.sin(x / 2.6 + row * 1.1);
      const y = (size * row) / (RIDGE_COUNT - 1) + wave;
      return formatPoint({ x: PATCH.x - PATCH.radius + x, y: PATCH.y - PATCH.radius + y });
    });
    return `M${points.join("L")}`;
  }).join("");
}

function Wrinkles(): ReactNode {
  const haze = useDefinition();
  const crest = useDefinition();
  const trough = useDefinition();
  const ridgePath = buildRidgePath();
  return (
    <>
      <Defs>
        <CenterGradient
          definition={haze}
          stops={[
            [0.5, "#5670ad", 0.4],
            [1, "#5670ad", 0],
          ]}
        />
        <CenterGradient
          definition={crest}
          stops={[
            [0.4, "#b9c9f0", 0.6],
            [0.95, "#b9c9f0", 0],
          ]}
        />
        <CenterGradient
          definition={trough}
          stops={[
            [0.6, "#070d26", 0.8],
            [0.95, "#070d26", 0],
          ]}
        />
      </Defs>
      <Ellipse cx={PATCH.x} cy={PATCH.y} rx={PATCH.radius} ry={PATCH.radius} fill={haze.url} />
      <Path
        d={ridgePath}
        {...ROUND_LINE_PROPS}
        stroke={trough.url}
        strokeWidth={2.2}
        transform="translate(0.3 1.6)"
      />
      <Path d={ridgePath} {...ROUND_LINE_PROPS} stroke={crest.url} strokeWidth={1.3} />
    </>
  );
}

function WrinkledNail({ hasFlaw }: FlawNailProps): ReactNode {
  return (
    <Nail geometry={GEOMETRY}>
      <NailFill fill="#1f3068" />
      {hasFlaw && <Wrinkles />}
    </Nail>
  );
}

export const wrinkling = createTopViewDrawing(GEOMETRY, WrinkledNail);
