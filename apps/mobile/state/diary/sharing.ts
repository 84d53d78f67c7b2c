import { type DiaryEntry, toDateKey } from "@halfmoon/engine";
import type { ViewInstance } from "react-native";
import type { PixelSize } from "@/services/photos";
import { getShareDirectoryUri } from "@/services/photos/photoFiles";
import type { Services } from "@/services/services";

export const SHARE_IMAGE_SIZE: PixelSize = { width: 1200, height: 1000 };

/** Captures `view` and opens the share sheet with it. Resolves when the sheet closes. */
export async function shareEntryImage(
  { files, imageEncoder, sharing }: Services,
  entry: DiaryEntry,
  view: ViewInstance,
): Promise<void> {
  const directoryUri = getShareDirectoryUri(files);
  const imageUri = `${directoryUri}/halfmoon-${toDateKey(new Date(entry.createdAt))}.jpg`;
  await files.delete(directoryUri);
  // The capture may lie outside the cache root, where erasing all data would miss it.
  await files.move(await imageEncoder.captureView(view, SHARE_IMAGE_SIZE), imageUri);
  await sharing.shareFile(imageUri, "image/jpeg");
}
