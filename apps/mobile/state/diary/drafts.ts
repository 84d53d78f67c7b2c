import {
  createDraft,
  type DiaryDraft,
  type DiaryEntry,
  hasDraftChanges,
  NEW_ENTRY_DRAFT_ID,
} from "@halfmoon/engine";
import type { Tables } from "@/storage/tables";

/** The fields that the editor holds on screen until they are stored. */
export type DraftText = Pick<DiaryDraft, "note" | "designId">;

export interface DraftDetails {
  /** `null` for a new entry. */
  entry: DiaryEntry | null;
  /** Equals the entry while there are no unsaved changes. */
  draft: DiaryDraft;
}

/** Returns `null` if `draftId` is the id of an entry that does not exist. */
export async function findDraftDetails(
  { diary }: Tables,
  draftId: string,
): Promise<DraftDetails | null> {
  const entry = await diary.findEntry(draftId);
  if (!entry && draftId !== NEW_ENTRY_DRAFT_ID) return null;
  return { entry, draft: (await diary.findDraft(draftId)) ?? createDraft(entry) };
}

export async function getDraftDetails(tables: Tables, draftId: string): Promise<DraftDetails> {
  const details = await findDraftDetails(tables, draftId);
  if (!details) throw new Error(`No diary entry has the id ${draftId}.`);
  return details;
}

/** Stores the changed draft, or removes it once it holds nothing to resume. */
export async function updateDraft(
  tables: Tables,
  draftId: string,
  changes: Partial<DiaryDraft>,
): Promise<void> {
  const { entry, draft } = await getDraftDetails(tables, draftId);
  const changedDraft = { ...draft, ...changes };
  if (changedDraft.pendingSlot !== null || hasDraftChanges(changedDraft, entry)) {
    await tables.diary.saveDraft(changedDraft);
  } else {
    await tables.diary.deleteDraft(draftId);
  }
}
