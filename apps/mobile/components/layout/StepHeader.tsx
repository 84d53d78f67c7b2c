import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { sizes, spacing } from "@/theme/tokens";

export interface StepPosition {
  index: number;
  count: number;
}

interface StepHeaderProps {
  position: StepPosition;
  /** The close or back `IconButton`. */
  leading?: ReactNode;
}

export function StepHeader({ position: { index, count }, leading }: StepHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {leading ?? <View style={styles.spacer} />}
      <ProgressBar
        fraction={(index + 1) / count}
        label={`Step ${index + 1} of ${count}`}
        style={styles.bar}
      />
      <Text variant="secondary" color="textSecondary" aria-hidden>
        {`${index + 1}/${count}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  spacer: { width: spacing.md },
  bar: { flex: 1, marginRight: spacing.md },
});
