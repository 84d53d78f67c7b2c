import type { BadgeId } from "@halfmoon/content";
import { completeDraft, type PhotoSlot } from "@halfmoon/engine";
import type { PhotoSource, PickResult } from "@/services/photos";
import { getShareDirectoryUri, runWithPhotoLock } from "@/services/photos/photoFiles";
import type { Services } from "@/services/services";
import type { TableOperation } from "@/storage/repository";
import { awardBadges } from "../badges";
import { type DraftText, getDraftDetails, updateDraft } from "./drafts";
import { PhotoError } from "./failures";
import { deletePhotos, importPhoto } from "./photoStorage";

interface PhotoTarget {
  draftId: string;
  slot: PhotoSlot;
}

/**
 * Commits `operation`, and only then deletes the photos that the draft and its entry no longer
 * name. A crash in between leaves an orphan file, never a row without its file. Needs the lock.
 */
async function commitAndDeleteUnusedPhotos<Result>(
  services: Services,
  draftId: string,
  operation: TableOperation<Result>,
): Promise<Result> {
  const { result, unusedFileNames } = await services.repository.write(async (tables) => {
    const { entry, draft } = await getDraftDetails(tables, draftId);
    const fileNames = [entry?.beforeUri, entry?.afterUri, draft.beforeUri, draft.afterUri].filter(
      (fileName) => typeof fileName === "string",
    );
    const result = await operation(tables);
    return { result, unusedFileNames: await tables.diary.findUnreferencedPhotos(fileNames) };
  });
  await deletePhotos(services, unusedFileNames);
  return result;
}

export function clearPendingSlot({ repository }: Services, draftId: string): Promise<void> {
  return repository.write((tables) => updateDraft(tables, draftId, { pendingSlot: null }));
}

/** Stores the draft and its target slot first, because Android may kill the app meanwhile. */
export async function openPicker(
  services: Services,
  { draftId, slot }: PhotoTarget,
  source: PhotoSource,
  text: DraftText,
): Promise<PickResult> {
  await services.repository.write(async (tables) => {
    await tables.diary.clearPendingSlots();
    await updateDraft(tables, draftId, { ...text, pendingSlot: slot });
  });
  const result = await services.photoPicker.pickPhoto(source).catch(async (cause) => {
    await clearPendingSlot(services, draftId);
    throw new PhotoError("pickerFailed", cause);
  });
  if (result.status !== "picked") await clearPendingSlot(services, draftId);
  return result;
}

/** Puts the image at `pickedUri` into the draft. A failure keeps that file, for a retry. */
export function attachPhoto(
  services: Services,
  { draftId, slot }: PhotoTarget,
  pickedUri: string,
): Promise<void> {
  const { files } = services;
  return runWithPhotoLock(async () => {
    const fileName = await importPhoto(services, pickedUri);
    try {
      await commitAndDeleteUnusedPhotos(services, draftId, (tables) =>
        updateDraft(tables, draftId, { [`${slot}Uri`]: fileName, pendingSlot: null }),
      );
    } catch (error) {
      await deletePhotos(services, [fileName]);
      throw error;
    }
    // The picker's copy still holds the location. A file outside the cache is not the app's own.
    const isPickerCopy = pickedUri.startsWith(files.getUri("cache"));
    if (isPickerCopy) await Promise.allSettled([files.delete(pickedUri)]);
  });
}

/** Turns the draft into its entry, and returns the new badges. */
export function saveEntry(
  services: Services,
  draftId: string,
  text: DraftText,
): Promise<BadgeId[]> {
  return runWithPhotoLock(() =>
    commitAndDeleteUnusedPhotos(services, draftId, async (tables) => {
      const { entry, draft } = await getDraftDetails(tables, draftId);
      const updatedAt = services.clock.getNow().toISOString();
      const { id, createdAt } = entry ?? { id: services.createId(), createdAt: updatedAt };
      await tables.diary.saveEntry(
        completeDraft({ ...draft, ...text }, { id, createdAt, updatedAt }),
      );
      await tables.diary.deleteDraft(draftId);
      return awardBadges(tables, updatedAt);
    }),
  );
}

export function discardDraft(services: Services, draftId: string): Promise<void> {
  return runWithPhotoLock(() =>
    commitAndDeleteUnusedPhotos(services, draftId, ({ diary }) => diary.deleteDraft(draftId)),
  );
}

export function deleteEntry(services: Services, entryId: string): Promise<void> {
  const { files } = services;
  return runWithPhotoLock(async () => {
    await commitAndDeleteUnusedPhotos(services, entryId, async ({ diary }) => {
      await diary.deleteDraft(entryId);
      await diary.deleteEntry(entryId);
    });
    // The last shared image may show this entry's photos.
    await Promise.allSettled([files.delete(getShareDirectoryUri(files))]);
  });
}
