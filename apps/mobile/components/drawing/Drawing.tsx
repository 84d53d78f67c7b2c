import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Svg from "react-native-svg";

export interface ViewBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface DrawingProps {
  viewBox: ViewBox;
  /** Describes the picture to screen readers. Omit it for a decorative one. */
  label?: string;
  /** `bottom` keeps a cropped finger attached to the lower edge. */
  align?: "center" | "bottom";
  /** Fills its parent by default. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The root of a picture. Scales `viewBox` to fit; what lies outside it fills the spare area. */
export function Drawing({
  viewBox,
  label,
  align = "center",
  style = StyleSheet.absoluteFill,
  children,
}: DrawingProps): ReactNode {
  const accessibilityProps = label
    ? ({ accessible: true, role: "img", "aria-label": label } as const)
    : { "aria-hidden": true };
  return (
    <View {...accessibilityProps} style={[style, styles.drawing]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${viewBox.x} ${viewBox.y} ${viewBox.width} ${viewBox.height}`}
        preserveAspectRatio={align === "bottom" ? "xMidYMax meet" : "xMidYMid meet"}
      >
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { pointerEvents: "none" } });
