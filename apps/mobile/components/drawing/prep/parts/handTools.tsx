import type { ReactNode } from "react";
import { G, Path, Rect } from "react-native-svg";
import { WHITE } from "../../colors";
import { buildRoundedRectPath } from "../../paths";
import {
  buildCylinderStops,
  Clipped,
  DropShadow,
  Lettering,
  SHADOW_COLOR,
  ShadedPath,
  Speckles,
  STEEL_STOPS,
  Stroke,
} from "./shapes";

const FILE_STYLES = {
  black: {
    outline: buildRoundedRectPath(-135, -29, 270, 58, 7),
    face: "#403d42",
    grain: "#9a969e",
    core: "#d9587c",
    ink: WHITE,
  },
  gray: {
    outline:
      "M-130 28Q-138 28 -137 16Q-136 4 -126 -2C-60 -42 60 -42 126 -2Q136 4 137 16Q138 28 130 28Z",
    face: "#b9bac0",
    grain: "#6c6d76",
    core: "#fdfdfd",
    ink: "#26252a",
  },
  pink: {
    outline: buildRoundedRectPath(-135, -26, 270, 52, 26),
    face: "#f0a5b9",
    grain: "#c9688a",
    core: "#fdfdfd",
    ink: "#5c1830",
  },
};

interface NailFileProps {
  transform: string;
  variant: keyof typeof FILE_STYLES;
  /** Printed on the file. A lower grit draws larger grains. */
  grit: number;
  hasGritLabel?: boolean;
}

/** A horizontal emery file, 270 long and centered on the origin. */
export function NailFile({
  transform,
  variant,
  grit,
  hasGritLabel = true,
}: NailFileProps): ReactNode {
  const { outline, face, grain, core, ink } = FILE_STYLES[variant];
  const grainArea = { cx: 0, cy: 0, rx: 136, ry: 32, size: 0.6 + 180 / grit };
  return (
    <G transform={transform}>
      <G transform="translate(0 4)">
        <DropShadow d={outline} />
        <Path d={outline} fill={core} stroke={SHADOW_COLOR} strokeOpacity={0.25} />
      </G>
      <Path d={outline} fill={face} />
      <Clipped d={outline}>
        <Speckles {...grainArea} count={300 + grit} color={grain} opacity={0.6} />
        <Speckles {...grainArea} count={140 + grit} color={WHITE} opacity={0.35} />
      </Clipped>
      <ShadedPath
        d={outline}
        direction="down"
        hasEdge
        stops={[
          [0, WHITE, 0.2],
          [0.5, WHITE, 0],
          [1, SHADOW_COLOR, 0.14],
        ]}
      />
      {hasGritLabel && <Lettering y={13} size={36} color={ink} text={String(grit)} />}
    </G>
  );
}

const BUFFER_OUTLINE = "M-96 -18L-74 -46H98Q102 -46 102 -42V8L80 38H-92Q-96 38 -96 34Z";

interface BufferBlockProps {
  transform: string;
  colors: { top: string; front: string; end: string };
  gritLabel?: string;
}

/** A foam block in three-quarter view, 200 long and centered on the origin. */
export function BufferBlock({ transform, colors, gritLabel }: BufferBlockProps): ReactNode {
  return (
    <G transform={transform}>
      <DropShadow d={BUFFER_OUTLINE} />
      <Path d={BUFFER_OUTLINE} fill={colors.front} stroke={SHADOW_COLOR} strokeOpacity={0.25} />
      <Path d="M-96 -18L-74 -46H98L101 -44L80 -18Z" fill={colors.top} />
      <Path d="M80 -18L101 -44L102 8L80 38Z" fill={colors.end} />
      <Clipped d={BUFFER_OUTLINE}>
        <Speckles
          cx={0}
          cy={-4}
          rx={102}
          ry={42}
          count={380}
          size={1.6}
          color={SHADOW_COLOR}
          opacity={0.13}
        />
      </Clipped>
      <Stroke d="M-94 -18H80L100 -43M80 -18V36" color={WHITE} opacity={0.65} />
      {gritLabel !== undefined && <Lettering x={-8} y={23} size={38} text={gritLabel} />}
    </G>
  );
}

const STICK_OUTLINE = "M-7 -112L6 -132Q7 -132 7 -128V100L0 130L-7 100Z";

/** An upright orangewood stick, 260 long and centered on the origin. */
export function WoodStick({ transform }: { transform: string }): ReactNode {
  return (
    <G transform={transform}>
      <DropShadow d={STICK_OUTLINE} />
      <ShadedPath
        d={STICK_OUTLINE}
        hasEdge
        stops={buildCylinderStops("#f5dbaa", "#e0b676", "#b6823f")}
      />
      <Path
        d="M-7 -112L6 -132L7 -110Q0 -96 -7 -112ZM-7 100L0 130L7 100Q0 104 -7 100Z"
        fill="#f8e6c0"
        fillOpacity={0.8}
      />
      <Stroke d="M-3 -90V-30M2 -60V20M-2 6V80M4 44V92" color="#a06d2c" width={0.9} opacity={0.55} />
    </G>
  );
}

const PUSHER_OUTLINE =
  "M-14 -118C-14 -136 14 -136 14 -118C14 -100 5 -88 4 -66L8 -56V56L4 66V88C11 102 9 116 0 132C-9 116 -11 102 -4 88V66L-8 56V-56L-4 -66C-5 -88 -14 -100 -14 -118Z";
const PUSHER_KNURLING = Array.from(
  { length: 15 },
  (_, index) => `M-7 ${index * 6 - 45}l14 6m0 -6l-14 6`,
).join("");

/** An upright steel cuticle pusher, 260 long and centered on the origin. */
export function CuticlePusher({ transform }: { transform: string }): ReactNode {
  return (
    <G transform={transform}>
      <ShadedPath d={PUSHER_OUTLINE} stops={STEEL_STOPS} hasEdge />
      <Path
        d="M-9 -118C-9 -129 9 -129 9 -118C9 -106 3 -98 0 -88C-3 -98 -9 -106 -9 -118Z"
        fill="#59626e"
        fillOpacity={0.3}
      />
      <Stroke d={PUSHER_KNURLING} color="#444c57" width={0.9} opacity={0.7} />
    </G>
  );
}

const NIPPER_HALF =
  "M0 112L2 84L-5 62C6 44 22 10 26 -30C29 -62 26 -96 20 -118C19 -126 29 -128 32 -120C42 -90 44 -56 40 -24C35 20 22 48 14 66C20 80 16 98 0 112Z";

/** Steel cuticle nippers with the jaws down, 240 long and centered on the origin. */
export function CuticleNippers({ transform }: { transform: string }): ReactNode {
  return (
    <G transform={transform}>
      <Stroke d="M-28 -56Q-10 -30 0 6Q10 -30 28 -56" color="#7b848f" width={2.5} />
      <G transform="scale(-1 1)">
        <ShadedPath d={NIPPER_HALF} stops={STEEL_STOPS} hasEdge />
      </G>
      <ShadedPath d={NIPPER_HALF} stops={STEEL_STOPS} hasEdge />
      <Rect x={-4} y={62} width={10} height={10} rx={5} fill="#dfe4ea" stroke="#59626e" />
    </G>
  );
}
