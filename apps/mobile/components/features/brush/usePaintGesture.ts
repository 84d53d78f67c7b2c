import { calculateDistance, type Point, type Polyline } from "@halfmoon/engine";
import { useEffect } from "react";
import {
  type GestureTouchEvent,
  type PanGesture,
  usePanGesture,
} from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";
import { buildStrokePath } from "@/components/drawing/brush/strokePath";
import { convertToDrawingPoint, type ViewBoxMapping } from "@/components/drawing/viewBoxMapping";

/** In nail units. A resting finger adds no points, so a tap stays a dot. */
const MINIMUM_POINT_DISTANCE = 0.8;
/** A move rebuilds at most this many points of path data, however long the stroke is. */
const MAXIMUM_TAIL_POINT_COUNT = 48;

interface ActiveStroke {
  touchId: number;
  points: Point[];
  /** The index in `points` at which `tailPath` starts. */
  tailIndex: number;
}

interface PaintGestureOptions {
  /** `undefined` disables painting. */
  mapping: ViewBoxMapping | undefined;
  /** The strokes that React has drawn. The live stroke stays visible until they change. */
  strokes: readonly Polyline[];
  onStrokeEnd: (stroke: Polyline) => void;
}

interface PaintGesture {
  gesture: PanGesture;
  /** The live stroke's path data up to its tail. */
  settledPath: SharedValue<string>;
  tailPath: SharedValue<string>;
}

/**
 * Records one stroke at a time on the UI thread, and calls React only on release. It follows raw
 * touches, because a pan's own position averages all fingers and skips the movement before activation.
 */
export function usePaintGesture({
  mapping,
  strokes,
  onStrokeEnd,
}: PaintGestureOptions): PaintGesture {
  const activeStroke = useSharedValue<ActiveStroke | null>(null);
  const settledPath = useSharedValue("");
  const tailPath = useSharedValue("");

  const startStroke = ({ changedTouches: [touch] }: GestureTouchEvent): void => {
    "worklet";
    if (!touch || !mapping || activeStroke.get()) return;
    const points = [convertToDrawingPoint(touch, mapping)];
    activeStroke.set({ touchId: touch.id, points, tailIndex: 0 });
    settledPath.set("");
    tailPath.set(buildStrokePath(points));
  };

  const extendStroke = ({ changedTouches }: GestureTouchEvent): void => {
    "worklet";
    const stroke = activeStroke.get();
    const touch = changedTouches.find(({ id }) => id === stroke?.touchId);
    if (!stroke || !touch || !mapping) return;
    const { points, tailIndex } = stroke;
    const point = convertToDrawingPoint(touch, mapping);
    if (calculateDistance(points[points.length - 1] as Point, point) < MINIMUM_POINT_DISTANCE)
      return;

    // Only the UI thread reads `points`, so it grows in place instead of being copied.
    points.push(point);
    tailPath.set(buildStrokePath(points.slice(tailIndex)));
    if (points.length - tailIndex === MAXIMUM_TAIL_POINT_COUNT) {
      settledPath.set(settledPath.get() + tailPath.get());
      activeStroke.set({ ...stroke, tailIndex: points.length - 1 });
    }
  };

  const endStroke = (event: GestureTouchEvent): void => {
    "worklet";
    const stroke = activeStroke.get();
    if (!stroke || !event.changedTouches.some(({ id }) => id === stroke.touchId)) return;
    extendStroke(event);
    activeStroke.set(null);
    scheduleOnRN(onStrokeEnd, stroke.points);
  };

  const cancelStroke = (): void => {
    "worklet";
    if (!activeStroke.get()) return;
    activeStroke.set(null);
    settledPath.set("");
    tailPath.set("");
  };

  const gesture = usePanGesture({
    testID: "paint-gesture",
    enabled: mapping !== undefined,
    minDistance: 0,
    onTouchesDown: startStroke,
    onTouchesMove: extendStroke,
    onTouchesUp: endStroke,
    onTouchesCancel: cancelStroke,
  });

  useEffect(() => {
    if (strokes.length === 0) return;
    scheduleOnUI(() => {
      "worklet";
      if (activeStroke.get()) return;
      settledPath.set("");
      tailPath.set("");
    });
  }, [strokes, activeStroke, settledPath, tailPath]);

  return { gesture, settledPath, tailPath };
}
