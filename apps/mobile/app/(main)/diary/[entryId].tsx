import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { DraftLoader } from "@/components/features/diary/DraftLoader";
import { EntryScreen } from "@/components/features/diary/entry/EntryScreen";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { useDraftDetails } from "@/state/diary/queries";

export default function DiaryEntryRoute(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const query = useDraftDetails(entryId);
  return (
    <>
      {/* iOS would read a drag of the comparison to the right as a swipe back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <DraftLoader query={query}>
        {({ entry, draft }) =>
          entry ? <EntryScreen entry={entry} draft={draft} /> : <NotFoundScreen />
        }
      </DraftLoader>
    </>
  );
}
