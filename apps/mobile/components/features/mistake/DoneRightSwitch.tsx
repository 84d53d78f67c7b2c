import type { ReactNode } from "react";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radius, spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";

const LABEL = "Done right";

interface DoneRightSwitchProps {
  edge: "top" | "bottom";
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Sits in a right-hand corner of the canvas, narrow enough to stay clear of the nail. */
export function DoneRightSwitch({ edge, isOn, onChange }: DoneRightSwitchProps): ReactNode {
  const styles = useStyles(themedStyles);
  const color = isOn ? "background" : "textPrimary";
  return (
    <Touchable
      role="switch"
      label={LABEL}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.control, styles[edge], isOn && styles.on]}
    >
      <Icon name={isOn ? "eye" : "eye-outline"} size={20} color={color} />
      <Text variant="label" color={color} align="center" maxFontSizeMultiplier={1.1}>
        {LABEL}
      </Text>
    </Touchable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  control: {
    position: "absolute",
    right: spacing.sm,
    width: 78,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  top: { top: spacing.sm },
  bottom: { bottom: spacing.sm },
  on: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
}));
