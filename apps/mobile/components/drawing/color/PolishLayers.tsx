import type { ColorPicture } from "@halfmoon/content";
import { blendPaints } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Circle, Defs, Path, Rect } from "react-native-svg";
import { AxisGradient, type GradientStop, useDefinition } from "../gradients";
import { NailFill } from "../Nail";

export type NailPattern = Exclude<ColorPicture, "set" | "tenNails">;

const SPRIG_STEM = "M-4 -18C6 -55 8 -100 2 -140";
const SPRIG_LEAVES =
  "M1 -40q-20 -2 -25 -21q20 2 25 21ZM4 -58q20 -4 24 -23q-20 4 -24 23ZM5 -79q-20 -3 -24 -22q20 3 24 22ZM5 -98q18 -5 21 -23q-18 5 -21 23ZM4 -117q-17 -4 -20 -21q17 4 20 21ZM3 -134q10 -10 4 -23q-10 10 -4 23Z";

/** Each dot is a zero-length line with round caps. */
const DOTS =
  "M0 -22h0.1M-24 -50h0.1M24 -50h0.1M0 -78h0.1M-24 -106h0.1M24 -106h0.1M0 -134h0.1M-22 -160h0.1M22 -160h0.1";

const FRENCH_TIP = "M-70 -96H-52C-40 -158 40 -158 52 -96H70V-260H-70Z";

/** The fraction of the nail's length, at each end, that keeps its unmixed color. */
const GRADIENT_MARGIN = 0.16;

interface LengthwiseProps {
  /** From the cuticle to the tip. */
  colors: readonly string[];
  length: number;
}

function GradientLayer({ colors, length }: LengthwiseProps): ReactNode {
  const gradient = useDefinition();
  const blendedColors = blendPaints(colors).reverse();
  const step = (1 - 2 * GRADIENT_MARGIN) / (blendedColors.length - 1);
  const stops = blendedColors.map(
    (hex, index): GradientStop => [GRADIENT_MARGIN + index * step, hex],
  );
  return (
    <>
      <Defs>
        <AxisGradient definition={gradient} direction="down" stops={stops} />
      </Defs>
      <Rect x={-70} y={-length} width={140} height={length} fill={gradient.url} />
    </>
  );
}

function BandLayers({ colors, length }: LengthwiseProps): ReactNode {
  return colors.map((hex, index) => (
    <Rect
      key={hex}
      x={-70}
      y={-length}
      width={140}
      height={length * (1 - index / colors.length)}
      fill={hex}
    />
  ));
}

function DetailLayer({ pattern, hex }: { pattern: NailPattern; hex: string }): ReactNode {
  switch (pattern) {
    case "sprig":
      return (
        <>
          <Path d={SPRIG_STEM} fill="none" stroke={hex} strokeWidth={2.4} strokeLinecap="round" />
          <Path d={SPRIG_LEAVES} fill={hex} />
        </>
      );
    case "dots":
      return <Path d={DOTS} fill="none" stroke={hex} strokeWidth={17} strokeLinecap="round" />;
    case "tip":
      return <Path d={FRENCH_TIP} fill={hex} />;
    case "halfMoon":
      return <Circle cy={-6} r={42} fill={hex} />;
    default:
      return <NailFill fill={hex} />;
  }
}

/** Paints `colors` in `pattern`. Use it as a child of `Nail`. */
export function PolishLayers({
  pattern,
  colors,
  length,
}: LengthwiseProps & { pattern: NailPattern }): ReactNode {
  if (pattern === "gradient") return <GradientLayer colors={colors} length={length} />;
  if (pattern === "blend") return <BandLayers colors={colors} length={length} />;
  return colors.map((hex, index) => (
    <DetailLayer key={hex} pattern={index === 0 ? "solid" : pattern} hex={hex} />
  ));
}
