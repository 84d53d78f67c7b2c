import type { MistakeTask } from "@halfmoon/content";
import { calculateMistakeScore, PASSING_SCORE, type Point } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import type { ViewBox } from "@/components/drawing/Drawing";
import { calculateViewBoxMapping, convertToViewPoint } from "@/components/drawing/viewBoxMapping";
import { Text } from "@/components/ui/Text";
import type { Size } from "@/components/ui/useLayoutSize";
import { lightColors } from "@/theme/colors";
import { durations, radius, spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";

const TAP_MARKER_RADIUS = 6;
const ZONE_RING_WIDTH = 5;
const LEGEND_SYMBOL_SIZE = 2 * TAP_MARKER_RADIUS;

interface RevealMarkersProps {
  flawZone: MistakeTask["flawZone"];
  tapPoint: Point;
  viewBox: ViewBox;
  size: Size;
  /** Hides the tap and the legend. The ring stays, to show where to compare. */
  isDoneRight: boolean;
}

/** The canvas shrinks above the result panel, which can leave a tap near its edge outside it. */
function clampToCanvas({ x, y }: Point, { width, height }: Size): Point {
  return {
    x: Math.min(Math.max(x, spacing.lg), width - spacing.lg),
    y: Math.min(Math.max(y, spacing.lg), height - spacing.lg),
  };
}

function getCircleFrame({ x, y }: Point, circleRadius: number): ViewStyle {
  const diameter = 2 * circleRadius;
  return {
    position: "absolute",
    left: x - circleRadius,
    top: y - circleRadius,
    width: diameter,
    height: diameter,
  };
}

/** Marks the flaw zone and the learner's tap on top of the drawing. */
export function RevealMarkers({
  flawZone,
  tapPoint,
  viewBox,
  size,
  isDoneRight,
}: RevealMarkersProps): ReactNode {
  const styles = useStyles(themedStyles);
  const mapping = calculateViewBoxMapping(viewBox, size);
  const zoneFrame = getCircleFrame(
    convertToViewPoint(flawZone, mapping),
    flawZone.r * mapping.scale + ZONE_RING_WIDTH,
  );
  const tapFrame = getCircleFrame(
    clampToCanvas(convertToViewPoint(tapPoint, mapping), size),
    TAP_MARKER_RADIUS,
  );
  const isHit = calculateMistakeScore({ flawZone }, tapPoint) >= PASSING_SCORE;
  const tapStyle = [styles.tap, isHit ? styles.hit : styles.miss];
  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(durations.slow)}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <View testID="flaw-zone" style={[styles.zoneHalo, zoneFrame]}>
        <View style={styles.zoneRing} />
      </View>
      {!isDoneRight && (
        <>
          <View style={styles.legend}>
            <LegendRow label="Mistake" symbolStyle={styles.zoneSymbol} />
            <LegendRow label="Your tap" symbolStyle={tapStyle} />
          </View>
          <View testID="tap-marker" style={[tapStyle, tapFrame]} />
        </>
      )}
    </Animated.View>
  );
}

function LegendRow({
  label,
  symbolStyle,
}: {
  label: string;
  symbolStyle: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.legendRow}>
      <View style={[styles.legendSymbol, symbolStyle]} />
      <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}

// The markers lie on skin and polish, which do not change with the theme.
const themedStyles = createThemedStyles((colors) => ({
  overlay: { pointerEvents: "none" },
  zoneHalo: {
    borderRadius: radius.pill,
    borderWidth: ZONE_RING_WIDTH,
    borderColor: lightColors.surface,
  },
  zoneRing: {
    flex: 1,
    margin: -4,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: lightColors.success,
  },
  zoneSymbol: { borderRadius: radius.pill, borderWidth: 2, borderColor: colors.success },
  tap: {
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: lightColors.surface,
    boxShadow: "0 0 2px rgba(40, 24, 20, 0.6)",
  },
  hit: { backgroundColor: lightColors.success },
  miss: { backgroundColor: lightColors.textPrimary },
  legend: {
    position: "absolute",
    left: spacing.sm,
    bottom: spacing.sm,
    gap: 2,
    padding: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
  legendRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  legendSymbol: { width: LEGEND_SYMBOL_SIZE, height: LEGEND_SYMBOL_SIZE },
}));
