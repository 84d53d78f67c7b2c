import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CircularProgress } from "react-native-circular-progress";
import type { Tone } from "@/theme/colors";
import { useTheme } from "@/theme/useTheme";

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  tone?: Tone;
  children: ReactNode;
}

export function ProgressRing({
  fraction,
  size,
  tone = "accent",
  children,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ width: size, height: size }}>
      <CircularProgress
        size={size}
        width={Math.round(size / 11)}
        fill={fraction * 100}
        rotation={0}
        lineCap="round"
        tintColor={colors[tone]}
        backgroundColor={colors.border}
      />
      <View style={styles.center}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
