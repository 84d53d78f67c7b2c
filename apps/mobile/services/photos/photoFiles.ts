import { createSerialQueue, type SerialQueue } from "@/storage/serialQueue";
import type { FileSystem } from "./fileSystem";

/** Matches the name of a stored photo: a lowercase UUID and `.jpg`, without a path. */
export const PHOTO_FILE_NAME_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.jpg$/;

/** Holds the only copy of each photo. A file name is never reused for other content. */
export function getPhotoDirectoryUri(files: FileSystem): string {
  return files.getUri("document", "photos");
}

export function getPhotoUri(files: FileSystem, fileName: string): string {
  return `${getPhotoDirectoryUri(files)}/${fileName}`;
}

/** Holds derived images, which are rebuilt when missing. It can be deleted at any time. */
export function getThumbnailDirectoryUri(files: FileSystem): string {
  return files.getUri("cache", "thumbnails");
}

export function getThumbnailUri(files: FileSystem, fileName: string): string {
  return `${getThumbnailDirectoryUri(files)}/${fileName}`;
}

/** Holds the before-and-after image that was shared last. */
export function getShareDirectoryUri(files: FileSystem): string {
  return files.getUri("cache", "sharedImages");
}

/**
 * Serializes every operation that changes photo files together with the rows that name them, so
 * that no cleanup deletes a file whose row is about to be written. The lock is not reentrant.
 * Take it before a repository operation, never inside one.
 */
export const runWithPhotoLock: SerialQueue = createSerialQueue();
