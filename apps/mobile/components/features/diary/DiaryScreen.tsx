import { hasDraftChanges, NEW_ENTRY_DRAFT_ID } from "@halfmoon/engine";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { FlatList, ScrollView, StyleSheet, View } from "react-native";
import { EmptyState } from "@/components/layout/EmptyState";
import { QueryContent } from "@/components/layout/QueryContent";
import { Screen, screenStyles } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { Button } from "@/components/ui/Button";
import { formatCount } from "@/components/ui/formatCount";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useDiaryEntries, useDiaryEntryCount, useDraftDetails } from "@/state/diary/queries";
import { combineQueries } from "@/state/queryClient";
import { spacing } from "@/theme/tokens";
import { DraftCard } from "./DraftCard";
import { EmptyDiaryPicture } from "./EmptyDiaryPicture";
import { EntryCard } from "./EntryCard";

export function DiaryScreen(): ReactNode {
  const entriesQuery = useDiaryEntries();
  const query = combineQueries({
    entries: entriesQuery,
    entryCount: useDiaryEntryCount(),
    newEntry: useDraftDetails(NEW_ENTRY_DRAFT_ID),
  });
  const draft = query.data?.newEntry?.draft;
  const hasDraft = draft !== undefined && hasDraftChanges(draft, null);
  const draftCard = hasDraft && <DraftCard draft={draft} />;
  const footer = query.data && (
    <Button
      icon={hasDraft ? "create-outline" : "camera-outline"}
      label={hasDraft ? "Continue draft" : "New entry"}
      onPress={() => router.navigate("/diary/edit")}
    />
  );

  return (
    <Screen body="fixed" header={<StackHeader title="Diary" />} footer={footer}>
      <QueryContent isInFixedBody query={query}>
        {({ entries, entryCount }) =>
          entries.length === 0 ? (
            <ScrollView contentContainerStyle={screenStyles.content}>
              {draftCard}
              <EmptyState
                picture={<EmptyDiaryPicture />}
                title="Start your portfolio"
                message="Take a photo before you practice and another after, and see how far you’ve come."
              />
            </ScrollView>
          ) : (
            <FlatList
              // A new first entry restarts the list at the top, where that entry is.
              key={entries[0]?.id}
              testID="diary-list"
              data={entries}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <EntryCard entry={item} />}
              ListHeaderComponent={
                <View style={styles.header}>
                  {draftCard}
                  <SectionHeader
                    title="Your practice"
                    detail={formatCount(entryCount, "entry", "entries")}
                  />
                </View>
              }
              onEndReached={() => void entriesQuery.fetchNextPage({ cancelRefetch: false })}
              initialNumToRender={3}
              maxToRenderPerBatch={3}
              windowSize={5}
              contentContainerStyle={screenStyles.content}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm } });
