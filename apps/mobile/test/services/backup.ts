export function createBackupTestServices(_switches, _photoServices) {
  return {};
}
