import { SKIN_TONES, type SkinTone } from "@halfmoon/content";
import { getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { View } from "react-native";
import { G } from "react-native-svg";
import { Drawing } from "@/components/drawing/Drawing";
import { Finger } from "@/components/drawing/Finger";
import { Nail, NailFill } from "@/components/drawing/Nail";
import { radius } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";

const POLISH_HEX = "#c9647f";
const FINGER_SPACING = 176;
const FINGER_DROP = 16;
const VIEW_BOX = { x: -470, y: -215, width: 940, height: 320 };

/** Five fingers in `skinTone`, or one in each tone when it is `null`. */
export function SkinTonePreview({ skinTone }: { skinTone: SkinTone | null }): ReactNode {
  const styles = useStyles(themedStyles);
  const geometry = getShapeGeometry("oval");
  return (
    <View style={styles.canvas}>
      <Drawing viewBox={VIEW_BOX} align="bottom">
        {SKIN_TONES.map((defaultTone, index) => {
          const offset = index - (SKIN_TONES.length - 1) / 2;
          const tone = skinTone ?? defaultTone;
          return (
            <G
              key={defaultTone}
              transform={`translate(${offset * FINGER_SPACING} ${offset ** 2 * FINGER_DROP})`}
            >
              <Finger skinTone={tone} />
              <Nail geometry={geometry}>
                <NailFill fill={POLISH_HEX} />
              </Nail>
            </G>
          );
        })}
      </Drawing>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  canvas: {
    aspectRatio: VIEW_BOX.width / VIEW_BOX.height,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
    overflow: "hidden",
  },
}));
