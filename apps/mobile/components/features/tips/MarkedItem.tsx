import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { radius, spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";

interface MarkedItemProps {
  /** The item's position in a numbered list, from 1. Without it the item gets a bullet. */
  number?: number;
  children: ReactNode;
}

/** One list item, with its number or bullet hanging beside the content. */
export function MarkedItem({ number, children }: MarkedItemProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.item}>
      {number === undefined ? (
        <View aria-hidden style={styles.marker}>
          <Text variant="bodyStrong" color="accent">
            •
          </Text>
        </View>
      ) : (
        <View style={[styles.marker, styles.numberDisc]}>
          <Text variant="label" color="accent">
            {number}
          </Text>
        </View>
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  item: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  marker: { minWidth: 22, minHeight: 22, alignItems: "center", justifyContent: "center" },
  numberDisc: { borderRadius: radius.pill, backgroundColor: colors.accentTint },
  content: { flex: 1 },
}));
