import { checkBackup, restoreBackup, writeBackup } from "@/backup";

export function createProgressOptions() {
  return { signal: new AbortController().signal, onProgress: () => {} };
}

export async function createBackupBytes(services) {
  return services.files.read(await writeBackup(services, createProgressOptions()));
}

export async function pickBytes(services, bytes) {
  services.offerFile(bytes);
  return services.filePicker.pickFile();
}

export async function checkBytes(services, bytes) {
  return checkBackup(services.files, await pickBytes(services, bytes), createProgressOptions());
}

export async function restoreBytes(services, bytes) {
  return restoreBackup(services, await pickBytes(services, bytes), createProgressOptions());
}
