import { badges } from "@halfmoon/content";
import type { FileSystem } from "@/services/photos/fileSystem";
import { getPhotoUri, runWithPhotoLock } from "@/services/photos/photoFiles";
import type { Services } from "@/services/services";
import type { StoredRow, UserTableName } from "@/storage/tables/snapshot";
import { BackupArchive, type PhotoEntry } from "./BackupArchive";
import { readFileChunks } from "./fileChunks";
import { assertAvailableSpace, getBackupDirectoryUri } from "./format";
import { type AdvanceProgress, type ProgressOptions, trackProgress } from "./progress";
import { createCrcCalculator } from "./zip/crc";

/** Maps the backup's name of a photo to its stored name, where the two differ. */
type PhotoRenames = Map<string, string>;

const PHOTO_COLUMNS = ["before_uri", "after_uri"];

async function compareWithStoredPhoto(
  files: FileSystem,
  photo: PhotoEntry,
  advanceProgress: AdvanceProgress,
): Promise<"absent" | "equal" | "different"> {
  const photoUri = getPhotoUri(files, photo.fileName);
  const status = await files.stat(photoUri);
  if (!status) return "absent";
  if (status.size !== photo.size) return "different";
  const crcCalculator = createCrcCalculator();
  await readFileChunks(files, photoUri, { offset: 0, length: photo.size }, (chunk) => {
    crcCalculator.update(chunk);
    return advanceProgress(0);
  });
  return crcCalculator.finish() === photo.crc ? "equal" : "different";
}

/** Adds the backup's photos to the photo directory, and leaves every existing file as it is. */
async function addPhotos(
  { files, createId }: Services,
  archive: BackupArchive,
  advanceProgress: AdvanceProgress,
): Promise<PhotoRenames> {
  const renames: PhotoRenames = new Map();
  const stagingUri = `${getBackupDirectoryUri(files)}/staged-photo`;
  for (const photo of archive.photos) {
    const comparison = await compareWithStoredPhoto(files, photo, advanceProgress);
    if (comparison !== "equal") {
      if (comparison === "different") renames.set(photo.fileName, `${createId()}.jpg`);
      await assertAvailableSpace(files, photo.size);
      // A photo gets its name only when complete, in case the app is killed while unpacking it.
      await files.write(stagingUri, new Uint8Array());
      await archive.readEntry(photo, (chunk) => files.append(stagingUri, chunk));
      const fileName = renames.get(photo.fileName) ?? photo.fileName;
      await files.move(stagingUri, getPhotoUri(files, fileName));
    }
    await advanceProgress(photo.size);
  }
  return renames;
}

function renamePhotos(row: StoredRow, renames: PhotoRenames): StoredRow {
  const renamedRow = { ...row };
  for (const column of PHOTO_COLUMNS) {
    const storedName = renames.get(String(row[column]));
    if (storedName) renamedRow[column] = storedName;
  }
  return renamedRow;
}

function prepareRows(
  tableName: UserTableName,
  rows: StoredRow[],
  renames: PhotoRenames,
): StoredRow[] {
  switch (tableName) {
    case "earned_badges":
      // Screens tolerate other unknown ids, but a badge that no longer exists has no emblem.
      return rows.filter((row) => badges.some(({ id }) => id === row.badge_id));
    case "diary_entries":
    case "diary_drafts":
      return rows.map((row) => renamePhotos(row, renames));
    default:
      return rows;
  }
}

/**
 * Replaces all user data with the backup at `fileUri`. The one transaction is the commit point:
 * before it the old data is whole, and after it the new. Either way the other side's photos remain
 * as orphans, which the caller sweeps.
 */
export function restoreBackup(
  services: Services,
  fileUri: string,
  options: ProgressOptions,
): Promise<void> {
  const { files, repository } = services;
  return runWithPhotoLock(async () => {
    const archive = await BackupArchive.open(files, fileUri);
    const advanceProgress = trackProgress(archive.contentSize, options);
    const renames = await addPhotos(services, archive, advanceProgress);
    await assertAvailableSpace(files, archive.recordsSize);
    await repository.write(async ({ snapshot }) => {
      await snapshot.deleteAllRows();
      await archive.readRecords(advanceProgress, (tableName, rows) =>
        snapshot.insertRows(tableName, prepareRows(tableName, rows, renames)),
      );
    });
  });
}
