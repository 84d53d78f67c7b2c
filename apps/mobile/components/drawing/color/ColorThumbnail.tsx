import type { ColorRound } from "@halfmoon/content";
import { buildNailOutline, getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Path } from "react-native-svg";
import { NEUTRAL_BACKGROUND } from "@/theme/colors";
import { Drawing, type ViewBox } from "../Drawing";
import { NAIL_EDGE_PROPS } from "../nailShading";

const VIEW_BOX: ViewBox = { x: -210, y: -435, width: 420, height: 420 };
const FAN_STEP_DEGREES = 14;

/** A fan of swatch tips, one per option, so that none stands out as the answer. Fills its parent. */
export function ColorThumbnail({ round }: { round: ColorRound }): ReactNode {
  const outline = buildNailOutline(getShapeGeometry(round.shape, 210));
  const centerIndex = (round.options.length - 1) / 2;
  return (
    <Drawing viewBox={VIEW_BOX} style={styles.background}>
      {round.options.map(({ id, hex, palette }, index) => (
        <Path
          key={id}
          d={outline}
          transform={`rotate(${(index - centerIndex) * FAN_STEP_DEGREES}) translate(0 -130)`}
          fill={hex ?? palette?.[1 + (index % (palette.length - 1))]}
          {...NAIL_EDGE_PROPS}
          strokeWidth={4}
        />
      ))}
    </Drawing>
  );
}

const styles = StyleSheet.create({
  background: { position: "absolute", inset: 0, backgroundColor: NEUTRAL_BACKGROUND },
});
