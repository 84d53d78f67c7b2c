import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { IconTile } from "@/components/ui/Tile";
import { spacing } from "@/theme/tokens";
import type { AreaPresentation } from "../task/areas";

interface TrainerCardProps extends AreaPresentation {
  completeCount: number;
  totalCount: number;
  onPress: () => void;
}

export function TrainerCard({
  name,
  description,
  icon,
  tone,
  completeCount,
  totalCount,
  onPress,
}: TrainerCardProps): ReactNode {
  const progressText = `${completeCount} of ${totalCount}`;
  return (
    <TouchableCard label={`${name}, ${description}, ${progressText} complete`} onPress={onPress}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} size={52} />
        <View style={styles.fill}>
          <Text variant="subheading">{name}</Text>
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </View>
      <View style={styles.row}>
        <ProgressBar fraction={completeCount / totalCount} tone={tone} style={styles.fill} />
        <Text variant="label" color="textSecondary">
          {progressText}
        </Text>
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  fill: { flex: 1 },
});
