import type { SkinTone } from "@halfmoon/content";
import type { ReactNode } from "react";
import { G } from "react-native-svg";
import type { ViewBox } from "./Drawing";
import { Finger } from "./Finger";

/** Frames a `Hand` with nails up to 225 units long. Align it to the bottom. */
export const HAND_VIEW_BOX: ViewBox = { x: -250, y: -258, width: 500, height: 430 };

interface HandProps {
  skinTone: SkinTone;
  /** Each is a `Nail` in nail units. */
  left: ReactNode;
  middle: ReactNode;
  right: ReactNode;
}

/** Three fingers side by side, the middle one in front. */
export function Hand({ skinTone, left, middle, right }: HandProps): ReactNode {
  return (
    <>
      <G transform="translate(-164 66) rotate(-6) scale(0.94)">
        <Finger skinTone={skinTone} />
        {left}
      </G>
      <G transform="translate(164 80) rotate(6) scale(0.92)">
        <Finger skinTone={skinTone} />
        {right}
      </G>
      <Finger skinTone={skinTone} />
      {middle}
    </>
  );
}
