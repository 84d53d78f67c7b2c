import type { ReactNode } from "react";
import { Ellipse, G, Path, Rect } from "react-native-svg";
import { WHITE } from "../../colors";
import { buildRoundedRectPath } from "../../paths";
import {
  buildCylinderStops,
  Lettering,
  SHADOW_COLOR,
  ShadedPath,
  SoftSpot,
  STEEL_STOPS,
  Stroke,
} from "./shapes";

const GEL_BOTTLE_BODY =
  "M-20 -112H20C44 -110 52 -100 52 -84V-14Q52 0 38 0H-38Q-52 0 -52 -14V-84C-52 -100 -44 -110 -20 -112Z";
const GEL_BOTTLE_CAP = "M-17 -96Q-17 -100 -12 -100H12Q17 -100 17 -96L23 0H-23Z";
const BLACK_GLOSS_STOPS = buildCylinderStops("#7a7280", "#37323b", "#19161b");

interface GelBottleProps {
  transform: string;
  color: string;
  /** Two short lines. */
  label: [string, string];
  isOpen?: boolean;
}

/** A bottle of gel polish, 104 wide and 214 tall with its cap, standing on the origin. */
export function GelBottle({ transform, color, label, isOpen = false }: GelBottleProps): ReactNode {
  return (
    <G transform={transform}>
      <SoftSpot cx={6} cy={0} rx={72} ry={11} />
      {isOpen ? (
        <>
          <ShadedPath d="M-15 -136H15V-110H-15Z" stops={BLACK_GLOSS_STOPS} />
          <Stroke d="M-16 -128l32 3M-16 -120l32 3" color="#8d8593" />
          <Ellipse cy={-136} rx={14} ry={4} fill={color} stroke="#37323b" strokeWidth={2} />
        </>
      ) : (
        <G transform="translate(0 -112)">
          <ShadedPath d={GEL_BOTTLE_CAP} stops={BLACK_GLOSS_STOPS} />
        </G>
      )}
      <Path d={GEL_BOTTLE_BODY} fill={color} />
      <Rect x={-41} y={-86} width={82} height={68} rx={6} fill="#fffaf5" />
      <ShadedPath
        d={GEL_BOTTLE_BODY}
        hasEdge
        stops={[
          [0, SHADOW_COLOR, 0.25],
          [0.16, WHITE, 0.2],
          [0.6, WHITE, 0],
          [1, SHADOW_COLOR, 0.35],
        ]}
      />
      <Stroke d="M-43 -93Q-38 -103 -22 -105" color={WHITE} width={3.5} opacity={0.75} />
      <Lettering y={-59} size={24} text={label[0]} />
      <Lettering y={-30} size={28} text={label[1]} />
    </G>
  );
}

/** The bottle's cap with its loaded brush. The bristles end at the origin. */
export function GelBrush({ transform, color }: { transform: string; color: string }): ReactNode {
  return (
    <G transform={transform}>
      <ShadedPath d="M-4 -104H4L6 -40H-6Z" stops={BLACK_GLOSS_STOPS} />
      <Path d="M-7 -46H7C11 -32 14 -16 13 -6Q0 4 -13 -6C-14 -16 -11 -32 -7 -46Z" fill={color} />
      <Stroke d="M2 -38L3 -6M6 -34L9 -9" color={SHADOW_COLOR} width={1} opacity={0.35} />
      <Stroke d="M-4 -38Q-8 -24 -8 -11" color={WHITE} opacity={0.7} />
      <G transform="translate(0 -100)">
        <ShadedPath d={GEL_BOTTLE_CAP} stops={BLACK_GLOSS_STOPS} />
      </G>
    </G>
  );
}

const GLASS_STOPS = [
  [0, "#9db4c2", 0.55],
  [0.16, WHITE, 0.55],
  [0.5, WHITE, 0.14],
  [0.85, WHITE, 0.3],
  [1, "#8aa3b3", 0.6],
] as const;

const ACETONE_BODY =
  "M-17 -188H17V-166C17 -152 58 -152 58 -122V-14Q58 0 44 0H-44Q-58 0 -58 -14V-122C-58 -152 -17 -152 -17 -166Z";

