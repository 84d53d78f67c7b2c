export function createPhotoTestServices(_switches) {
  return {};
}
