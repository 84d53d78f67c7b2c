import { type ReactNode, useId } from "react";
import { LinearGradient, RadialGradient, Stop } from "react-native-svg";

/** Native renderers discard alpha in `color`, so transparency goes in `opacity`. */
export type GradientStop = readonly [offset: number, color: string, opacity?: number];

export interface Definition {
  id: string;
  /** The value for `fill`, `stroke` or `clipPath`. */
  url: string;
}

/** Returns an id that is unique across all drawings, for one gradient or clip path. */
export function useDefinition(): Definition {
  const id = useId();
  return { id, url: `url(#${id})` };
}

function renderStops(stops: readonly GradientStop[]): React.JSX.Element[] {
  return stops.map(([offset, color, opacity = 1]) => (
    <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
  ));
}

interface GradientProps {
  definition: Definition;
  stops: readonly GradientStop[];
}

/** Spans the bounding box of the element that it fills. Place it inside `Defs`. */
export function AxisGradient({
  definition,
  stops,
  direction,
}: GradientProps & { direction: "right" | "down" }): ReactNode {
  const isHorizontal = direction === "right";
  return (
    <LinearGradient
      id={definition.id}
      x1={0}
      y1={0}
      x2={isHorizontal ? 1 : 0}
      y2={isHorizontal ? 0 : 1}
    >
      {renderStops(stops)}
    </LinearGradient>
  );
}

/** Runs from the center to the edge of the element that it fills. Place it inside `Defs`. */
export function CenterGradient({ definition, stops }: GradientProps): ReactNode {
  return <RadialGradient id={definition.id}>{renderStops(stops)}</RadialGradient>;
}

type Coordinates = readonly [x: number, y: number];

/** Runs between two points of the drawing, whatever it fills. Place it inside `Defs`. */
export function SegmentGradient({
  definition,
  stops,
  from: [x1, y1],
  to: [x2, y2],
}: GradientProps & { from: Coordinates; to: Coordinates }): ReactNode {
  return (
    <LinearGradient id={definition.id} gradientUnits="userSpaceOnUse" {...{ x1, y1, x2, y2 }}>
      {renderStops(stops)}
    </LinearGradient>
  );
}

/** Spreads from the upper left of the element that it fills. Place it inside `Defs`. */
export function DomeGradient({ definition, stops }: GradientProps): ReactNode {
  return (
    <RadialGradient id={definition.id} cx="38%" cy="34%" fx="38%" fy="34%" r="72%">
      {renderStops(stops)}
    </RadialGradient>
  );
}
