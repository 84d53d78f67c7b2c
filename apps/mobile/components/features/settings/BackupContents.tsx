import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { formatNumber } from "@/components/ui/formatNumber";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { RowCounts, UserTableName } from "@/storage/tables/snapshot";
import { spacing } from "@/theme/tokens";

const COUNTED_TABLES: { tableName: UserTableName; label: string; icon: IconName }[] = [
  { tableName: "attempts", label: "Answers", icon: "checkmark-done-outline" },
  { tableName: "diary_entries", label: "Diary entries", icon: "images-outline" },
  { tableName: "earned_badges", label: "Badges", icon: "ribbon-outline" },
  { tableName: "owned_kit", label: "Kit items", icon: "color-palette-outline" },
];

export function BackupContents({ rowCounts }: { rowCounts: RowCounts }): ReactNode {
  return (
    <Card>
      {COUNTED_TABLES.map(({ tableName, label, icon }) => (
        <View key={tableName} accessible style={styles.row}>
          <Icon name={icon} color="accent" />
          <Text style={styles.label}>{label}</Text>
          <Text variant="bodyStrong">{formatNumber(rowCounts[tableName])}</Text>
        </View>
      ))}
      <Text variant="secondary" color="textSecondary">
        With your photos, notes, XP, streak and settings.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  label: { flex: 1 },
});
