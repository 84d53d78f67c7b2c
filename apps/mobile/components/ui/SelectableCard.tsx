import type { ReactNode } from "react";
import { View } from "react-native";
import { spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";
import { TouchableCard } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";

const MARK_ICONS = {
  radio: { on: "radio-button-on", off: "radio-button-off" },
  checkbox: { on: "checkbox", off: "square-outline" },
} as const;

interface SelectableCardProps {
  role: keyof typeof MARK_ICONS;
  title: string;
  description: string;
  leading: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export function SelectableCard({
  role,
  title,
  description,
  leading,
  isSelected,
  onPress,
}: SelectableCardProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <TouchableCard
      role={role}
      label={`${title}, ${description}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      {leading}
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {description}
        </Text>
      </View>
      <Icon
        name={MARK_ICONS[role][isSelected ? "on" : "off"]}
        size={24}
        color={isSelected ? "accent" : "textSecondary"}
      />
    </TouchableCard>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  card: { flexDirection: "row", alignItems: "center", paddingVertical: spacing.md },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  text: { flex: 1 },
}));
