import { hashToFraction } from "@halfmoon/engine";
import { createContext, type ReactNode, use } from "react";
import { ClipPath, Defs, Ellipse, G, Path, Text } from "react-native-svg";
import { fontFamilies } from "@/theme/tokens";
import { AxisGradient, CenterGradient, type GradientStop, useDefinition } from "../../gradients";
import { ROUND_LINE_PROPS } from "../../lineProps";

export const TEXT_COLOR = "#32302f";
export const SHADOW_COLOR = "#3d2226";

export const STEEL_STOPS: GradientStop[] = [
  [0, "#727b86"],
  [0.28, "#fbfdff"],
  [0.55, "#bcc4cd"],
  [0.85, "#69727e"],
  [1, "#98a1ab"],
];

/** Returns the stops of an upright cylinder that is lit from the left. */
export function buildCylinderStops(light: string, base: string, dark: string): GradientStop[] {
  return [
    [0, base],
    [0.26, light],
    [0.62, base],
    [1, dark],
  ];
}

interface ShadedPathProps {
  d: string;
  stops: readonly GradientStop[];
  direction?: "right" | "down";
  /** Adds a hairline, which separates a pale object from the backdrop. */
  hasEdge?: boolean;
}

export function ShadedPath({
  d,
  stops,
  direction = "right",
  hasEdge = false,
}: ShadedPathProps): ReactNode {
  const gradient = useDefinition();
  return (
    <>
      <Defs>
        <AxisGradient definition={gradient} direction={direction} stops={stops} />
      </Defs>
      <Path
        d={d}
        fill={gradient.url}
        stroke={hasEdge ? SHADOW_COLOR : "none"}
        strokeOpacity={0.25}
      />
    </>
  );
}

interface SoftSpotProps {
  cx: number;
  cy: number;
  rx: number;
  ry?: number;
  color?: string;
  opacity?: number;
}

/** An ellipse that fades toward its edge. The defaults draw a contact shadow. */
export function SoftSpot({
  rx,
  ry = rx,
  color = SHADOW_COLOR,
  opacity = 0.3,
  ...center
}: SoftSpotProps): ReactNode {
  const fade = useDefinition();
  return (
    <>
      <Defs>
        <CenterGradient
          definition={fade}
          stops={[
            [0.2, color, opacity],
            [0.65, color, opacity * 0.5],
            [1, color, 0],
          ]}
        />
      </Defs>
      <Ellipse {...center} rx={rx} ry={ry} fill={fade.url} />
    </>
  );
}

interface StrokeProps {
  d: string;
  color: string;
  width?: number;
  opacity?: number;
  isDashed?: boolean;
}

export function Stroke({
  d,
  color,
  width = 2,
  opacity = 1,
  isDashed = false,
}: StrokeProps): ReactNode {
  return (
    <Path
      d={d}
      {...ROUND_LINE_PROPS}
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeDasharray={isDashed ? [width * 2.5, width * 3] : undefined}
    />
  );
}

/** The shadow of an object with outline `d` that lies flat on the table. */
export function DropShadow({ d }: { d: string }): ReactNode {
  return <Path d={d} fill={SHADOW_COLOR} fillOpacity={0.13} transform="translate(4 6)" />;
}

export function Clipped({ d, children }: { d: string; children: ReactNode }): ReactNode {
  const clip = useDefinition();
  return (
    <>
      <Defs>
        <ClipPath id={clip.id}>
          <Path d={d} />
        </ClipPath>
      </Defs>
      <G clipPath={clip.url}>{children}</G>
    </>
  );
}

export const LetteringVisibilityContext = createContext(true);

interface LetteringProps {
  x?: number;
  /** The baseline. */
  y: number;
  /** In scene units. 22 is about 13 pt on the smallest phone. */
  size?: number;
  color?: string;
  text: string;
}

export function Lettering({
  x = 0,
  y,
  size = 22,
  color = TEXT_COLOR,
  text,
}: LetteringProps): ReactNode {
  const isVisible = use(LetteringVisibilityContext);
  if (!isVisible) return null;
  return (
    <Text
      x={x}
      y={y}
      fontSize={size}
      fontFamily={fontFamilies.bold}
      fill={color}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}

interface SpecklesProps {
  cx: number;
  cy: number;
  rx: number;
  ry: number;
  count: number;
  size: number;
  color: string;
  opacity?: number;
  /** `even` fills the bounding rectangle, and `cloud` thins out from the center of the ellipse. */
  spread?: "even" | "cloud";
}

/** Grit, pores or dust, as one drawn element. */
export function Speckles({
  cx,
  cy,
  rx,
  ry,
  count,
  size,
  spread = "even",
  ...paint
}: SpecklesProps): ReactNode {
  const dots = Array.from({ length: count }, (_, index) => {
    const first = hashToFraction(count + index);
    const second = hashToFraction(count - index * 1.7);
    const angle = second * 2 * Math.PI;
    const offsetX = spread === "even" ? first * 2 - 1 : first * Math.cos(angle);
    const offsetY = spread === "even" ? second * 2 - 1 : first * Math.sin(angle);
    return `M${(cx + offsetX * rx).toFixed(1)} ${(cy + offsetY * ry).toFixed(1)}h0.2`;
  });
  return <Stroke d={dots.join("")} width={size} {...paint} />;
}
