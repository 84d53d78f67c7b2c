import type { BackupServices } from "@/services/backup";
import type { PhotoServices } from "@/services/photos";
import type { Switches } from "../../switches";

export function createBackupStandIns(
  _switches: Switches,
  _photoServices: PhotoServices,
): BackupServices {
  return {};
}
