import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "@/theme/tokens";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function TextButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Text variant="secondaryStrong" color="accent" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: "center", paddingHorizontal: spacing.xs },
});
