import { blendPaints, calculateSaturation, calculateWarmth, mixPaints } from "@halfmoon/engine";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { lightColors } from "@/theme/colors";
import { radius, spacing } from "@/theme/tokens";
import type { FigureProps } from "./figureProps";

const MARKER_SIZE = 20;
const COOL_TO_WARM = ["#8fb4e3", "#d9d6d6", "#f5b273"];
const MUTED_TO_VIVID = ["#d4d4d4", "#f08cb4"];

interface Marker {
  hex: string;
  /** From 0 at the left end of the strip to 1 at the right. */
  position: number;
}

interface MarkedStripProps {
  /** At least two, evenly spaced. */
  stripColors: readonly string[];
  stripHeight: number;
  markers: readonly Marker[];
}

function MarkedStrip({ stripColors, stripHeight, markers }: MarkedStripProps): ReactNode {
  return (
    <View style={styles.figure}>
      <LinearGradient
        colors={stripColors as [string, string, ...string[]]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.strip, { height: stripHeight }]}
      />
      <View style={styles.markerTrack}>
        {markers.map(({ hex, position }) => (
          <View
            key={hex}
            style={[styles.marker, { left: `${position * 100}%`, backgroundColor: hex }]}
          />
        ))}
      </View>
    </View>
  );
}

export function WarmthFigure({ colors }: FigureProps): ReactNode {
  const markers = colors.map((hex) => ({ hex, position: calculateWarmth(hex) }));
  return <MarkedStrip stripColors={COOL_TO_WARM} stripHeight={6} markers={markers} />;
}

export function SaturationFigure({ colors }: FigureProps): ReactNode {
  const markers = colors.map((hex) => ({ hex, position: calculateSaturation(hex) }));
  return <MarkedStrip stripColors={MUTED_TO_VIVID} stripHeight={6} markers={markers} />;
}

/** The blend as a flat strip, with a marker wherever two colors mix equally. */
export function BlendFigure({ colors }: FigureProps): ReactNode {
  const markers = colors.flatMap((hex, index) => {
    const nextHex = colors[index + 1];
    if (nextHex === undefined) return [];
    return { hex: mixPaints(hex, nextHex), position: (index + 0.5) / (colors.length - 1) };
  });
  return <MarkedStrip stripColors={blendPaints(colors)} stripHeight={16} markers={markers} />;
}

export function ShareFigure({ colors }: FigureProps): ReactNode {
  const shares = [...new Set(colors)]
    .map((hex) => ({
      hex,
      percent: (100 * colors.filter((other) => other === hex).length) / colors.length,
    }))
    .sort((first, second) => second.percent - first.percent);
  return (
    <>
      <Text variant="label" color="textSecondary" align="right" style={styles.shareText}>
        {shares.map(({ percent }) => percent).join(" · ")}
      </Text>
      <View style={styles.shareBar}>
        {shares.map(({ hex, percent }) => (
          <View key={hex} style={{ flex: percent, backgroundColor: hex }} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1, height: MARKER_SIZE, justifyContent: "center" },
  strip: { borderRadius: radius.pill },
  markerTrack: { position: "absolute", top: 0, left: 0, right: MARKER_SIZE },
  marker: {
    position: "absolute",
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: lightColors.surface,
  },
  shareBar: {
    flex: 1,
    height: 16,
    flexDirection: "row",
    borderRadius: spacing.xs,
    overflow: "hidden",
  },
  shareText: { width: "26%" },
});
