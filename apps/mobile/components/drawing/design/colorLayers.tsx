import type { ReactNode } from "react";
import { Defs, Ellipse } from "react-native-svg";
import { CenterGradient, SegmentGradient, useDefinition } from "../gradients";
import { NailFill } from "../Nail";
import type { LayerProps } from "./layerProps";
import { darkenColor, getItemColor } from "./pigments";

export function FadeLayer({ layer, item }: LayerProps<"fade">): ReactNode {
  const color = getItemColor(item);
  const fade = useDefinition();
  return (
    <>
      <Defs>
        <SegmentGradient
          definition={fade}
          from={layer.from}
          to={layer.to}
          stops={[
            [0, color, 0],
            [0.2, color, 0.1],
            [0.8, color, 0.9],
            [1, color],
          ]}
        />
      </Defs>
      <NailFill fill={fade.url} opacity={layer.opacity} />
    </>
  );
}

export function SpotsLayer({ layer, item }: LayerProps<"spots">): ReactNode {
  const color = getItemColor(item);
  const spot = useDefinition();
  const { core = 0, placements, stretch, opacity } = layer;
  const edgeWidth = 1 - core;
  return (
    <>
      <Defs>
        <CenterGradient
          definition={spot}
          stops={[
            [core, color],
            [core + edgeWidth * 0.25, color, 0.85],
            [core + edgeWidth * 0.75, color, 0.17],
            [1, color, 0],
          ]}
        />
      </Defs>
      {placements.map(([x, y, radius, degrees = 0]) => (
        <Ellipse
          key={`${x} ${y}`}
          rx={radius}
          ry={radius * stretch}
          transform={`translate(${x} ${y}) rotate(${degrees})`}
          fill={spot.url}
          fillOpacity={opacity}
        />
      ))}
    </>
  );
}

/** A translucent coat that glows at the free edge and deepens toward the sides. */
export function JellyLayer({ layer, item, nailLength }: LayerProps<"jelly">): ReactNode {
  const color = getItemColor(item);
  const depth = useDefinition();
  return (
    <>
      <Defs>
        <CenterGradient
          definition={depth}
          stops={[
            [0, color, 0.3],
            [0.4, color, 0.55],
            [0.9, darkenColor(color, 0.1), 0.95],
          ]}
        />
      </Defs>
      <Ellipse
        cy={-nailLength * 0.74}
        rx={70}
        ry={nailLength * 1.05}
        fill={depth.url}
        fillOpacity={layer.opacity}
      />
    </>
  );
}
