import Animated from "react-native-reanimated";
import { Path } from "react-native-svg";

/** Animate only `d`, and never inside a clip path: other uses do not update on a phone. */
export const AnimatedPath = Animated.createAnimatedComponent(Path);
