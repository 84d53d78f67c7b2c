import { getMotifPath, type KitItem, type Placement } from "@halfmoon/content";
import { placeMotif } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Defs, Path } from "react-native-svg";
import { WHITE } from "../colors";
import { DomeGradient, type GradientStop, useDefinition } from "../gradients";
import type { LayerProps } from "./layerProps";
import { darkenColor, getItemColor, lightenColor, SHADOW_COLOR } from "./pigments";

const SHADOW_PROPS = { fill: SHADOW_COLOR, transform: "translate(1.4 2.2)" };

function getDomeStops(item: KitItem): GradientStop[] {
  const color = getItemColor(item);
  if (item.finish === "clear") {
    // A clear dome is a lens: it is dark on the lit side and gathers light on the far side.
    return [
      [0, WHITE, 0.05],
      [0.5, WHITE, 0.22],
      [1, WHITE, 0.95],
    ];
  }
  const shadeFraction = item.finish === "metallic" ? 0.45 : 0.22;
  return [
    [0, lightenColor(color, 0.7)],
    [0.5, color],
    [1, darkenColor(color, shadeFraction)],
  ];
}

function placeGlint([x, y, radius]: Placement): Placement {
  return [x - radius * 0.26, y - radius * 0.34, Math.min(radius * 0.3, 4), 40];
}

export function ReliefLayer({ layer, item }: LayerProps<"relief">): ReactNode {
  const dome = useDefinition();
  const motifPath = getMotifPath(layer.motif);
  const isClear = item.finish === "clear";
  const edgeProps = { stroke: darkenColor(getItemColor(item), 0.3), strokeWidth: 0.6 };
  return (
    <>
      <Defs>
        <DomeGradient definition={dome} stops={getDomeStops(item)} />
      </Defs>
      <Path
        d={placeMotif(motifPath, layer.placements)}
        {...SHADOW_PROPS}
        fillOpacity={isClear ? 0.17 : 0.26}
      />
      {layer.placements.map((placement) => (
        <Path
          key={placement.join()}
          d={placeMotif(motifPath, [placement])}
          fill={dome.url}
          {...(!isClear && edgeProps)}
        />
      ))}
      {item.finish !== "matte" && (
        <Path d={placeMotif(getMotifPath("oval"), layer.placements.map(placeGlint))} fill={WHITE} />
      )}
    </>
  );
}

export function GemsLayer({ layer, item }: LayerProps<"gems">): ReactNode {
  const color = getItemColor(item);
  const outline = placeMotif(getMotifPath("gem"), layer.placements);
  return (
    <>
      <Path d={outline} {...SHADOW_PROPS} fillOpacity={0.3} />
      <Path d={outline} fill={color} stroke={darkenColor(color, 0.35)} strokeWidth={0.6} />
      <Path
        d={placeMotif(getMotifPath("gem-shade"), layer.placements)}
        fill={darkenColor(color, 0.38)}
      />
      <Path d={placeMotif(getMotifPath("gem-light"), layer.placements)} fill={WHITE} />
    </>
  );
}
