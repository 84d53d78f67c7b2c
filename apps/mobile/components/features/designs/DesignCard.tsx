import type { Design } from "@halfmoon/content";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { spacing } from "@/theme/tokens";
import { DesignPicture } from "./DesignPicture";
import { DIFFICULTY_LABELS, STYLE_LABELS } from "./designLabels";

interface DesignCardProps {
  design: Design;
  /** The name of the one kit item that the learner lacks. */
  missingItemName?: string;
  /** Sets the width, unless the parent stretches the card. */
  style?: StyleProp<ViewStyle>;
}

export const DesignCard = memo(function DesignCard({
  design,
  missingItemName,
  style,
}: DesignCardProps): ReactNode {
  const facts = [STYLE_LABELS[design.style], DIFFICULTY_LABELS[design.difficulty]];
  const missingText = missingItemName && `Missing: ${missingItemName}`;
  return (
    <Touchable
      label={[design.name, ...facts, missingText].filter(Boolean).join(", ")}
      onPress={() => router.navigate(`/design/${design.id}`)}
      style={style}
    >
      <DesignPicture design={design} style={styles.picture} />
      <Text variant="bodyStrong">{design.name}</Text>
      <Text variant="secondary" color="textSecondary" style={styles.facts}>
        {facts.join(" · ")}
      </Text>
      {missingText && <Tag tone="warning" label={missingText} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  picture: { aspectRatio: 1.08, marginBottom: spacing.sm },
  facts: { marginBottom: spacing.xs },
});
