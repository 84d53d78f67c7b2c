import type { ReactNode } from "react";
import { radius, spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: "button" | "checkbox" | "radio" | "switch";
  leadingIcon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = "button",
  leadingIcon,
  trailingIcon,
}: ChipProps): ReactNode {
  const styles = useStyles(themedStyles);
  const color = isSelected ? "background" : "textPrimary";
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {leadingIcon && <Icon name={leadingIcon} size={17} color={color} />}
      <Text variant="secondaryStrong" color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
    </Touchable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.lg - 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
  label: { flexShrink: 1 },
}));
