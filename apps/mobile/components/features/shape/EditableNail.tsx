import type { ShapeTask, ShapeValues } from "@halfmoon/content";
import { buildNailOutline, convertToNailGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { type SharedValue, useAnimatedProps } from "react-native-reanimated";
import { Defs, G } from "react-native-svg";
import { AnimatedPath } from "@/components/drawing/AnimatedPath";
import { useDefinition } from "@/components/drawing/gradients";
import {
  buildGlossPath,
  CurvatureGradient,
  GlossGradient,
  NAIL_EDGE_PROPS,
  NAIL_SHADOW_PROPS,
} from "@/components/drawing/nailShading";

/** The same paint as `Nail`, but without a clip path, whose outline could not be animated. */
export function EditableNail({
  task,
  values,
}: {
  task: ShapeTask;
  values: SharedValue<ShapeValues>;
}): ReactNode {
  const curvature = useDefinition();
  const gloss = useDefinition();
  const outlineProps = useAnimatedProps(() => ({
    d: buildNailOutline(convertToNailGeometry(values.get())),
  }));
  const glossProps = useAnimatedProps(() => ({
    d: buildGlossPath(convertToNailGeometry(values.get())),
  }));
  return (
    <>
      <Defs>
        <CurvatureGradient definition={curvature} />
        <GlossGradient definition={gloss} />
      </Defs>
      <G {...NAIL_SHADOW_PROPS}>
        <AnimatedPath animatedProps={outlineProps} />
      </G>
      <AnimatedPath testID="editable-nail" animatedProps={outlineProps} fill={task.polishHex} />
      <AnimatedPath animatedProps={outlineProps} fill={curvature.url} {...NAIL_EDGE_PROPS} />
      <AnimatedPath animatedProps={glossProps} fill={gloss.url} />
    </>
  );
}
