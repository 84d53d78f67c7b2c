import type { ReactNode } from "react";
import { radius } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `filled` stays visible on top of a picture. */
  variant?: "plain" | "filled";
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
}: IconButtonProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.button, variant === "filled" && styles.filled]}
    >
      <Icon name={icon} size={24} />
    </Touchable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
  filled: { backgroundColor: colors.surface },
}));
