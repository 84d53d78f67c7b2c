import type { SkinTone } from "@halfmoon/content";
import type { ReactNode } from "react";
import { Defs, Ellipse, Path } from "react-native-svg";
import { AxisGradient, CenterGradient, useDefinition } from "./gradients";
import { ROUND_LINE_PROPS } from "./lineProps";
import { SKIN_PALETTES } from "./skinTones";

const FINGER_OUTLINE =
  "M-88 520C-84 260 -83 150 -80 105C-77 60 -76 10 -73 -40C-70 -100 -46 -130 0 -130C46 -130 70 -100 73 -40C76 10 77 60 80 105C83 150 84 260 88 520Z";
const NAIL_FOLD = "M-54 -88V-48C-54 -8 -29 5 0 5C29 5 54 -8 54 -48V-88";
const FOLD_HIGHLIGHT = "M-42 -1C-24 15 24 15 42 -1";
const KNUCKLE_LINES = "M-34 98Q0 88 34 98M-42 111Q0 107 42 111M-28 124Q0 130 28 124";

/** A finger seen from above, in nail units: the cuticle is at the origin. Five drawn elements. */
export function Finger({ skinTone }: { skinTone: SkinTone }): ReactNode {
  const { center, side, edge, fingertip } = SKIN_PALETTES[skinTone];
  const skin = useDefinition();
  const tint = useDefinition();
  return (
    <>
      <Defs>
        <AxisGradient
          definition={skin}
          direction="right"
          stops={[
            [0, edge],
            [0.15, side],
            [0.42, center],
            [0.6, center],
            [0.86, side],
            [1, edge],
          ]}
        />
        <CenterGradient
          definition={tint}
          stops={[
            [0.55, fingertip, 0.3],
            [1, fingertip, 0],
          ]}
        />
      </Defs>
      <Path d={FINGER_OUTLINE} fill={skin.url} />
      <Ellipse cy={-36} rx={71} ry={76} fill={tint.url} />
      <Path
        d={NAIL_FOLD}
        {...ROUND_LINE_PROPS}
        stroke={edge}
        strokeOpacity={0.55}
        strokeWidth={3}
      />
      <Path
        d={FOLD_HIGHLIGHT}
        {...ROUND_LINE_PROPS}
        stroke="#ffffff"
        strokeOpacity={0.16}
        strokeWidth={3}
      />
      <Path
        d={KNUCKLE_LINES}
        {...ROUND_LINE_PROPS}
        stroke={edge}
        strokeOpacity={0.35}
        strokeWidth={1.8}
      />
    </>
  );
}