/** An open bottle, 116 by 190, standing on the origin. Its cap lies in front. */
export function AcetoneBottle({ transform }: { transform: string }): ReactNode {
  return (
    <G transform={transform}>
      <SoftSpot cx={6} cy={0} rx={80} ry={12} />
      <Path d={ACETONE_BODY} fill="#eef5f8" />
      <Path d="M-55 -122H55V-15Q55 -3 43 -3H-43Q-55 -3 -55 -15Z" fill="#bfdde9" />
      <ShadedPath d={ACETONE_BODY} stops={GLASS_STOPS} hasEdge />
      <Stroke d="M-19 -180l38 3M-19 -172l38 3" color="#9db4c2" width={2.5} />
      <Ellipse cy={-188} rx={17} ry={5} fill="#6f8897" stroke="#f4f9fb" strokeWidth={2.5} />
      <ShadedPath
        d="M-58 -108H58V-20H-58Z"
        stops={buildCylinderStops(WHITE, "#fbf7f4", "#d9d0cc")}
      />
      <Lettering y={-82} size={26} text="Acetone" />
      <Path
        d="M0 -73L24 -49L0 -25L-24 -49Z"
        fill={WHITE}
        stroke="#d42a24"
        strokeWidth={3.5}
        strokeLinejoin="round"
      />
      <Path
        d="M0 -63C1 -56 9 -54 9 -46C9 -36 -9 -36 -9 -46C-9 -50 -7 -52 -5 -55L-3 -50C-1 -54 -2 -58 0 -63Z"
        fill="#26252a"
      />
      <SoftSpot cx={72} cy={24} rx={30} ry={7} />
      <ShadedPath
        d={buildRoundedRectPath(48, -4, 42, 28, 5)}
        stops={buildCylinderStops("#8dbbdc", "#3c7cab", "#215275")}
      />
      <Stroke
        d="M55 1v18m7 -18v18m7 -18v18m7 -18v18m7 -18v18"
        color="#1b4563"
        width={1.2}
        opacity={0.5}
      />
    </G>
  );
}

const JAR_BODY = "M-76 -170V-16C-76 8 76 8 76 -16V-170C76 -154 -76 -154 -76 -170Z";
const JAR_LIQUID = "M-71 -92C-71 -106 71 -106 71 -92V-18C71 2 -71 2 -71 -18Z";

/** An open glass jar, 152 by 170 and half full, standing on the origin. `children` stand in it. */
export function DisinfectantJar({
  transform,
  children,
}: {
  transform: string;
  children: ReactNode;
}): ReactNode {
  return (
    <G transform={transform}>
      <SoftSpot cx={8} cy={-4} rx={108} ry={18} />
      <Ellipse
        cy={-170}
        rx={76}
        ry={12}
        fill={WHITE}
        fillOpacity={0.4}
        stroke="#8aa3b3"
        strokeWidth={2}
      />
      <Path d={JAR_LIQUID} fill="#7cc7ea" />
      {children}
      <Path
        d="M-71 -92C-71 -78 71 -78 71 -92V-18C71 2 -71 2 -71 -18Z"
        fill="#1690d4"
        fillOpacity={0.42}
      />
      <ShadedPath d={JAR_BODY} stops={GLASS_STOPS} hasEdge />
      <Stroke
        d="M-71 -92C-71 -78 71 -78 71 -92M-60 -146V-106"
        color={WHITE}
        width={3}
        opacity={0.85}
      />
      <Stroke d="M-76 -170C-76 -154 76 -154 76 -170" color="#8aa3b3" width={3} />
    </G>
  );
}

/** The jar's steel lid, lying on the origin. */
export function JarLid({ transform }: { transform: string }): ReactNode {
  return (
    <G transform={transform}>
      <SoftSpot cx={4} cy={4} rx={84} ry={15} />
      <ShadedPath
        d="M-68 -12C-60 -40 60 -40 68 -12V-2C68 12 -68 12 -68 -2Z"
        stops={STEEL_STOPS}
        hasEdge
      />
      <Stroke d="M-68 -12C-68 2 68 2 68 -12" color="#59626e" width={1.2} opacity={0.6} />
      <ShadedPath
        d="M-5 -28V-36C-20 -54 20 -54 5 -36V-28Q0 -25 -5 -28Z"
        stops={STEEL_STOPS}
        hasEdge
      />
    </G>
  );
}
