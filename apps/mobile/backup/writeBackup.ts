import { toDateKey } from "@halfmoon/engine";
import { strToU8 } from "fflate";
import type { FileSystem } from "@/services/photos/fileSystem";
import { getPhotoUri, runWithPhotoLock } from "@/services/photos/photoFiles";
import type { Services } from "@/services/services";
import { type SnapshotTable, USER_TABLE_NAMES } from "@/storage/tables/snapshot";
import { readFileChunks } from "./fileChunks";
import {
  assertAvailableSpace,
  assertWithinLimits,
  FORMAT_NAME,
  FORMAT_VERSION,
  getBackupDirectoryUri,
  getRecordsPath,
  MANIFEST_PATH,
  PHOTO_PATH_PREFIX,
  sumSizes,
} from "./format";
import type { Manifest } from "./manifest";
import { type AdvanceProgress, type ProgressOptions, trackProgress } from "./progress";
import { parseRow } from "./rowSchemas";
import { ZipWriter } from "./zip/ZipWriter";

interface PhotoFile {
  fileName: string;
  size: number;
}

/** Weighs a row against photo bytes, for progress and for the space that the file needs. */
const ESTIMATED_ROW_SIZE = 400;

/** Leaves out the photos whose file is missing. Their rows are saved all the same. */
async function findPhotoFiles(files: FileSystem, fileNames: string[]): Promise<PhotoFile[]> {
  const photos: PhotoFile[] = [];
  for (const fileName of fileNames) {
    const status = await files.stat(getPhotoUri(files, fileName));
    if (status) photos.push({ fileName, size: status.size });
  }
  return photos;
}

/** Validates each row as a restore will, and returns the size of all records. */
async function writeRecords(
  zip: ZipWriter,
  snapshot: SnapshotTable,
  advanceProgress: AdvanceProgress,
): Promise<number> {
  let recordsSize = 0;
  for (const tableName of USER_TABLE_NAMES) {
    recordsSize += await zip.addEntry(getRecordsPath(tableName), (writeChunk) =>
      snapshot.forEachPage(tableName, async (rows) => {
        const lines = rows.map((row) => `${JSON.stringify(parseRow(tableName, row))}\n`);
        await writeChunk(strToU8(lines.join("")));
        await advanceProgress(rows.length * ESTIMATED_ROW_SIZE);
      }),
    );
  }
  return recordsSize;
}

async function writeArchive(
  { files, repository }: Services,
  { fileUri, createdAt }: { fileUri: string; createdAt: string },
  options: ProgressOptions,
): Promise<void> {
  const zip = new ZipWriter(files, fileUri);
  // One repository operation, so that no write falls between two tables.
  const { photos, advanceProgress } = await repository.read(async ({ snapshot }) => {
    const rowCounts = await snapshot.countRows();
    const photos = await findPhotoFiles(files, await snapshot.listPhotoFileNames());
    const rowCount = Object.values(rowCounts).reduce((sum, count) => sum + count);
    const estimatedSize = sumSizes(photos) + rowCount * ESTIMATED_ROW_SIZE;
    await assertAvailableSpace(files, estimatedSize);
    const advanceProgress = trackProgress(estimatedSize, options);

    const manifest: Manifest = {
      format: FORMAT_NAME,
      formatVersion: FORMAT_VERSION,
      createdAt,
      rowCounts,
      photoCount: photos.length,
    };
    await zip.addEntry(MANIFEST_PATH, (writeChunk) =>
      writeChunk(strToU8(JSON.stringify(manifest, null, 2))),
    );
    assertWithinLimits(photos, await writeRecords(zip, snapshot, advanceProgress));
    return { photos, advanceProgress };
  });

  for (const { fileName, size } of photos) {
    const photoUri = getPhotoUri(files, fileName);
    await zip.addEntry(PHOTO_PATH_PREFIX + fileName, (writeChunk) =>
      readFileChunks(files, photoUri, { offset: 0, length: size }, async (chunk) => {
        await writeChunk(chunk);
        await advanceProgress(chunk.length);
      }),
    );
  }
  await zip.finish();
}

/** Writes all user data to a zip file in the cache, in place of the last one, and returns its URI. */
export function writeBackup(services: Services, options: ProgressOptions): Promise<string> {
  const { files, clock } = services;
  return runWithPhotoLock(async () => {
    const now = clock.getNow();
    const directoryUri = getBackupDirectoryUri(files);
    const fileUri = `${directoryUri}/${FORMAT_NAME}-${toDateKey(now)}.zip`;
    await files.delete(directoryUri);
    try {
      await writeArchive(services, { fileUri, createdAt: now.toISOString() }, options);
      return fileUri;
    } catch (error) {
      await Promise.allSettled([files.delete(directoryUri)]);
      throw error;
    }
  });
}
