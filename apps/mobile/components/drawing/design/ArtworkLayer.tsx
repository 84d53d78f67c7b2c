import { getMotifPath } from "@halfmoon/content";
import { buildPatternPlacements, placeMotif } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Defs, Path } from "react-native-svg";
import { SegmentGradient, useDefinition } from "../gradients";
import { ROUND_LINE_PROPS } from "../lineProps";
import type { LayerProps } from "./layerProps";
import {
  darkenColor,
  getItemColor,
  getReflectionStops,
  lightenColor,
  SHADOW_COLOR,
} from "./pigments";

type ArtworkProps = LayerProps<"path" | "motif" | "pattern">;

function buildArtworkPath(layer: ArtworkProps["layer"], nailLength: number): string {
  if (layer.type === "path") return layer.path;
  const placements =
    layer.type === "motif" ? layer.placements : buildPatternPlacements(layer, nailLength);
  return placeMotif(getMotifPath(layer.motif), placements);
}

interface StrokeProps {
  path: string;
  paint: string;
  color: string;
  width: number;
}

function RaisedStroke({ path, paint, color, width }: StrokeProps): ReactNode {
  return (
    <>
      <Path
        d={path}
        {...ROUND_LINE_PROPS}
        stroke={SHADOW_COLOR}
        strokeOpacity={0.24}
        strokeWidth={width * 1.15}
        transform={`translate(${width * 0.2} ${width * 0.26})`}
      />
      <Path d={path} {...ROUND_LINE_PROPS} stroke={paint} strokeWidth={width} />
      <Path
        d={path}
        {...ROUND_LINE_PROPS}
        stroke={lightenColor(color, 0.75)}
        strokeOpacity={0.7}
        strokeWidth={width * 0.34}
        transform={`translate(${-width * 0.16} ${-width * 0.18})`}
      />
    </>
  );
}

/** Painted, stamped or piped work: one path, filled or stroked with the item's finish. */
export function ArtworkLayer({ layer, item, nailLength }: ArtworkProps): ReactNode {
  const { strokeWidth, isRaised, opacity } = layer;
  const path = buildArtworkPath(layer, nailLength);
  const color = getItemColor(item);
  const reflection = useDefinition();
  const reflectionStops = getReflectionStops(item);
  const paint = reflectionStops ? reflection.url : color;
  // Alcohol ink dries with its pigment pushed to the rim.
  const rimProps = item.finish === "ink" && {
    stroke: darkenColor(color, 0.2),
    strokeOpacity: 0.55,
    strokeWidth: 0.9,
  };

  function renderArtwork(): ReactNode {
    if (!strokeWidth) return <Path d={path} fill={paint} fillOpacity={opacity} {...rimProps} />;
    if (isRaised)
      return <RaisedStroke path={path} paint={paint} color={color} width={strokeWidth} />;
    return (
      <Path
        d={path}
        {...ROUND_LINE_PROPS}
        stroke={paint}
        strokeOpacity={opacity}
        strokeWidth={strokeWidth}
      />
    );
  }

  return (
    <>
      {reflectionStops && (
        <Defs>
          <SegmentGradient
            definition={reflection}
            from={[45, -10]}
            to={[-45, 20 - nailLength]}
            stops={reflectionStops}
          />
        </Defs>
      )}
      {renderArtwork()}
    </>
  );
}
