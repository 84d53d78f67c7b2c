import { brushDrills } from "@halfmoon/content";
import { getIdealPaths } from "../idealPaths.ts";
import { calculateCentroid, resamplePolyline } from "../polyline.ts";

export function getDrill(drillId) {
  return brushDrills.find(({ id }) => id === drillId);
}

export function mapPoints(strokes, transform) {
  return strokes.map((stroke) => stroke.map(transform));
}

export function shiftStrokes(strokes, offset) {
  return mapPoints(strokes, ({ x, y }) => ({ x: x + offset.x, y: y + offset.y }));
}

/** Scales and rotates about the centroid. A positive `angle` turns clockwise on screen. */
export function transformStrokes(strokes, { scaleX = 1, scaleY = 1, angle = 0 }) {
  const center = calculateCentroid(strokes.flat());
  return mapPoints(strokes, (point) => {
    const x = (point.x - center.x) * scaleX;
    const y = (point.y - center.y) * scaleY;
    return {
      x: center.x + x * Math.cos(angle) - y * Math.sin(angle),
      y: center.y + x * Math.sin(angle) + y * Math.cos(angle),
    };
  });
}

/** Returns the ideal with a sine wave across it, in nail units. A dot misses by `amplitude`. */
export function traceWithWobble(drill, { amplitude, wavelength = 18, phase = 0 }) {
  return getIdealPaths(drill).map((path, pathIndex) => {
    if (path.length === 1) {
      const angle = phase + pathIndex * wavelength;
      return shiftStrokes([path], {
        x: amplitude * Math.cos(angle),
        y: amplitude * Math.sin(angle),
      })[0];
    }
    const points = resamplePolyline(path, 1);
    return points.map((point, index) => {
      const from = points[index - 1] ?? point;
      const to = points[index + 1] ?? point;
      const heading = Math.atan2(to.y - from.y, to.x - from.x);
      const offset = amplitude * Math.sin(phase + (2 * Math.PI * index) / wavelength);
      return { x: point.x - offset * Math.sin(heading), y: point.y + offset * Math.cos(heading) };
    });
  });
}

/** Returns the part of `stroke` between two fractions of its point count. */
export function sliceStroke(stroke, startFraction, endFraction) {
  return stroke.slice(
    Math.floor(stroke.length * startFraction),
    Math.ceil(stroke.length * endFraction),
  );
}

/** Returns one stroke that zigzags over the whole nail in `passCount` passes. */
export function createZigzag(passCount, isVertical) {
  return Array.from({ length: passCount + 1 }, (_, index) => {
    const [sweep, progress] = [index % 2, index / passCount];
    const [across, along] = isVertical ? [progress, sweep] : [sweep, progress];
    return { x: -48 + 96 * across, y: -6 - 160 * along };
  });
}
