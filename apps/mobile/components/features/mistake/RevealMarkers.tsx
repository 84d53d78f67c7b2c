import type { MistakeTask } from "@halfmoon/content";
import { calculateMistakeScore, clampValue, PASSING_SCORE, type Point } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import type { ViewBox } from "@/components/drawing/Drawing";
import { calculateViewBoxMapping, convertToViewPoint } from "@/components/drawing/viewBoxMapping";
import { Text } from "@/components/ui/Text";
import type { Size } from "@/components/ui/useLayoutSize";
import { lightColors } from "@/theme/colors";
import { durations, radius, spacing } from "@/theme/tokens";

const TAP_RADIUS = 6;
const ZONE_RING_WIDTH = 5;
const TAP_LABEL_WIDTH = 72;
const TAP_LABEL_GAP = TAP_RADIUS + spacing.xs;

interface RevealMarkersProps {
  flawZone: MistakeTask["flawZone"];
  /** In nail units. `undefined` shows the zone alone. */
  tapPoint: Point | undefined;
  viewBox: ViewBox;
  size: Size;
}

function getCircleFrame({ x, y }: Point, circleRadius: number): ViewStyle {
  const diameter = 2 * circleRadius;
  return { left: x - circleRadius, top: y - circleRadius, width: diameter, height: diameter };
}

interface MissMarkerProps {
  /** In points. */
  position: Point;
  zoneCenter: Point;
  size: Size;
}

/** A labeled dot. The canvas shrinks above the result panel, so a tap may need to move into view. */
function MissMarker({ position, zoneCenter, size }: MissMarkerProps): ReactNode {
  const x = clampValue(position.x, spacing.lg, size.width - spacing.lg);
  const y = clampValue(position.y, spacing.lg, size.height - spacing.lg);
  const fitsLeft = x > TAP_LABEL_GAP + TAP_LABEL_WIDTH;
  const fitsRight = x < size.width - TAP_LABEL_GAP - TAP_LABEL_WIDTH;
  const isLabelLeft = fitsLeft && (x < zoneCenter.x || !fitsRight);
  const labelOffset = isLabelLeft
    ? { right: TAP_RADIUS + TAP_LABEL_GAP }
    : { left: TAP_RADIUS + TAP_LABEL_GAP };
  return (
    <View style={[styles.miss, getCircleFrame({ x, y }, TAP_RADIUS)]}>
      <View style={[styles.dot, StyleSheet.absoluteFill, styles.missDot]} />
      <View style={[styles.label, labelOffset]}>
        <Text variant="label" maxFontSizeMultiplier={1.2} style={styles.labelText}>
          Your tap
        </Text>
      </View>
    </View>
  );
}

/** Marks the flaw zone and the learner's tap on top of the drawing. */
export function RevealMarkers({
  flawZone,
  tapPoint,
  viewBox,
  size,
}: RevealMarkersProps): ReactNode {
  const mapping = calculateViewBoxMapping(viewBox, size);
  const zoneCenter = convertToViewPoint(flawZone, mapping);
  const zoneFrame = getCircleFrame(zoneCenter, flawZone.r * mapping.scale + ZONE_RING_WIDTH);

  function renderTap(point: Point): ReactNode {
    const position = convertToViewPoint(point, mapping);
    if (calculateMistakeScore({ flawZone }, point) < PASSING_SCORE) {
      return <MissMarker position={position} zoneCenter={zoneCenter} size={size} />;
    }
    return <View style={[styles.dot, styles.hitDot, getCircleFrame(position, TAP_RADIUS)]} />;
  }

  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(durations.slow)}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <View testID="flaw-zone" style={[styles.zoneHalo, zoneFrame]}>
        <View style={styles.zoneRing} />
      </View>
      {tapPoint && renderTap(tapPoint)}
    </Animated.View>
  );
}

// The markers lie on skin and polish, which do not change with the theme.
const styles = StyleSheet.create({
  overlay: { pointerEvents: "none" },
  zoneHalo: {
    position: "absolute",
    borderRadius: radius.pill,
    borderWidth: ZONE_RING_WIDTH,
    borderColor: lightColors.surface,
  },
  zoneRing: {
    flex: 1,
    margin: 1 - ZONE_RING_WIDTH,
    borderRadius: radius.pill,
    borderWidth: ZONE_RING_WIDTH - 2,
    borderColor: lightColors.success,
  },
  dot: {
    position: "absolute",
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: lightColors.surface,
  },
  hitDot: { backgroundColor: lightColors.success },
  missDot: { backgroundColor: lightColors.error },
  miss: { position: "absolute", justifyContent: "center" },
  label: {
    position: "absolute",
    width: TAP_LABEL_WIDTH,
    alignItems: "center",
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: lightColors.surface,
  },
  labelText: { color: lightColors.error },
});
