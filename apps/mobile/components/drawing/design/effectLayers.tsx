import { getMotifPath } from "@halfmoon/content";
import { buildScatterPlacements, mixColors, placeMotif } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Defs, G, Path } from "react-native-svg";
import { WHITE } from "../colors";
import { SegmentGradient, useDefinition } from "../gradients";
import { NailFill } from "../Nail";
import type { LayerProps } from "./layerProps";
import { darkenColor, getItemColor, lightenColor } from "./pigments";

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

const MIRROR_SHADE = "#1b2030";
/** The nail length that `MIRROR_PATHS` are drawn for. */
const MIRROR_LENGTH = 220;
const MIRROR_PATHS = {
  room: "M2 -222C20 -196 4 -176 9 -150C14 -124 -2 -108 2 -82C6 -58 16 -44 2 -30C-8 -20 -28 -24 -40 -38L-40 6H60V-222Z",
  rim: "M-6 -212C-28 -190 -42 -140 -43 -96C-44 -70 -42 -50 -36 -36C-38 -62 -38 -84 -35 -110C-32 -150 -22 -186 -6 -212Z",
  windows:
    "M-5 -190C-2 -168 -8 -150 -7 -132L-25 -126C-22 -150 -15 -174 -5 -190ZM-8 -125C-10 -104 -16 -84 -12 -58C-20 -52 -27 -58 -28 -70C-29 -86 -28 -104 -26 -119ZM20 -186C38 -150 46 -90 41 -48C38 -28 24 -13 6 -9C22 -18 34 -32 36 -52C40 -96 34 -146 20 -186Z",
};

/** A mirror has hard-edged reflections, which tell it from a metallic shimmer. */
export function ChromeLayer({ item, nailLength }: LayerProps<"chrome">): ReactNode {
  const color = getItemColor(item);
  const sky = useDefinition();
  const room = useDefinition();
  return (
    <G transform={`scale(1 ${nailLength / MIRROR_LENGTH})`}>
      <Defs>
        <SegmentGradient
          definition={sky}
          from={[-50, 0]}
          to={[12, 0]}
          stops={[
            [0, lightenColor(color, 0.6)],
            [0.25, mixColors(color, MIRROR_SHADE, 0.3)],
            [0.65, color],
            [1, lightenColor(color, 0.85)],
          ]}
        />
        <SegmentGradient
          definition={room}
          from={[-40, 0]}
          to={[50, 0]}
          stops={[
            [0, color],
            [0.48, MIRROR_SHADE],
            [0.58, mixColors(color, MIRROR_SHADE, 0.8)],
            [0.78, color],
            [1, mixColors(color, MIRROR_SHADE, 0.25)],
          ]}
        />
      </Defs>
      <NailFill fill={sky.url} />
      <Path d={MIRROR_PATHS.room} fill={room.url} />
      <Path d={MIRROR_PATHS.rim} fill={MIRROR_SHADE} fillOpacity={0.8} />
      <Path d={MIRROR_PATHS.windows} fill={WHITE} />
    </G>
  );
}
