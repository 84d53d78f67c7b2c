import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme/tokens";

interface EmptyStateProps {
  /** An `IconTile` or a drawing. */
  picture: ReactNode;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ picture, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <View style={styles.picture}>{picture}</View>
      <Text variant="subheading" role="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.xl,
  },
  picture: { alignSelf: "stretch", alignItems: "center", marginBottom: spacing.sm },
  action: { marginTop: spacing.md, minWidth: 160 },
});
