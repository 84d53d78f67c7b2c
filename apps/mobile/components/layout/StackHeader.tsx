import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { sizes, spacing } from "@/theme/tokens";
import { goBack } from "./goBack";

interface StackHeaderProps {
  title?: string;
  /** One `IconButton`. */
  action?: ReactNode;
}

export function StackHeader({ title, action }: StackHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={goBack} />
      <View style={styles.title}>
        {title !== undefined && (
          <Text
            variant="bodyStrong"
            role="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", padding: spacing.xs },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
});
