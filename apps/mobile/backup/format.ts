import type { FileSystem } from "@/services/photos/fileSystem";
import type { UserTableName } from "@/storage/tables/snapshot";
import { BackupError } from "./BackupError";

export const FORMAT_NAME = "halfmoon-backup";
export const FORMAT_VERSION = 1;

export const MANIFEST_PATH = "manifest.json";
export const PHOTO_PATH_PREFIX = "photos/";

export const MEGABYTE = 1024 * 1024;
export const MAXIMUM_PHOTO_COUNT = 10_000;
export const MAXIMUM_PHOTO_SIZE = 20 * MEGABYTE;
export const MAXIMUM_RECORDS_SIZE = 50 * MEGABYTE;

export function getRecordsPath(tableName: UserTableName): string {
  return `records/${tableName}.jsonl`;
}

/** Holds the backup that was saved last, and the photo that a restore is unpacking. */
export function getBackupDirectoryUri(files: FileSystem): string {
  return files.getUri("cache", "backup");
}

export function sumSizes(items: readonly { size: number }[]): number {
  return items.reduce((sum, { size }) => sum + size, 0);
}

/** Writing and reading apply the same limits, to unpacked sizes. */
export function assertWithinLimits(photos: readonly { size: number }[], recordsSize: number): void {
  const largestPhotoSize = photos.reduce((largest, { size }) => Math.max(largest, size), 0);
  if (
    photos.length > MAXIMUM_PHOTO_COUNT ||
    largestPhotoSize > MAXIMUM_PHOTO_SIZE ||
    recordsSize > MAXIMUM_RECORDS_SIZE
  ) {
    throw new BackupError(
      "tooLarge",
      `photoCount ${photos.length}, largestPhotoSize ${largestPhotoSize} or recordsSize ${recordsSize} exceeds its limit.`,
    );
  }
}

export async function assertAvailableSpace(files: FileSystem, requiredSize: number): Promise<void> {
  const availableSize = await files.getAvailableBytes();
  if (requiredSize >= availableSize) {
    throw new BackupError(
      "notEnoughSpace",
      `requiredSize ${requiredSize} does not fit in availableSize ${availableSize}.`,
    );
  }
}
