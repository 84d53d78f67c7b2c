import type { ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";
import { ErrorNotice } from "@/components/ui/Notice";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useDiaryEntries } from "@/state/diary/queries";
import { spacing } from "@/theme/tokens";
import { EntryCard } from "./EntryCard";

/** The entries linked to a design, if any. Its row extends through a parent's `lg` side padding. */
export function DesignDiaryEntries({ designId }: { designId: string }): ReactNode {
  const { data: entries, isError, refetch, fetchNextPage } = useDiaryEntries(designId);
  if (isError) {
    return (
      <ErrorNotice
        message="We couldn’t load your diary entries."
        action={{ label: "Retry", onPress: () => void refetch() }}
      />
    );
  }
  if (!entries?.length) return null;
  return (
    <>
      <SectionHeader title="In your diary" />
      <FlatList
        horizontal
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <EntryCard entry={item} variant="compact" style={styles.card} />}
        onEndReached={() => void fetchNextPage({ cancelRefetch: false })}
        initialNumToRender={2}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  card: { width: 264 },
});
