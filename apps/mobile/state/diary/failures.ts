import type { FileSystem } from "@/services/photos/fileSystem";

export type DiaryFailure = "diskFull" | "unreadableImage" | "pickerFailed" | "writeFailed";

/** Below this, a failure is attributed to the disk. Native errors name no common code for it. */
const LOW_DISK_SPACE_BYTES = 20 * 1024 * 1024;

/** Marks a failure of the picker or the decoder. Any other error is a failed write. */
export class PhotoError extends Error {
  constructor(
    readonly failure: "unreadableImage" | "pickerFailed",
    cause: unknown,
  ) {
    super(`Photo import failed with ${failure}.`, { cause });
  }
}

export async function classifyFailure(files: FileSystem, error: unknown): Promise<DiaryFailure> {
  if ((await files.getAvailableBytes()) < LOW_DISK_SPACE_BYTES) return "diskFull";
  return error instanceof PhotoError ? error.failure : "writeFailed";
}
