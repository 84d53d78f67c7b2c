import type { BackupServices } from ".";

export function createDeviceBackupServices(): BackupServices {
  return {};
}
