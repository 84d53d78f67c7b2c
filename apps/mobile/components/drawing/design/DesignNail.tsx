import {
  type Design,
  type DesignLayer,
  getKitItem,
  type NailPosition,
  type SkinTone,
} from "@halfmoon/content";
import { getDesignGeometry, isOpaqueCoat, listVisibleLayers } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Defs, Ellipse } from "react-native-svg";
import { BareNail } from "../BareNail";
import { WHITE } from "../colors";
import { CenterGradient, useDefinition } from "../gradients";
import { Nail } from "../Nail";
import { Layer } from "./Layer";

const POSITION_SEEDS: Record<NailPosition, number> = { left: 1, middle: 2, right: 3 };

/** The soft part of a reflection: narrow and bright on gloss, wide and faint on matte. */
const SHEENS = {
  gloss: { cx: -24, rx: 20, fillOpacity: 0.3 },
  matte: { cx: -8, rx: 56, fillOpacity: 0.16 },
};

function Sheen({
  finish,
  nailLength,
}: {
  finish: keyof typeof SHEENS;
  nailLength: number;
}): ReactNode {
  const glow = useDefinition();
  return (
    <>
      <Defs>
        <CenterGradient
          definition={glow}
          stops={[
            [0, WHITE],
            [1, WHITE, 0],
          ]}
        />
      </Defs>
      <Ellipse {...SHEENS[finish]} cy={-nailLength * 0.5} ry={nailLength * 0.5} fill={glow.url} />
    </>
  );
}

function isAboveSurface({ type }: DesignLayer): boolean {
  return type === "relief" || type === "gems";
}

interface DesignNailProps {
  design: Design;
  position: NailPosition;
  skinTone: SkinTone;
  /** Shows the nail as it looks after this step. Defaults to the finished nail. */
  stepIndex?: number;
}

export function DesignNail({
  design,
  position,
  skinTone,
  stepIndex = design.steps.length - 1,
}: DesignNailProps): ReactNode {
  const geometry = getDesignGeometry(design);
  const layers = listVisibleLayers(design, position, stepIndex);
  const topCoat = layers.findLast(({ type }) => type === "topCoat");
  const finish = topCoat && getKitItem(topCoat.itemId).finish !== "matte" ? "gloss" : "matte";

  function renderLayer(layer: DesignLayer): ReactNode {
    return (
      <Layer
        key={design.layers.indexOf(layer)}
        layer={layer}
        item={getKitItem(layer.itemId)}
        nailLength={geometry.length}
        seed={POSITION_SEEDS[position]}
      />
    );
  }

  return (
    <>
      <Nail geometry={geometry} finish={finish}>
        {!layers.some(isOpaqueCoat) && <BareNail skinTone={skinTone} />}
        {layers.filter((layer) => !isAboveSurface(layer)).map(renderLayer)}
        {topCoat && <Sheen finish={finish} nailLength={geometry.length} />}
      </Nail>
      {layers.filter(isAboveSurface).map(renderLayer)}
    </>
  );
}
