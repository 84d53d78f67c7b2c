import { buildNailOutline, type NailGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { ClipPath, Defs, G, Path, Rect } from "react-native-svg";
import { useDefinition } from "./gradients";
import {
  buildGlossPath,
  CurvatureGradient,
  GlossGradient,
  NAIL_EDGE_PROPS,
  NAIL_SHADOW_PROPS,
} from "./nailShading";

interface NailProps {
  geometry: NailGeometry;
  /** Replaces the outline of `geometry`, for a nail with a damaged edge. */
  outline?: string;
  finish?: "gloss" | "matte";
  /** Flat layers, clipped to the outline and painted under the shading. */
  children: ReactNode;
}

/** A shaded nail in nail units. Three drawn elements, besides `children` and the clip path. */
export function Nail({ geometry, outline, finish = "gloss", children }: NailProps): ReactNode {
  const outlinePath = outline ?? buildNailOutline(geometry);
  const clip = useDefinition();
  const curvature = useDefinition();
  const gloss = useDefinition();
  return (
    <>
      <Defs>
        <ClipPath id={clip.id}>
          <Path d={outlinePath} />
        </ClipPath>
        <CurvatureGradient definition={curvature} />
        {finish === "gloss" && <GlossGradient definition={gloss} />}
      </Defs>
      <Path d={outlinePath} {...NAIL_SHADOW_PROPS} />
      <G clipPath={clip.url}>{children}</G>
      <Path d={outlinePath} fill={curvature.url} {...NAIL_EDGE_PROPS} />
      {finish === "gloss" && <Path d={buildGlossPath(geometry)} fill={gloss.url} />}
    </>
  );
}

/** Covers the whole nail with `fill`. Use it as a child of `Nail`. */
export function NailFill({ fill, opacity }: { fill: string; opacity?: number }): ReactNode {
  return <Rect x={-70} y={-260} width={140} height={265} fill={fill} fillOpacity={opacity} />;
}
