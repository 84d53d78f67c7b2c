import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme/tokens";
import { Text } from "./Text";

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: ReactNode;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text variant="subheading" role="heading" style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="secondary" color="textSecondary">
          {detail}
        </Text>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    marginTop: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
