import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme/tokens";

export function TabHeader({ title, actions }: { title: string; actions?: ReactNode }): ReactNode {
  return (
    <View style={styles.header}>
      <Text variant="title" role="heading" style={styles.title}>
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
