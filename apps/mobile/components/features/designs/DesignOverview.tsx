import type { Design } from "@halfmoon/content";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { SkinTonePicker } from "@/components/ui/SkinTonePicker";
import { Text } from "@/components/ui/Text";
import { useSkinTone } from "@/state/preferences";
import { useUpdateProfile } from "@/state/profile";
import { spacing } from "@/theme/tokens";
import { SHAPE_NAMES } from "../shape/shapeNames";
import { DIFFICULTY_LABELS, LENGTH_LABELS, STYLE_LABELS } from "./designLabels";

export function DesignOverview({ design }: { design: Design }): ReactNode {
  const skinTone = useSkinTone(design.skinTone);
  const { mutate: updateProfile } = useUpdateProfile();
  const categories = new Set([STYLE_LABELS[design.style], design.technique]);
  const facts = {
    Difficulty: DIFFICULTY_LABELS[design.difficulty],
    Time: `${design.minutes} min`,
    Shape: SHAPE_NAMES[design.shape],
    Length: LENGTH_LABELS[design.length],
  };
  return (
    <View style={styles.overview}>
      <SkinTonePicker value={skinTone} onChange={(tone) => updateProfile({ skinTone: tone })} />
      <View style={styles.introduction}>
        <Text variant="eyebrow" color="accent">
          {[...categories].join(" · ")}
        </Text>
        <Text variant="title" role="heading">
          {design.name}
        </Text>
        <Text color="textSecondary">{design.summary}</Text>
      </View>
      <Card style={styles.facts}>
        {Object.entries(facts).map(([name, value]) => (
          <View key={name} accessible>
            <Text variant="label" color="textSecondary">
              {name}
            </Text>
            <Text variant="secondaryStrong">{value}</Text>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, paddingTop: spacing.xs },
  introduction: { gap: spacing.xs },
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
});
