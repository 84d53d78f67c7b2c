import { type ColorMeasure, type ColorRound, getOptionColors } from "@halfmoon/content";
import type { ComponentType, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Deferred } from "@/components/ui/Deferred";
import { Text } from "@/components/ui/Text";
import { NEUTRAL_BACKGROUND } from "@/theme/colors";
import { radius, spacing } from "@/theme/tokens";
import { ThemeContext, themes } from "@/theme/useTheme";
import { DropFigure, GapFigure, GrayFigure, WheelFigure } from "./columnFigures";
import type { FigureProps } from "./figureProps";
import { BlendFigure, SaturationFigure, ShareFigure, WarmthFigure } from "./rowFigures";

interface Diagram {
  caption: string;
  Figure: ComponentType<FigureProps>;
  /** Whether each option takes a row or a column. */
  layout: "row" | "column";
}

const WHEEL: Diagram = { caption: "On the painter’s wheel", Figure: WheelFigure, layout: "column" };
const BLEND: Diagram = { caption: "Where the colors meet", Figure: BlendFigure, layout: "row" };
const GRAYSCALE: Diagram = {
  caption: "In black and white, where white is 100",
  Figure: GrayFigure,
  layout: "column",
};

const DIAGRAMS: Record<ColorMeasure, Diagram> = {
  warmth: { caption: "From cool to warm", Figure: WarmthFigure, layout: "row" },
  saturation: { caption: "From muted to vivid", Figure: SaturationFigure, layout: "row" },
  lightness: GRAYSCALE,
  stepDifference: GRAYSCALE,
  valueGap: {
    caption: "In black and white: a bigger gap shows more",
    Figure: GapFigure,
    layout: "column",
  },
  colorDistance: { caption: "A drop of each on the skin", Figure: DropFigure, layout: "column" },
  hueSpread: WHEEL,
  hueSeparation: WHEEL,
  blendSaturation: BLEND,
  blendGreenness: BLEND,
  shareError: { caption: "Each color’s share, in percent", Figure: ShareFigure, layout: "row" },
};

/** Shows the property that decides `round`, for every option. The answer comes first. */
export function ColorDiagram({ round }: { round: ColorRound }): ReactNode {
  const { caption, Figure, layout } = DIAGRAMS[round.claim.measure];
  const correctOptions = round.options.filter(({ id }) => id === round.correctId);
  const wrongOptions = round.options.filter(({ id }) => id !== round.correctId);
  const isRow = layout === "row";
  return (
    // The neutral background is light in both themes, so its text needs the light colors.
    <ThemeContext value={themes.light}>
      <View accessible role="img" aria-label={`Diagram: ${caption}`} style={styles.diagram}>
        <Text variant="label" color="textSecondary">
          {caption}
        </Text>
        <View style={[styles.figures, isRow ? styles.rows : styles.columns]}>
          <Deferred>
            {[...correctOptions, ...wrongOptions].map((option) => (
              <View key={option.id} style={isRow ? styles.row : styles.column}>
                <Figure colors={getOptionColors(round, option)} />
                <Text
                  variant="label"
                  color={option.id === round.correctId ? "success" : "textPrimary"}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  style={isRow && styles.rowLabel}
                >
                  {option.label}
                </Text>
              </View>
            ))}
          </Deferred>
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  diagram: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: NEUTRAL_BACKGROUND,
  },
  // Holds the space of the deferred figures, so that the panel does not grow when they mount.
  figures: { minHeight: 96 },
  rows: { gap: spacing.xs, justifyContent: "center" },
  row: { flexDirection: "row-reverse", alignItems: "center", gap: spacing.sm },
  rowLabel: { width: "22%" },
  columns: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  column: { flex: 1, alignItems: "center", gap: spacing.xs },
});
