import { NEW_ENTRY_DRAFT_ID } from "@halfmoon/engine";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { DraftLoader } from "@/components/features/diary/DraftLoader";
import { EditorScreen } from "@/components/features/diary/editor/EditorScreen";
import { useEditorDetails } from "@/state/diary/queries";

export default function DiaryEditRoute(): ReactNode {
  const { entryId, designId } = useLocalSearchParams<{ entryId?: string; designId?: string }>();
  const query = useEditorDetails(entryId || NEW_ENTRY_DRAFT_ID);
  return (
    <DraftLoader query={query}>
      {(details) => (
        <EditorScreen key={details.draft.id} details={details} requestedDesignId={designId} />
      )}
    </DraftLoader>
  );
}
