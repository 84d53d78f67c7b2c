import { NEW_ENTRY_DRAFT_ID } from "@halfmoon/engine";
import { getPhotoDirectoryUri } from "@/services/photos/photoFiles";
import { getDraftDetails } from "@/state/diary/drafts";
import { performEditorAction } from "@/state/diary/editorActions";

export async function readDraft(services, draftId = NEW_ENTRY_DRAFT_ID) {
  return (await services.repository.read((tables) => getDraftDetails(tables, draftId))).draft;
}

export function readEntries(services) {
  return services.repository.read(({ diary }) => diary.listEntries({ limit: 100 }));
}

/** Performs an editor action on the stored draft, with `text` on screen. Returns its problem. */
export async function performAction(services, action, draftId = NEW_ENTRY_DRAFT_ID, text = {}) {
  const draft = await readDraft(services, draftId);
  return performEditorAction(services, { ...draft, ...text }, action);
}

export function pickPhoto(services, slot, draftId = NEW_ENTRY_DRAFT_ID, text = {}) {
  return performAction(services, { kind: "pick", slot, source: "camera" }, draftId, text);
}

export async function createEntry(services, text = {}) {
  await pickPhoto(services, "before");
  await pickPhoto(services, "after");
  await performAction(services, { kind: "save" }, NEW_ENTRY_DRAFT_ID, text);
  return (await readEntries(services))[0];
}

export async function listStoredPhotos({ files }) {
  return (await files.list(getPhotoDirectoryUri(files))).sort();
}

/** Returns the file names in the entries and drafts. */
export function listReferencedPhotos({ database }) {
  const rows = database.sqlite.all(
    "SELECT before_uri, after_uri FROM diary_entries UNION SELECT before_uri, after_uri FROM diary_drafts",
  );
  return [...new Set(rows.flatMap(Object.values))].filter(Boolean).sort();
}
