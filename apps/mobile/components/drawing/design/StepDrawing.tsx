import type { Design, SkinTone } from "@halfmoon/content";
import { getDesignGeometry } from "@halfmoon/engine";
import { memo, type ReactNode } from "react";
import { G } from "react-native-svg";
import { Drawing } from "../Drawing";
import { DesignNail } from "./DesignNail";

const FRAME_SIZE = 264;
const NAIL_OFFSET = 57;

interface StepDrawingProps {
  design: Design;
  stepIndex: number;
  skinTone: SkinTone;
}

/** A side nail and the accent nail as they look after one step. Fills its parent. */
export const StepDrawing = memo(function StepDrawing(props: StepDrawingProps): ReactNode {
  const top = -(getDesignGeometry(props.design).length + FRAME_SIZE) / 2;
  return (
    <Drawing viewBox={{ x: -FRAME_SIZE / 2, y: top, width: FRAME_SIZE, height: FRAME_SIZE }}>
      <G transform={`translate(${-NAIL_OFFSET} 0)`}>
        <DesignNail {...props} position="left" />
      </G>
      <G transform={`translate(${NAIL_OFFSET} 0)`}>
        <DesignNail {...props} position="middle" />
      </G>
    </Drawing>
  );
});
