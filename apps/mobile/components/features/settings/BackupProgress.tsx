import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { goBack } from "@/components/layout/goBack";
import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { spacing } from "@/theme/tokens";

/** The footer of a running operation. Cancel leaves the screen, which aborts it. */
export function BackupProgress({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactNode {
  useAnnouncement(label);
  return (
    <>
      <View style={styles.labels}>
        <Text variant="secondaryStrong" style={styles.label}>
          {label}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {Math.round(fraction * 100)}%
        </Text>
      </View>
      <ProgressBar fraction={fraction} label={label} style={styles.bar} />
      <Button variant="secondary" label="Cancel" onPress={goBack} />
    </>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: "row", gap: spacing.sm },
  label: { flex: 1 },
  bar: { marginBottom: spacing.sm },
});
