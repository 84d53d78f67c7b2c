import type { ReactNode } from "react";
import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";
import { WHITE } from "../../colors";
import { buildRoundedRectPath } from "../../paths";
import {
  buildCylinderStops,
  DropShadow,
  SHADOW_COLOR,
  ShadedPath,
  SoftSpot,
  Stroke,
} from "./shapes";

/** A tabletop from `y` downward, wide enough for any canvas. */
export function Table({ y }: { y: number }): ReactNode {
  return (
    <>
      <ShadedPath
        d={`M-800 ${y}H1200v800H-800Z`}
        direction="down"
        stops={[
          [0, "#eadbcd"],
          [0.2, "#f7eee5"],
        ]}
      />
      <Stroke d={`M-800 ${y}H1200`} color={SHADOW_COLOR} width={1.5} opacity={0.14} />
    </>
  );
}

interface PaperCardProps {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function PaperCard({ x, y, width, height }: PaperCardProps): ReactNode {
  const outline = buildRoundedRectPath(x, y, width, height, 14);
  return (
    <>
      <DropShadow d={outline} />
      <Path d={outline} fill="#fffdfa" stroke={SHADOW_COLOR} strokeOpacity={0.18} />
    </>
  );
}

/** A casement window with its right sash open, 170 by 130 from the origin. */
export function OpenWindow({ transform }: { transform: string }): ReactNode {
  return (
    <G transform={transform}>
      <ShadedPath
        d="M0 0H150V120H0Z"
        direction="down"
        stops={[
          [0, "#9fcdf0"],
          [1, "#e3f3fb"],
        ]}
      />
      <Path
        d="M0 120V98C14 80 34 84 44 96C60 78 84 84 92 100C108 86 134 84 150 102V120Z"
        fill="#9cc79a"
      />
      <Path d="M84 46C80 34 96 28 102 34C108 20 128 26 127 38C136 38 136 46 130 46Z" fill={WHITE} />
      <Path d="M0 0H70V120H0Z" fill={WHITE} fillOpacity={0.35} />
      <Stroke d="M0 0H150V120H0ZM70 0V120M0 60H70" color={WHITE} width={7} />
      <Path d="M150 0L190 -14V136L150 120Z" fill="#eaf5fb" fillOpacity={0.75} />
      <Stroke d="M150 0L190 -14V136L150 120ZM150 60H190" color="#fffdfa" width={6} />
      <Rect
        x={-12}
        y={122}
        width={168}
        height={9}
        rx={3}
        fill={WHITE}
        stroke={SHADOW_COLOR}
        strokeOpacity={0.18}
      />
    </G>
  );
}

/** A burning candle, 124 tall with its flame, standing on the origin. */
export function Candle({ transform }: { transform: string }): ReactNode {
  return (
    <G transform={transform}>
      <SoftSpot cx={4} cy={4} rx={62} ry={12} />
      <Ellipse cy={-2} rx={50} ry={11} fill="#d3a95c" stroke="#a47c33" />
      <ShadedPath
        d="M-32 -72V-6C-32 4 32 4 32 -6V-72Z"
        hasEdge
        stops={buildCylinderStops("#fbd9d6", "#eaa9ae", "#c17682")}
      />
      <Path
        d="M-32 -72C-32 -82 32 -82 32 -72C32 -66 22 -65 18 -64C17 -44 8 -44 8 -63C-10 -62 -32 -64 -32 -72Z"
        fill="#fde6dc"
      />
      <SoftSpot cx={0} cy={-100} rx={50} color="#ffcf5c" opacity={0.7} />
      <ShadedPath
        d="M1 -130C4 -114 13 -108 13 -95C13 -76 -13 -76 -13 -95C-13 -108 -2 -114 1 -130Z"
        direction="down"
        stops={[
          [0, "#ee5a24"],
          [1, "#ffb62e"],
        ]}
      />
      <Path
        d="M0 -108C3 -100 6 -97 6 -91C6 -81 -6 -81 -6 -91C-6 -97 -2 -101 0 -108Z"
        fill="#fff6cf"
      />
      <Stroke d="M0 -86V-73" color="#3b2c28" width={2.5} />
    </G>
  );
}

const FAN_BLADE = "M0 0C-26 -14 -26 -50 0 -52C24 -52 22 -22 0 0Z";
const FAN_GUARD =
  "M-60 0H60M0 -60V60M-42 -42L42 42M42 -42L-42 42M-55 -23L55 23M55 -23L-55 23M-23 -55L23 55M23 -55L-23 55";

/** A desk fan that is turned to the right, 176 tall, standing on the origin. */
export function DeskFan({ transform }: { transform: string }): ReactNode {
  const bodyStops = buildCylinderStops("#d9f0ea", "#8fc2b7", "#558c82");
  return (
    <G transform={transform}>
      <SoftSpot cx={0} cy={0} rx={62} ry={10} />
      <ShadedPath d="M-16 -110H-2V-12H-16Z" stops={bodyStops} />
      <ShadedPath d="M-50 -2C-48 -26 30 -26 32 -2Q-9 6 -50 -2Z" stops={bodyStops} hasEdge />
      <ShadedPath
        d={buildRoundedRectPath(-56, -138, 60, 44, 20)}
        stops={bodyStops}
        direction="down"
        hasEdge
      />
      <G transform="translate(6 -116) scale(0.8 1)">
        <Circle r={60} fill="#f6fbfa" fillOpacity={0.85} stroke="#558c82" strokeWidth={5} />
        {[20, 110, 200, 290].map((angle) => (
          <Path key={angle} d={FAN_BLADE} fill="#7db8ab" transform={`rotate(${angle})`} />
        ))}
        <Stroke d={FAN_GUARD} color="#558c82" width={1.1} opacity={0.7} />
        <Circle r={12} fill="#f6fbfa" stroke="#558c82" strokeWidth={2} />
      </G>
    </G>
  );
}

const MASK_OUTLINE = "M-54 -28Q0 -38 54 -28V26Q0 42 -54 26Z";

/** A pleated mask, 170 wide with its ear loops and centered on the origin. */
export function SurgicalMask({ transform }: { transform: string }): ReactNode {
  const earLoops = "M-54 -24C-98 -34 -98 32 -54 22M54 -24C98 -34 98 32 54 22";
  return (
    <G transform={transform}>
      <Stroke d={earLoops} color="#a99f9a" width={5} />
      <Stroke d={earLoops} color={WHITE} width={3} />
      <DropShadow d={MASK_OUTLINE} />
      <ShadedPath
        d={MASK_OUTLINE}
        direction="down"
        hasEdge
        stops={[
          [0, "#bfe2f5"],
          [1, "#86bfe0"],
        ]}
      />
      <Stroke d="M-48 -13Q0 -16 48 -13M-48 1Q0 4 48 1M-48 14Q0 22 48 14" color="#5697bd" />
      <Stroke
        d="M-51 -26V24M51 -26V24M-22 -27Q0 -29 22 -27"
        color={WHITE}
        width={4}
        opacity={0.9}
      />
    </G>
  );
}
