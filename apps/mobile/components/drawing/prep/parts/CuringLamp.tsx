import type { ReactNode } from "react";
import { G, Path, Rect } from "react-native-svg";
import { WHITE } from "../../colors";
import { Lettering, ShadedPath, SoftSpot, Stroke } from "./shapes";

const SHELL =
  "M-156 0Q-172 0 -172 -18C-174 -140 -116 -216 0 -216C116 -216 174 -140 172 -18Q172 0 156 0Z";
const OPENING = "M-134 0C-140 -96 -104 -142 0 -142C104 -142 140 -96 134 0Z";
const TRAY = "M-134 0L-92 -88Q0 -130 92 -88L134 0Z";
const LEDS =
  "M-121 -56h.2M-108 -86h.2M-82 -112h.2M-44 -125h.2M0 -129h.2M44 -125h.2M82 -112h.2M108 -86h.2M121 -56h.2";

const LAMP_LIGHT_COLOR = "#8f6bff";

const INTERIOR_COLORS = {
  on: { ceiling: "#35208f", wall: "#7d5cf0", tray: "#b6a2ff", led: WHITE },
  off: { ceiling: "#57525e", wall: "#9d97a4", tray: "#d3ced8", led: "#f3e3a4" },
};

interface CuringLampProps {
  transform: string;
  power: keyof typeof INTERIOR_COLORS;
  display: string;
  /** Drawn on the tray and under the light, such as a hand. */
  children?: ReactNode;
}

/** An LED lamp seen from the front, 344 by 216, standing on the origin. */
export function CuringLamp({ transform, power, display, children }: CuringLampProps): ReactNode {
  const { ceiling, wall, tray, led } = INTERIOR_COLORS[power];
  return (
    <G transform={transform}>
      <SoftSpot cx={0} cy={0} rx={205} ry={20} />
      <ShadedPath
        d={SHELL}
        hasEdge
        stops={[
          [0, "#e6dfe2"],
          [0.25, WHITE],
          [0.65, "#f8f4f5"],
          [1, "#cfc5cb"],
        ]}
      />
      <Stroke d="M-152 -92C-142 -140 -118 -172 -84 -189" color={WHITE} width={6} />
      <ShadedPath
        d={OPENING}
        direction="down"
        stops={[
          [0, ceiling],
          [0.6, wall],
        ]}
      />
      <Path d={TRAY} fill={tray} />
      {power === "on" && <Stroke d={LEDS} color="#d9ccff" width={19} opacity={0.35} />}
      <Stroke d={LEDS} color={led} width={8} />
      <Stroke d={OPENING} color="#dba9ab" width={5} />
      <Rect x={-48} y={-200} width={96} height={44} rx={14} fill="#29252e" />
      <Lettering y={-167} size={34} color={WHITE} text={display} />
      <Stroke d="M-72 -170h.2M-96 -159h.2M72 -170h.2M96 -159h.2" color="#d5c9ce" width={15} />
      {children}
      {power === "on" && (
        <ShadedPath
          d={OPENING}
          direction="down"
          stops={[
            [0, LAMP_LIGHT_COLOR, 0.1],
            [0.3, LAMP_LIGHT_COLOR, 0.42],
            [0.85, LAMP_LIGHT_COLOR, 0.35],
            [1, LAMP_LIGHT_COLOR, 0.1],
          ]}
        />
      )}
    </G>
  );
}
