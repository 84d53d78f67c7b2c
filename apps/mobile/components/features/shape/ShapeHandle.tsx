import type { ShapeParameter, ShapeValues } from "@halfmoon/content";
import { clampValue } from "@halfmoon/engine";
import { type ReactNode, useState } from "react";
import { type AccessibilityActionEvent, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Icon, type IconName } from "@/components/ui/Icon";
import { durations, radius } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";
import { type EditorLayout, getDragTravel, getHandleCenter, HANDLE_SIZE } from "./editorLayout";
import { describeParameterValue, PARAMETER_TEXT } from "./parameterText";

const SCREEN_READER_STEP = 0.05;
const SCREEN_READER_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

const KNOB_ICONS: Record<Exclude<ShapeParameter, "apexY">, IconName> = {
  sideL: "code",
  sideR: "code",
  length: "chevron-expand",
  corner: "scan",
};

function setParameter(values: ShapeValues, parameter: ShapeParameter, value: number): ShapeValues {
  "worklet";
  return { ...values, [parameter]: clampValue(value, 0, 1) };
}

interface ShapeHandleProps {
  parameter: ShapeParameter;
  initialValues: ShapeValues;
  values: SharedValue<ShapeValues>;
  layout: EditorLayout;
}

/** Drags one parameter on the UI thread. React hears of the new value only on release. */
export function ShapeHandle({
  parameter,
  initialValues,
  values,
  layout,
}: ShapeHandleProps): ReactNode {
  const styles = useStyles(themedStyles);
  const [releasedValues, setReleasedValues] = useState(initialValues);
  const dragStart = useSharedValue({ value: 0, position: 0 });
  const haloOpacity = useSharedValue(0);
  const { axis, distance } = getDragTravel(parameter, layout);

  // Absolute positions, because the handle's own view moves under the finger.
  const pan = usePanGesture({
    testID: `handle-${parameter}`,
    minDistance: 0,
    maxPointers: 1,
    onBegin: (event) => {
      "worklet";
      dragStart.set({
        value: values.get()[parameter],
        position: axis === "x" ? event.absoluteX : event.absoluteY,
      });
      haloOpacity.set(withTiming(0.22, { duration: durations.fast }));
    },
    onUpdate: (event) => {
      "worklet";
      const { value, position } = dragStart.get();
      const offset = (axis === "x" ? event.absoluteX : event.absoluteY) - position;
      values.set(setParameter(values.get(), parameter, value + offset / distance));
    },
    onFinalize: () => {
      "worklet";
      haloOpacity.set(withTiming(0, { duration: durations.fast }));
      scheduleOnRN(setReleasedValues, values.get());
    },
  });

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getHandleCenter(parameter, values.get(), layout);
    return {
      transform: [{ translateX: x - HANDLE_SIZE / 2 }, { translateY: y - HANDLE_SIZE / 2 }],
    };
  });
  const haloStyle = useAnimatedStyle(() => ({ opacity: haloOpacity.get() }));

  function adjustByStep({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === "increment" ? SCREEN_READER_STEP : -SCREEN_READER_STEP;
    const nextValues = setParameter(values.get(), parameter, releasedValues[parameter] + step);
    values.set(nextValues);
    setReleasedValues(nextValues);
  }

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        accessible
        role="slider"
        aria-label={PARAMETER_TEXT[parameter].name}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(releasedValues[parameter] * 100)}
        aria-valuetext={describeParameterValue(parameter, releasedValues)}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={adjustByStep}
        style={[styles.handle, positionStyle]}
      >
        <Animated.View style={[styles.halo, haloStyle]} />
        {parameter === "apexY" ? (
          <View style={styles.ring}>
            <View style={styles.ringCenter} />
          </View>
        ) : (
          <View style={styles.knob}>
            <Icon name={KNOB_ICONS[parameter]} size={18} color="accent" />
          </View>
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const centered = { alignItems: "center", justifyContent: "center" } as const;

const themedStyles = createThemedStyles((colors) => ({
  handle: {
    ...centered,
    position: "absolute",
    top: 0,
    left: 0,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
  },
  halo: {
    position: "absolute",
    inset: -8,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    pointerEvents: "none",
  },
  knob: {
    ...centered,
    width: 34,
    height: 34,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  ring: {
    ...centered,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: "#ffffff",
    backgroundColor: "rgba(255, 255, 255, 0.16)",
    boxShadow: "0 1px 4px rgba(64, 22, 26, 0.35)",
  },
  ringCenter: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: "#ffffff" },
}));
