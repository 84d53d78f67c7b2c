import type { ReactNode } from "react";
import { Circle, G, Rect } from "react-native-svg";
import { WHITE } from "../../colors";
import { buildRoundedRectPath } from "../../paths";
import {
  buildCylinderStops,
  Clipped,
  Lettering,
  ShadedPath,
  SoftSpot,
  Speckles,
  STEEL_STOPS,
  Stroke,
} from "./shapes";

const HEAD_OUTLINES = {
  barrel: "M-18 -76H18V-6L7 0H-7L-18 -6Z",
  cone: "M-7 -76Q0 -84 7 -76L19 -7L7 0H-7L-19 -7Z",
  roundTop: "M-18 -60C-18 -84 18 -84 18 -60V-6L7 0H-7L-18 -6Z",
  flame:
    "M0 -66C6 -50 13 -36 13 -20C13 -10 9 -4 6 0H-6C-9 -4 -13 -10 -13 -20C-13 -36 -6 -50 0 -66Z",
};

const RING_STOPS = {
  red: buildCylinderStops("#ff8b80", "#dc2f2f", "#8f1518"),
  blue: buildCylinderStops("#86b6ff", "#2563d4", "#143a86"),
  green: buildCylinderStops("#7ddc96", "#1f9a4a", "#0f5a2a"),
};

const CARBIDE_STOPS = buildCylinderStops("#fff3c9", "#d4a94f", "#86611c");
const FLUTES = Array.from({ length: 14 }, (_, index) => `M-20 ${index * 8 - 80}q22 -6 40 -24`).join(
  "",
);
const CROSS_CUTS = Array.from(
  { length: 9 },
  (_, index) => `M-20 ${index * 11 - 92}q20 10 40 12`,
).join("");

interface BitHeadProps {
  head: keyof typeof HEAD_OUTLINES;
  ring: keyof typeof RING_STOPS;
}

/** The cutting head above the origin, with the neck and ring in the 34 units below it. */
export function BitHead({ head, ring }: BitHeadProps): ReactNode {
  const outline = HEAD_OUTLINES[head];
  const isDiamond = head === "flame";
  return (
    <>
      <ShadedPath d="M-6 -2H6V34H-6Z" stops={STEEL_STOPS} />
      <ShadedPath d={buildRoundedRectPath(-8, 8, 16, 14, 2)} stops={RING_STOPS[ring]} />
      <ShadedPath d={outline} stops={isDiamond ? STEEL_STOPS : CARBIDE_STOPS} hasEdge />
      <Clipped d={outline}>
        {isDiamond ? (
          <Speckles
            cx={0}
            cy={-34}
            rx={13}
            ry={32}
            count={260}
            size={1.2}
            color="#3f4650"
            opacity={0.65}
          />
        ) : (
          <>
            <Stroke d={FLUTES} color="#5e410e" width={1.6} opacity={0.7} />
            <Stroke d={CROSS_CUTS} color="#fff8dc" width={1} opacity={0.6} />
          </>
        )}
      </Clipped>
    </>
  );
}

/** An upright bit. The head starts at the origin, and the shank ends at y = 100. */
export function Bit({ transform, ...headProps }: BitHeadProps & { transform?: string }): ReactNode {
  return (
    <G transform={transform}>
      <ShadedPath d="M-6 30H6V100H-6Z" stops={STEEL_STOPS} />
      <BitHead {...headProps} />
    </G>
  );
}

const ROSE_METAL_STOPS = buildCylinderStops("#fde6e2", "#dc9c9c", "#99595f");
const CABLE_COLOR = "#4a4549";

/** An upright handpiece that holds a `Bit` with the same origin. It spans y = 56 to 400. */
export function Handpiece(): ReactNode {
  return (
    <>
      <Stroke d="M0 390V900" color={CABLE_COLOR} width={10} />
      <ShadedPath
        d="M-17 350H17L9 400H-9Z"
        stops={buildCylinderStops("#7d777c", CABLE_COLOR, "#262326")}
      />
      <ShadedPath
        d="M-11 56H11C14 68 20 80 22 96H-22C-20 80 -14 68 -11 56Z"
        stops={STEEL_STOPS}
        hasEdge
      />
      <ShadedPath
        d="M-22 96H22C22 130 31 160 31 200V330Q31 354 16 356H-16Q-31 354 -31 330V200C-31 160 -22 130 -22 96Z"
        stops={ROSE_METAL_STOPS}
        hasEdge
      />
      <Stroke
        d="M-22 112Q0 116 22 112M-23 122Q0 126 23 122M-24 132Q0 136 24 132M-26 142Q0 146 26 142"
        color="#7c4349"
        width={1.5}
        opacity={0.55}
      />
      <ShadedPath d={buildRoundedRectPath(-32, 190, 64, 24, 3)} stops={STEEL_STOPS} hasEdge />
      <Stroke
        d="M-24 194v16m8 -16v16m8 -16v16m8 -16v16m8 -16v16m8 -16v16m8 -16v16"
        color="#444c57"
        width={1}
        opacity={0.5}
      />
    </>
  );
}

/** A bit in its handpiece. */
export function EFile({
  transform,
  ...headProps
}: BitHeadProps & { transform: string }): ReactNode {
  return (
    <G transform={transform}>
      <Bit {...headProps} />
      <Handpiece />
    </G>
  );
}

/** The e-file's control box, 190 by 200, standing on the origin. */
export function ControlBox({
  transform,
  speedLabel,
}: {
  transform: string;
  speedLabel: string;
}): ReactNode {
  return (
    <G transform={transform}>
      <SoftSpot cx={6} cy={0} rx={120} ry={14} />
      <ShadedPath
        d={buildRoundedRectPath(-95, -200, 190, 200, 26)}
        stops={buildCylinderStops(WHITE, "#f6f1f0", "#d3c8c8")}
        hasEdge
      />
      <Rect x={-77} y={-182} width={154} height={82} rx={14} fill="#29252e" />
      <Lettering y={-135} size={46} color="#a5f0e0" text={speedLabel} />
      <Lettering y={-110} size={20} color="#a5f0e0" text="RPM" />
      <Stroke d="M-31 -22A42 42 0 1 1 31 -22" color="#cfc5c5" width={4} />
      <Stroke d="M-31 -22A42 42 0 0 1 -38 -68" color="#a23f5c" width={4} />
      <SoftSpot cx={3} cy={-45} rx={38} />
      <ShadedPath d={buildRoundedRectPath(-29, -79, 58, 58, 29)} stops={ROSE_METAL_STOPS} hasEdge />
      <Stroke d="M-11 -55L-22 -61" color="#5c2a31" width={4} />
      <Circle cx={68} cy={-28} r={10} fill="#e6dede" stroke="#b9adad" />
      <Circle cx={-68} cy={-28} r={10} fill={CABLE_COLOR} stroke="#b9adad" strokeWidth={3} />
    </G>
  );
}
