import { getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Circle, Defs, G } from "react-native-svg";
import { CenterGradient, useDefinition } from "../gradients";
import { Nail, NailFill } from "../Nail";
import { createTopViewDrawing, type FlawNailProps } from "./flawDrawing";

const GEOMETRY = getShapeGeometry("softSquare");
const BUBBLES = [
  { x: 15, y: -133, radius: 3.8 },
  { x: 29, y: -124, radius: 3.1 },
  { x: 26, y: -142, radius: 2.5 },
  { x: 11, y: -118, radius: 2.6 },
  { x: 22, y: -110, radius: 1.8 },
  { x: 1, y: -128, radius: 1.9 },
  { x: 37, y: -134, radius: 1.6 },
  { x: 10, y: -146, radius: 1.6 },
  { x: 20, y: -123, radius: 1.4 },
  { x: 21, y: -136, radius: 1.2 },
  { x: 33, y: -114, radius: 1.3 },
  { x: 18, y: -150, radius: 1.1 },
];

function BubbledNail({ hasFlaw }: FlawNailProps): ReactNode {
  const dome = useDefinition();
  return (
    <Nail geometry={GEOMETRY}>
      <NailFill fill="#7fb2dc" />
      {hasFlaw && (
        <>
          <Defs>
            <CenterGradient
              definition={dome}
              stops={[
                [0, "#9cc6e8"],
                [0.7, "#b5d7f1"],
                [1, "#4f86b6"],
              ]}
            />
          </Defs>
          {BUBBLES.map(({ x, y, radius }) => (
            <G key={x} transform={`translate(${x} ${y}) scale(${radius})`}>
              <Circle cx={0.16} cy={0.24} r={1.1} fill="#2f6596" fillOpacity={0.35} />
              <Circle r={1} fill={dome.url} />
              <Circle cx={-0.32} cy={-0.36} r={0.26} fill="#ffffff" />
            </G>
          ))}
        </>
      )}
    </Nail>
  );
}

export const bubbles = createTopViewDrawing(GEOMETRY, BubbledNail);
