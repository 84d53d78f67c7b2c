import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { durations, radius } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";
import { ListRow } from "./ListRow";
import { Touchable } from "./Touchable";

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps {
  title: string;
  subtitle: string;
  leading: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A list row that is one switch, so that all of it is the touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles(themedStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.fast }) }],
  }));
  const track = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbStyle]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      label={rowProps.title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps} trailing={track} />
    </Touchable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.textSecondary,
  },
  activeThumb: { backgroundColor: colors.surface },
}));
