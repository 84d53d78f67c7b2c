import type { Design, NailPosition, SkinTone } from "@halfmoon/content";
import { getDesignGeometry } from "@halfmoon/engine";
import { memo, type ReactNode } from "react";
import { Circle, G } from "react-native-svg";
import { Drawing } from "../Drawing";
import { Finger } from "../Finger";
import { DesignNail } from "./DesignNail";

const FRAME = { width: 450, height: 400 };

/** In paint order. The fingers are held together, so that the nails are as large as they can be. */
const FINGERS: { position: NailPosition; transform: string }[] = [
  { position: "left", transform: "translate(-141 48) rotate(-2) scale(0.95)" },
  { position: "right", transform: "translate(140 62) rotate(2) scale(0.93)" },
  { position: "middle", transform: "translate(0 0)" },
];

interface DesignDrawingProps {
  design: Design;
  skinTone: SkinTone;
  /** The color of the disc behind the hand. */
  discColor: string;
  label?: string;
}

/** The finished design on three fingers. Fills its parent, which supplies the background. */
export const DesignDrawing = memo(function DesignDrawing({
  design,
  skinTone,
  discColor,
  label,
}: DesignDrawingProps): ReactNode {
  const top = -getDesignGeometry(design).length * 0.6 - 132;
  return (
    <Drawing viewBox={{ x: -FRAME.width / 2, y: top, ...FRAME }} align="bottom" label={label}>
      <Circle cy={top + 286} r={268} fill={discColor} />
      {FINGERS.map(({ position, transform }) => (
        <G key={position} transform={transform}>
          <Finger skinTone={skinTone} />
          <DesignNail design={design} position={position} skinTone={skinTone} />
        </G>
      ))}
    </Drawing>
  );
});
