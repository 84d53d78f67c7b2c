import { getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { Path } from "react-native-svg";
import { Drawing } from "@/components/drawing/Drawing";
import { HalfMoonLayers } from "@/components/drawing/HalfMoonLayers";
import { HAND_VIEW_BOX, Hand } from "@/components/drawing/Hand";
import { Nail } from "@/components/drawing/Nail";
import { buildSparklePath } from "@/components/drawing/paths";
import { useSkinTone } from "@/state/preferences";
import { durations, radius } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";

const VIEW_BOX = { ...HAND_VIEW_BOX, height: 370 };
const GEOMETRY = getShapeGeometry("almond");

const SPARKLES = [
  { x: -300, y: -130, size: 26 },
  { x: -105, y: -200, size: 18 },
  { x: -345, y: -50, size: 12 },
  { x: 98, y: -196, size: 26 },
  { x: 290, y: -110, size: 20 },
  { x: 335, y: -170, size: 11 },
];

const SPARKLE_PATH = SPARKLES.map(({ x, y, size }) => buildSparklePath(x, y, size)).join("");

function renderHalfMoonNail(polishHex: string): ReactNode {
  return (
    <Nail geometry={GEOMETRY}>
      <HalfMoonLayers polishHex={polishHex} />
    </Nail>
  );
}

export function Celebration(): ReactNode {
  const styles = useStyles(themedStyles);
  const skinTone = useSkinTone();
  return (
    <View style={styles.picture}>
      <Drawing viewBox={VIEW_BOX} align="bottom">
        <Hand
          skinTone={skinTone}
          left={renderHalfMoonNail("#e7a3b3")}
          middle={renderHalfMoonNail("#b8506e")}
          right={renderHalfMoonNail("#e7a3b3")}
        />
      </Drawing>
      <Animated.View entering={ZoomIn.duration(durations.slow)} style={StyleSheet.absoluteFill}>
        <Drawing viewBox={VIEW_BOX} align="bottom">
          <Path d={SPARKLE_PATH} fill="#d9a441" />
        </Drawing>
      </Animated.View>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  picture: {
    height: 148,
    borderRadius: radius.canvas,
    backgroundColor: colors.accentTint,
    overflow: "hidden",
  },
}));
