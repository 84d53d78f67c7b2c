import type { BrushDrill } from "@halfmoon/content";
import type { ReactNode } from "react";
import { View } from "react-native";
import { OVERLAY_COLORS } from "@/components/drawing/brush/DrillScene";
import { DrillSwatch } from "@/components/drawing/brush/DrillSwatch";
import { Text } from "@/components/ui/Text";
import { radius, spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";

/** The reference is this fraction of the canvas's height, which keeps it clear of the large nail. */
const REFERENCE_HEIGHT_FRACTION = 0.19;

/** The finished drill in a corner of the canvas, for the stages without a full guide. */
export function ReferenceCard({
  drill,
  canvasHeight,
}: {
  drill: BrushDrill;
  canvasHeight: number;
}): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View
      accessible
      role="img"
      aria-label={`Small nail to copy: ${drill.title}`}
      style={styles.card}
    >
      <DrillSwatch drill={drill} height={REFERENCE_HEIGHT_FRACTION * canvasHeight} />
    </View>
  );
}

export function OverlayLegend({
  drill,
  hasStrayRuns,
}: {
  drill: BrushDrill;
  hasStrayRuns: boolean;
}): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View aria-hidden style={[styles.card, styles.legend]}>
      <View style={styles.entry}>
        <View style={styles.idealKey}>
          {drill.kind === "dots" ? (
            <View style={styles.dot} />
          ) : (
            <>
              <View style={styles.dash} />
              <View style={styles.dash} />
            </>
          )}
        </View>
        <Text variant="label" maxFontSizeMultiplier={1.3}>
          Ideal
        </Text>
      </View>
      {hasStrayRuns && (
        <View style={styles.entry}>
          <View style={styles.stray} />
          <Text variant="label" maxFontSizeMultiplier={1.3}>
            Strayed
          </Text>
        </View>
      )}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  card: {
    position: "absolute",
    top: spacing.sm,
    left: spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    pointerEvents: "none",
  },
  legend: { gap: 2, padding: spacing.sm },
  entry: { flexDirection: "row", alignItems: "center", gap: spacing.xs + 2 },
  idealKey: { width: 14, flexDirection: "row", justifyContent: "center", gap: 2 },
  dot: { width: 7, height: 7, borderRadius: radius.pill, backgroundColor: colors.success },
  dash: { width: 6, height: 3, borderRadius: radius.pill, backgroundColor: colors.success },
  stray: { width: 14, height: 8, borderRadius: radius.pill, backgroundColor: OVERLAY_COLORS.stray },
}));
