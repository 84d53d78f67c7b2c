import type { ShapeTask, ShapeValues } from "@halfmoon/content";
import {
  buildNailProfile,
  convertToNailGeometry,
  getApexDistance,
  type NailProfile,
} from "@halfmoon/engine";
import type { ReactNode } from "react";
import { View } from "react-native";
import { type SharedValue, useAnimatedProps } from "react-native-reanimated";
import { Defs } from "react-native-svg";
import { AnimatedPath } from "@/components/drawing/AnimatedPath";
import { Drawing } from "@/components/drawing/Drawing";
import { useDefinition } from "@/components/drawing/gradients";
import { NAIL_EDGE_PROPS } from "@/components/drawing/nailShading";
import { buildCirclePath } from "@/components/drawing/paths";
import { ProfileShadeGradient, SideFinger } from "@/components/drawing/SideView";
import { Text } from "@/components/ui/Text";
import { useSkinTone } from "@/state/preferences";
import { radius, sizes, spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles, useTheme } from "@/theme/useTheme";

const VIEW_BOX = { x: -70, y: -42, width: 322, height: 116 };
const APEX_MARKER_RADIUS = 8;

function buildShapeProfile(values: ShapeValues): NailProfile {
  "worklet";
  return buildNailProfile({
    length: convertToNailGeometry(values).length,
    apexDistance: getApexDistance(values),
  });
}

function buildApexMarker(values: ShapeValues): string {
  "worklet";
  const { apex } = buildShapeProfile(values);
  return buildCirclePath(apex.x, apex.y, APEX_MARKER_RADIUS);
}

interface LiveSideViewProps {
  task: ShapeTask;
  values: SharedValue<ShapeValues>;
  /** Drops the caption, to fit beside a button. */
  isCompact: boolean;
}

/** The nail's arch from the side. It follows the length handle and the apex ring. */
export function LiveSideView({ task, values, isCompact }: LiveSideViewProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { colors } = useTheme();
  const skinTone = useSkinTone();
  const shade = useDefinition();
  const profileProps = useAnimatedProps(() => ({ d: buildShapeProfile(values.get()).path }));
  const glossProps = useAnimatedProps(() => ({ d: buildShapeProfile(values.get()).glossPath }));
  const markerProps = useAnimatedProps(() => ({ d: buildApexMarker(values.get()) }));
  return (
    <View style={[styles.card, isCompact ? styles.compact : styles.tall]}>
      <Drawing viewBox={VIEW_BOX} label="Side view of the nail’s arch">
        <Defs>
          <ProfileShadeGradient definition={shade} />
        </Defs>
        <SideFinger skinTone={skinTone} />
        <AnimatedPath animatedProps={profileProps} fill={task.polishHex} />
        <AnimatedPath animatedProps={profileProps} fill={shade.url} {...NAIL_EDGE_PROPS} />
        <AnimatedPath animatedProps={glossProps} fill="#ffffff" fillOpacity={0.65} />
        {task.params.includes("apexY") && (
          <AnimatedPath
            animatedProps={markerProps}
            fill={colors.surface}
            stroke={colors.accent}
            strokeWidth={3}
          />
        )}
      </Drawing>
      {!isCompact && (
        <Text
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={1.3}
          style={styles.caption}
          aria-hidden
        >
          Side view
        </Text>
      )}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  tall: { height: 76 },
  compact: { flex: 1, minHeight: sizes.button },
  caption: { alignSelf: "flex-end", margin: spacing.sm, marginRight: spacing.md },
}));
