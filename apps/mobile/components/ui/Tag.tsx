import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/theme/colors";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface TagProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Tag({ label, tone, icon }: TagProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="label" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
  },
  label: { flexShrink: 1 },
});
