import { clampValue, type DiaryEntry } from "@halfmoon/engine";
import { type ReactNode, useState } from "react";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { Icon } from "@/components/ui/Icon";
import { useLayoutSize } from "@/components/ui/useLayoutSize";
import { durations, radius, sizes } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";
import { Photo } from "../Photo";
import { SlotLabel } from "../SlotLabel";

const INITIAL_PERCENT = 50;
const STEP_PERCENT = 25;
/** A drag starts after this much horizontal travel. As much vertical travel leaves it to scroll. */
const DRAG_THRESHOLD = 8;

function toPercent(x: number, width: number): number {
  "worklet";
  return clampValue((100 * x) / width, 0, 100);
}

/** The before photo on the left of a divider that can be dragged, the after photo on its right. */
export function Comparison({ entry }: { entry: DiaryEntry }): ReactNode {
  const styles = useStyles(themedStyles);
  const { size, onLayout } = useLayoutSize();
  const width = size?.width ?? 1;
  const dividerPercent = useSharedValue(INITIAL_PERCENT);
  // Changed only by a screen reader, so that a drag renders nothing.
  const [spokenPercent, setSpokenPercent] = useState(INITIAL_PERCENT);

  const pan = usePanGesture({
    testID: "comparison-pan",
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: ({ x }) => {
      "worklet";
      dividerPercent.set(toPercent(x, width));
    },
  });
  const tap = useTapGesture({
    maxDistance: DRAG_THRESHOLD,
    onActivate: ({ x }) => {
      "worklet";
      dividerPercent.set(withTiming(toPercent(x, width), { duration: durations.regular }));
    },
  });
  const gesture = useCompetingGestures(pan, tap);

  // The clip slides left and its photo slides back by as much, so no frame needs a layout pass.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (dividerPercent.get() / 100 - 1) * width }],
  }));
  const beforePhotoStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - dividerPercent.get() / 100) * width }],
  }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (dividerPercent.get() / 100) * width }],
  }));

  function adjustDivider({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === "increment" ? STEP_PERCENT : -STEP_PERCENT;
    const percent = toPercent(spokenPercent + step, 100);
    setSpokenPercent(percent);
    dividerPercent.set(percent);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="comparison"
        accessible
        role="slider"
        aria-label="Before and after comparison"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={spokenPercent}
        aria-valuetext={`${spokenPercent}% before, ${100 - spokenPercent}% after`}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={adjustDivider}
        onLayout={onLayout}
        style={styles.frame}
      >
        {size && (
          <>
            <Photo fileName={entry.afterUri} />
            <SlotLabel slot="after" side="right" />
            <Animated.View
              testID="comparison-clip"
              style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}
            >
              <Animated.View style={[StyleSheet.absoluteFill, beforePhotoStyle]}>
                <Photo fileName={entry.beforeUri} />
                <SlotLabel slot="before" />
              </Animated.View>
            </Animated.View>
            <Animated.View style={[styles.divider, dividerStyle]}>
              <View style={styles.handle}>
                <Icon name="chevron-back" size={16} />
                <Icon name="chevron-forward" size={16} />
              </View>
            </Animated.View>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: 9 / 10,
    borderRadius: radius.canvas,
    backgroundColor: colors.surfaceMuted,
    overflow: "hidden",
  },
  clip: { overflow: "hidden", backgroundColor: colors.surfaceMuted },
  divider: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    alignItems: "center",
    backgroundColor: colors.surface,
  },
  handle: {
    // Low in the frame, where it covers fingers rather than nails.
    top: "72%",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: "0 2px 8px rgba(40, 24, 20, 0.24)",
  },
}));
