import { BackupError, type BackupProblem } from "@/backup/BackupError";
import {
  MAXIMUM_PHOTO_COUNT,
  MAXIMUM_PHOTO_SIZE,
  MAXIMUM_RECORDS_SIZE,
  MEGABYTE,
} from "@/backup/format";
import { formatNumber } from "@/components/ui/formatNumber";

const LIMITS = `${formatNumber(MAXIMUM_PHOTO_COUNT)} photos, ${MAXIMUM_PHOTO_SIZE / MEGABYTE} MB a photo and ${MAXIMUM_RECORDS_SIZE / MEGABYTE} MB of records`;

const SAVE_MESSAGES: Partial<Record<BackupProblem, string>> = {
  tooLarge: `Your diary is too big for one backup, which holds up to ${LIMITS}.`,
  notEnoughSpace: "This phone doesn’t have room for the backup. Free up some space and try again.",
};

const RESTORE_MESSAGES: Record<BackupProblem, string> = {
  notBackup: "That file isn’t a Halfmoon backup. Look for the zip file that you saved.",
  damaged: "That file is incomplete or damaged. Download it again, or try another backup.",
  newerVersion: "That backup is from a newer Halfmoon. Update the app, then try again.",
  unsupportedZip:
    "That file has a password or was packed in a way we can’t open. Choose the original backup.",
  unsafeEntryName: "That file holds items that don’t belong in a backup. Choose the original one.",
  tooLarge: `That file is bigger than a backup can be: up to ${LIMITS}.`,
  notEnoughSpace: "This phone doesn’t have room for that backup. Free up some space and try again.",
};

export function describeSaveError(error: Error): string {
  const message = error instanceof BackupError ? SAVE_MESSAGES[error.problem] : undefined;
  return message ?? "Something went wrong, but your data is safe. Please try again.";
}

export function describeRestoreError(error: Error): string {
  const message =
    error instanceof BackupError
      ? RESTORE_MESSAGES[error.problem]
      : "We couldn’t finish with that file. Please try again.";
  return `${message} Nothing has changed.`;
}
