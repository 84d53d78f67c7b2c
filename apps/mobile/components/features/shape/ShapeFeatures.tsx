import type { ShapeGuide } from "@halfmoon/content";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Tag } from "@/components/ui/Tag";
import { Strong, Text } from "@/components/ui/Text";
import { spacing } from "@/theme/tokens";

/** How to recognize a shape and how to file it. */
export function ShapeFeatures({ guide }: { guide: ShapeGuide }): ReactNode {
  return (
    <>
      <View style={styles.tags}>
        {guide.features.map((feature) => (
          <Tag key={feature} label={feature} tone="accent" />
        ))}
      </View>
      <Text color="textSecondary">
        <Strong>To file it: </Strong>
        {guide.filing}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs + 2 },
});
