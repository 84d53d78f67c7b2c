import { calculateLightness, convertToGray } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PaintersWheel } from "@/components/drawing/color/PaintersWheel";
import { Text } from "@/components/ui/Text";
import { lightColors } from "@/theme/colors";
import { radius, spacing } from "@/theme/tokens";
import type { FigureProps } from "./figureProps";

export function WheelFigure({ colors }: FigureProps): ReactNode {
  return (
    <View style={styles.wheel}>
      <PaintersWheel colors={colors} />
    </View>
  );
}

/** A drop of the second color on the first. */
export function DropFigure({ colors: [baseHex, dropHex] }: FigureProps): ReactNode {
  return (
    <View style={[styles.chip, styles.centered, { backgroundColor: baseHex }]}>
      <View style={[styles.drop, { backgroundColor: dropHex }]} />
    </View>
  );
}

export function GapFigure({ colors }: FigureProps): ReactNode {
  const lightnesses = colors.map(calculateLightness);
  const gap = Math.round(Math.max(...lightnesses) - Math.min(...lightnesses));
  return (
    <>
      <DropFigure colors={colors.map(convertToGray)} />
      <Text variant="label" color="textSecondary">{`Gap ${gap}`}</Text>
    </>
  );
}

export function GrayFigure({ colors }: FigureProps): ReactNode {
  return (
    <>
      <View style={styles.chip}>
        {colors.map((hex) => (
          <View key={hex} style={[styles.stripe, { backgroundColor: convertToGray(hex) }]} />
        ))}
      </View>
      <View style={styles.values}>
        {colors.map((hex) => (
          <Text key={hex} variant="label" color="textSecondary">
            {Math.round(calculateLightness(hex))}
          </Text>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  wheel: { width: "100%", aspectRatio: 1 },
  chip: {
    alignSelf: "stretch",
    height: 44,
    flexDirection: "row",
    borderRadius: spacing.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: lightColors.textSecondary,
    overflow: "hidden",
  },
  centered: { alignItems: "center", justifyContent: "center" },
  drop: { width: 26, height: 26, borderRadius: radius.pill },
  stripe: { flex: 1 },
  values: {
    alignSelf: "stretch",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-around",
  },
});
