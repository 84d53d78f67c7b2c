import type { DiaryEntry, PhotoSlot } from "./entry.ts";
import { countNoteCharacters, MAXIMUM_NOTE_LENGTH } from "./note.ts";

/** The id of the one draft that has no entry yet. Any other draft has the id of its entry. */
export const NEW_ENTRY_DRAFT_ID = "new";

export interface DiaryDraft {
  id: string;
  beforeUri: string | null;
  afterUri: string | null;
  note: string;
  designId: string | null;
  /** The slot whose picker is open. Android may kill the app before the picker returns. */
  pendingSlot: PhotoSlot | null;
}

export type DraftProblem = "beforeMissing" | "afterMissing" | "noteTooLong";

const CONTENT_FIELDS = ["beforeUri", "afterUri", "note", "designId"] as const;

/** Returns the unchanged draft of `entry`, or an empty draft for a new entry. */
export function createDraft(entry: DiaryEntry | null): DiaryDraft {
  return {
    id: entry?.id ?? NEW_ENTRY_DRAFT_ID,
    beforeUri: entry?.beforeUri ?? null,
    afterUri: entry?.afterUri ?? null,
    note: entry?.note ?? "",
    designId: entry?.designId ?? null,
    pendingSlot: null,
  };
}

/** A design alone is no change to a new entry, because "Log practice" links it unasked. */
export function hasDraftChanges(draft: DiaryDraft, entry: DiaryEntry | null): boolean {
  const original = entry ? createDraft(entry) : { ...createDraft(null), designId: draft.designId };
  return CONTENT_FIELDS.some((field) => draft[field] !== original[field]);
}

/** Returns the design that the editor opens with. A draft in progress keeps the one it has. */
export function resolveDraftDesignId(
  draft: DiaryDraft,
  requestedDesignId: string | undefined,
): string | null {
  if (draft.designId !== null && hasDraftChanges(draft, null)) return draft.designId;
  return requestedDesignId ?? draft.designId;
}

/** Returns the first reason why `draft` cannot be saved, in the editor's field order. */
export function findDraftProblem(draft: DiaryDraft): DraftProblem | null {
  if (draft.beforeUri === null) return "beforeMissing";
  if (draft.afterUri === null) return "afterMissing";
  if (countNoteCharacters(draft.note) > MAXIMUM_NOTE_LENGTH) return "noteTooLong";
  return null;
}

export function completeDraft(
  draft: DiaryDraft,
  identity: Pick<DiaryEntry, "id" | "createdAt" | "updatedAt">,
): DiaryEntry {
  const { beforeUri, afterUri, note, designId } = draft;
  const problem = findDraftProblem(draft);
  if (problem !== null || beforeUri === null || afterUri === null) {
    throw new Error(`Draft ${draft.id} cannot be saved: ${problem}.`);
  }
  return { ...identity, beforeUri, afterUri, note: note.trim(), designId };
}
