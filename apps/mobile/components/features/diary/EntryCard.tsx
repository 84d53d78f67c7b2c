import { type DiaryEntry, PHOTO_SLOTS } from "@halfmoon/engine";
import { router } from "expo-router";
import { memo, type ReactNode, useState } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { TouchableCard } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";
import { formatEntryDate, getEntryTitle } from "./diaryText";
import { Thumbnail } from "./Photo";
import { SlotLabel } from "./SlotLabel";

interface EntryCardProps {
  entry: DiaryEntry;
  /** `compact` shows only the photos and the date, for a list under the entry's design. */
  variant?: "full" | "compact";
  style?: StyleProp<ViewStyle>;
}

export const EntryCard = memo(function EntryCard({
  entry,
  variant = "full",
  style,
}: EntryCardProps): ReactNode {
  const styles = useStyles(themedStyles);
  const [missingFileNames, setMissingFileNames] = useState<string[]>([]);
  const isFull = variant === "full";
  const title = getEntryTitle(entry);
  const date = formatEntryDate(entry);
  const note = isFull ? entry.note : "";
  const photoLabels = PHOTO_SLOTS.map((slot) =>
    missingFileNames.includes(entry[`${slot}Uri`]) ? `photo missing: ${slot}` : slot,
  );
  return (
    <TouchableCard
      label={[title, date, note, ...photoLabels].filter(Boolean).join(", ")}
      onPress={() => router.navigate(`/diary/${entry.id}`)}
      style={[styles.card, style]}
    >
      <View style={styles.caption}>
        <View style={styles.titleRow}>
          {isFull && <Text variant="bodyStrong">{title}</Text>}
          <Text variant="secondary" color="textSecondary">
            {date}
          </Text>
        </View>
        {note !== "" && (
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {note}
          </Text>
        )}
      </View>
      <View style={styles.photos}>
        {PHOTO_SLOTS.map((slot) => (
          <View key={slot} style={styles.photo}>
            <Thumbnail
              fileName={entry[`${slot}Uri`]}
              onMissing={() => setMissingFileNames((names) => [...names, entry[`${slot}Uri`]])}
            />
            <SlotLabel slot={slot} />
          </View>
        ))}
      </View>
    </TouchableCard>
  );
});

const themedStyles = createThemedStyles((colors) => ({
  // The caption is read first and drawn last.
  card: { flexDirection: "column-reverse", gap: 0, padding: 0, overflow: "hidden" },
  photos: { flexDirection: "row", gap: 2 },
  photo: { flex: 1, aspectRatio: 1, backgroundColor: colors.surfaceMuted },
  caption: { padding: spacing.md },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
}));
