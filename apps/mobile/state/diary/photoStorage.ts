import {
  getPhotoDirectoryUri,
  getPhotoUri,
  getThumbnailDirectoryUri,
  getThumbnailUri,
  PHOTO_FILE_NAME_PATTERN,
  runWithPhotoLock,
} from "@/services/photos/photoFiles";
import type { Services } from "@/services/services";
import { createSerialQueue } from "@/storage/serialQueue";
import { PhotoError } from "./failures";

const PHOTO_MAXIMUM_EDGE = 1600;
const THUMBNAIL_MAXIMUM_EDGE = 640;

/** Decoding several images at once can exhaust a phone's memory. */
const enqueueEncoding = createSerialQueue();

async function encodeToFile(
  { files, imageEncoder }: Services,
  sourceUri: string,
  destinationUri: string,
  maximumEdge: number,
): Promise<void> {
  const encodedUri = await imageEncoder.encodeFile(sourceUri, maximumEdge).catch((cause) => {
    throw new PhotoError("unreadableImage", cause);
  });
  try {
    await files.move(encodedUri, destinationUri);
  } catch (error) {
    await Promise.allSettled([files.delete(encodedUri)]);
    throw error;
  }
}

/** Re-encodes `sourceUri` into the photo directory and returns its file name. Needs the lock. */
export async function importPhoto(services: Services, sourceUri: string): Promise<string> {
  const fileName = `${services.createId()}.jpg`;
  const photoUri = getPhotoUri(services.files, fileName);
  await enqueueEncoding(() => encodeToFile(services, sourceUri, photoUri, PHOTO_MAXIMUM_EDGE));
  return fileName;
}

/** Returns the URI of the photo's thumbnail, and builds it first if the cache lacks it. */
export async function ensureThumbnail(
  services: Services,
  fileName: string,
  signal: AbortSignal,
): Promise<string> {
  const { files } = services;
  const photoUri = getPhotoUri(files, fileName);
  const thumbnailUri = getThumbnailUri(files, fileName);
  if (!(await files.stat(photoUri))) throw new Error(`Photo ${fileName} is missing.`);
  if (await files.stat(thumbnailUri)) return thumbnailUri;

  await enqueueEncoding(async () => {
    // While this waited, its row may have scrolled away or an earlier request may have built it.
    if (signal.aborted || (await files.stat(thumbnailUri))) return;
    await encodeToFile(services, photoUri, thumbnailUri, THUMBNAIL_MAXIMUM_EDGE);
  });
  return thumbnailUri;
}

/** Deletes photos and their thumbnails. A file that cannot be deleted is left for the sweep. */
export async function deletePhotos({ files }: Services, fileNames: string[]): Promise<void> {
  const uris = fileNames
    .filter((fileName) => PHOTO_FILE_NAME_PATTERN.test(fileName))
    .flatMap((fileName) => [getPhotoUri(files, fileName), getThumbnailUri(files, fileName)]);
  await Promise.allSettled(uris.map((uri) => files.delete(uri)));
}

/** Deletes the files that no entry or draft names. After a failed read it deletes nothing. */
export function sweepOrphanPhotos(services: Services): Promise<void> {
  const { files, repository } = services;
  return runWithPhotoLock(async () => {
    const fileNames = [
      ...(await files.list(getPhotoDirectoryUri(files))),
      ...(await files.list(getThumbnailDirectoryUri(files))),
    ];
    const orphans = await repository.read(({ diary }) => diary.findUnreferencedPhotos(fileNames));
    await deletePhotos(services, orphans);
  });
}
