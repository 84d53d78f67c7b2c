import type { FileSystem } from "@/services/photos/fileSystem";
import { BackupArchive } from "./BackupArchive";
import type { Manifest } from "./manifest";
import { type ProgressOptions, trackProgress } from "./progress";

/** Validates every row and the CRC of every photo, and returns the manifest. Changes nothing. */
export async function checkBackup(
  files: FileSystem,
  fileUri: string,
  options: ProgressOptions,
): Promise<Manifest> {
  const archive = await BackupArchive.open(files, fileUri);
  const advanceProgress = trackProgress(archive.contentSize, options);
  await archive.readRecords(advanceProgress);
  for (const photo of archive.photos) {
    await archive.readEntry(photo, (chunk) => advanceProgress(chunk.length));
  }
  return archive.manifest;
}
