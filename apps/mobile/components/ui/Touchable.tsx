import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { sizes } from "@/theme/tokens";

export interface TouchableProps extends Omit<PressableProps, "style" | "role" | "children"> {
  /** Read by screen readers in place of the children. */
  label: string;
  role?: Role;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a label, a 44 pt target and press feedback. */
export function Touchable({ label, role = "button", style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: 0.65 },
});
