import type { BrushDrill } from "@halfmoon/content";
import type { ReactNode } from "react";
import { View } from "react-native";
import { OVERLAY_COLORS } from "@/components/drawing/brush/DrillScene";
import { DrillSwatch } from "@/components/drawing/brush/DrillSwatch";
import { Text } from "@/components/ui/Text";
import { radius, spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";

/** The finished drill in a corner of the canvas, for the freehand stage. */
export function ReferenceCard({ drill }: { drill: BrushDrill }): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View
      accessible
      role="img"
      aria-label={`Small nail to copy: ${drill.title}`}
      style={styles.card}
    >
      <DrillSwatch drill={drill} height={84} />
    </View>
  );
}

export function OverlayLegend({ hasStrayRuns }: { hasStrayRuns: boolean }): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View aria-hidden style={[styles.card, styles.legend]}>
      <View style={styles.entry}>
        <View style={styles.dashes}>
          <View style={styles.dash} />
          <View style={styles.dash} />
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
  dashes: { flexDirection: "row", gap: 2 },
  dash: { width: 6, height: 3, borderRadius: radius.pill, backgroundColor: colors.success },
  stray: { width: 14, height: 8, borderRadius: radius.pill, backgroundColor: OVERLAY_COLORS.stray },
}));
