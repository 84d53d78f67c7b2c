import { getMotifPath } from "@halfmoon/content";
import { buildScatterPlacements, placeMotif } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Defs, Path } from "react-native-svg";
import { useDefinition } from "../gradients";
import { NailFill } from "../Nail";
import type { LayerProps } from "./layerProps";
import { darkenColor, getItemColor, lightenColor, SegmentGradient, WHITE } from "./pigments";

const MAGNET_FLECK_COUNT = 130;

function buildFlecksPath(options: Parameters<typeof buildScatterPlacements>[0]): string {
  return placeMotif(getMotifPath("fleck"), buildScatterPlacements(options));
}

/** Flecks in three shades, as they turn toward and away from the light. */
export function GlitterLayer({ layer, item, nailLength, seed }: LayerProps<"glitter">): ReactNode {
  const color = getItemColor(item);
  const shades = [darkenColor(color, 0.22), color, lightenColor(color, 0.85)];
  return shades.map((shade, shadeIndex) => (
    <Path
      key={shade}
      fill={shade}
      fillOpacity={layer.opacity}
      d={buildFlecksPath({
        count: Math.round(layer.count / shades.length),
        denseY: -nailLength,
        sparseY: layer.endY,
        maximumRadius: 3.6,
        seed: (seed + layer.stepIndex * 3) * shades.length + shadeIndex,
      })}
    />
  ));
}

export function MagnetLayer({ layer, item, nailLength, seed }: LayerProps<"magnet">): ReactNode {
  const color = getItemColor(item);
  const band = useDefinition();
  const shimmer = useDefinition();
  const flecksPath = buildFlecksPath({
    count: MAGNET_FLECK_COUNT,
    denseY: -nailLength * 0.7,
    sparseY: 0,
    maximumRadius: 1.3,
    seed,
  });
  return (
    <>
      <Defs>
        <SegmentGradient
          definition={band}
          from={layer.from}
          to={layer.to}
          stops={[
            [0, color, 0],
            [0.28, color, 0.3],
            [0.43, color, 0.85],
            [0.5, lightenColor(color, 0.72)],
            [0.57, color, 0.85],
            [0.72, color, 0.3],
            [1, color, 0],
          ]}
        />
        <SegmentGradient
          definition={shimmer}
          from={layer.from}
          to={layer.to}
          stops={[
            [0, color, 0.3],
            [0.5, WHITE, 0.95],
            [1, color, 0.3],
          ]}
        />
      </Defs>
      <NailFill fill={band.url} opacity={layer.opacity} />
      <Path d={flecksPath} fill={shimmer.url} />
    </>
  );
}

/** Returns a crescent from cuticle to tip, between two curves that bulge to `innerX` and `outerX`. */
function buildReflectionPath(innerX: number, outerX: number, nailLength: number): string {
  const tipY = 6 - nailLength;
  const shoulderY = -nailLength * 0.72;
  return [
    `M${innerX * 0.4} -5`,
    `C${innerX * 1.3} -14 ${innerX * 1.3} ${shoulderY} ${innerX * 0.15} ${tipY}`,
    `C${outerX * 1.3} ${shoulderY} ${outerX * 1.3} -14 ${innerX * 0.4} -5Z`,
  ].join("");
}

/** A mirror has hard-edged reflections, which tell it from a metallic shimmer. */
export function ChromeLayer({ layer, item, nailLength }: LayerProps<"chrome">): ReactNode {
  const color = getItemColor(item);
  const metal = useDefinition();
  const darkReflection = useDefinition();
  return (
    <>
      <Defs>
        <SegmentGradient
          definition={metal}
          from={[-50, 0]}
          to={[50, 0]}
          stops={[
            [0, darkenColor(color, 0.45)],
            [0.14, color],
            [0.38, lightenColor(color, 0.85)],
            [0.6, darkenColor(color, 0.12)],
            [0.88, lightenColor(color, 0.7)],
            [1, darkenColor(color, 0.3)],
          ]}
        />
        <SegmentGradient
          definition={darkReflection}
          from={[0, 0]}
          to={[0, -nailLength]}
          stops={[
            [0, "#3b3f4d", 0.5],
            [0.45, "#14161f", 0.92],
            [1, "#3b3f4d", 0.6],
          ]}
        />
      </Defs>
      <NailFill fill={metal.url} opacity={layer.opacity} />
      <Path
        d={buildReflectionPath(9, 30, nailLength) + buildReflectionPath(-33, -43, nailLength)}
        fill={darkReflection.url}
      />
      <Path
        d={buildReflectionPath(-6, -22, nailLength) + buildReflectionPath(33, 39, nailLength)}
        fill={WHITE}
        fillOpacity={0.92}
      />
    </>
  );
}
