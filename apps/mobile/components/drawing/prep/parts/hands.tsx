import type { SkinTone } from "@halfmoon/content";
import { getShapeGeometry, type NailGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";
import { BareNail } from "../../BareNail";
import { WHITE } from "../../colors";
import { Finger } from "../../Finger";
import { Nail, NailFill } from "../../Nail";
import { SKIN_PALETTES, type SkinPalette } from "../../skinTones";
import { Clipped, DropShadow, ShadedPath, SoftSpot, Stroke } from "./shapes";

export const SHORT_NAIL: NailGeometry = {
  leftTipHalfWidth: 47,
  rightTipHalfWidth: 47,
  length: 148,
  cornerRounding: 0.85,
};

export function PaintedNail({ color }: { color: string }): ReactNode {
  return (
    <Nail geometry={getShapeGeometry("oval")}>
      <NailFill fill={color} />
    </Nail>
  );
}

interface NaturalFingerProps {
  transform: string;
  skinTone: SkinTone;
  finish?: "gloss" | "matte";
  /** Layers on the bare nail, clipped to it. */
  children?: ReactNode;
}

export function NaturalFinger({
  transform,
  skinTone,
  finish,
  children,
}: NaturalFingerProps): ReactNode {
  return (
    <G transform={transform}>
      <Finger skinTone={skinTone} />
      <Nail geometry={SHORT_NAIL} finish={finish}>
        <BareNail skinTone={skinTone} />
        {children}
      </Nail>
    </G>
  );
}

const HAND_OUTLINE = [
  "M-70 520C-62 300 -50 200 -50 142C-52 118 -76 102 -94 76C-106 58 -118 38 -132 20",
  "C-142 7 -156 -6 -160 -19C-164 -36 -146 -48 -131 -39C-116 -30 -104 -14 -92 -2C-82 8 -72 12 -70 -6",
  "C-69 -24 -70 -44 -72 -62C-76 -100 -82 -140 -83 -172C-84 -198 -52 -202 -49 -176C-45 -144 -38 -104 -33 -70Q-30 -62 -28 -70",
  "C-28 -110 -27 -160 -25 -198C-24 -224 9 -224 10 -198C11 -160 11 -110 11 -68Q13 -60 16 -67",
  "C21 -100 27 -146 33 -178C37 -202 68 -198 66 -173C63 -136 56 -92 52 -54Q53 -46 57 -52",
  "C65 -72 75 -98 84 -118C93 -138 119 -128 112 -106C104 -80 94 -52 88 -26",
  "C82 10 80 50 70 90C64 112 56 126 56 144C56 200 68 300 78 520Z",
].join("");

const KNUCKLE_LINES =
  "M-68 -118q9 -5 18 -2M-67 -112q9 1 18 -2M-17 -130q9 -4 18 0M-17 -124q9 2 18 0M32 -118q9 -3 17 2M31 -112q8 3 17 2M75 -76q8 -1 14 5M-122 10q4 -9 13 -12M-117 15q7 -4 12 -12";

/** Strokes of these widths overlap inside the outline, which rounds the fingers. */
const EDGE_SHADE_WIDTHS = [26, 21, 16, 11, 7, 3];

const NAIL_TRANSFORMS = [
  "translate(-137 -9) rotate(-42) scale(0.15 0.23)",
  "translate(-65 -165) rotate(-5) scale(0.23)",
  "translate(-7.5 -187) scale(0.24)",
  "translate(48 -166) rotate(7) scale(0.23)",
  "translate(96 -105) rotate(19) scale(0.19)",
];

function HandSilhouette({ center, edge }: Pick<SkinPalette, "center" | "edge">): ReactNode {
  return (
    <>
      <DropShadow d={HAND_OUTLINE} />
      <Path d={HAND_OUTLINE} fill={center} />
      <Clipped d={HAND_OUTLINE}>
        {EDGE_SHADE_WIDTHS.map((width) => (
          <Stroke key={width} d={HAND_OUTLINE} color={edge} width={width} opacity={0.16} />
        ))}
        <SoftSpot cx={78} cy={50} rx={50} ry={120} color={edge} opacity={0.35} />
        <SoftSpot cx={-64} cy={36} rx={20} ry={52} color={edge} opacity={0.3} />
      </Clipped>
      <SoftSpot cx={-4} cy={6} rx={52} ry={70} color={WHITE} opacity={0.13} />
    </>
  );
}

interface WholeHandProps {
  transform: string;
  skinTone: SkinTone;
  nailColor: string;
}

/** A right hand from above. The origin is the back of the hand, 220 below the fingertips. */
export function WholeHand({ transform, skinTone, nailColor }: WholeHandProps): ReactNode {
  const { center, edge } = SKIN_PALETTES[skinTone];
  return (
    <G transform={transform}>
      <HandSilhouette center={center} edge={edge} />
      <Stroke d={KNUCKLE_LINES} color={edge} width={1.3} opacity={0.6} />
      {NAIL_TRANSFORMS.map((nailTransform) => (
        <G key={nailTransform} transform={nailTransform}>
          <PaintedNail color={nailColor} />
        </G>
      ))}
    </G>
  );
}

const GLOVE_COLORS = { center: "#86b4ee", edge: "#3565b4" };
const GLOVE_CREASES =
  "M-70 -104q12 -8 24 -3M-20 -116q12 -6 24 0M28 -104q12 -4 22 4M-62 20q14 20 12 48M-36 92q30 14 70 2M-30 106q36 12 72 -2M-30 -56q2 20 8 34M13 -54q0 18 -3 32M52 -40q-4 16 -10 26";
const GLOVE_HIGHLIGHTS =
  "M-73 -176L-68 -130M-15 -200L-16 -140M43 -178L36 -128M94 -114L82 -84M-148 -26L-122 4";
const FOREARM = "M-51 130H57C57 200 69 300 79 520H-71C-63 300 -51 200 -51 130Z";

/** The same hand in a nitrile glove. `children` use the hand's coordinates. */
export function GlovedHand({
  transform,
  skinTone,
  children,
}: Omit<WholeHandProps, "nailColor"> & { children: ReactNode }): ReactNode {
  const { center, side, edge } = SKIN_PALETTES[skinTone];
  return (
    <G transform={transform}>
      <HandSilhouette {...GLOVE_COLORS} />
      <ShadedPath
        d={FOREARM}
        stops={[
          [0.08, edge],
          [0.25, side],
          [0.5, center],
          [0.75, side],
          [0.92, edge],
        ]}
      />
      <Stroke d="M-52 129Q2 139 58 129" color="#5585cf" width={11} />
      <Stroke d="M-50 127Q2 136 56 127" color="#b8d5fa" width={2.5} />
      <Stroke d={GLOVE_CREASES} color={GLOVE_COLORS.edge} opacity={0.4} />
      <Stroke d={GLOVE_HIGHLIGHTS} color={WHITE} width={3.5} opacity={0.4} />
      {children}
    </G>
  );
}
