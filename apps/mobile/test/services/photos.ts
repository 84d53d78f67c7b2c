import { createFileSystemStandIn } from "../../../../dev/standIns/photos/fileSystem";
import { createSharingStandIn } from "../../../../dev/standIns/photos/sharing";

/** `sharedFiles` records each share sheet, and `moveFileRoots` acts like an iOS app update. */
export function createPhotoTestServices(switches) {
  let containerVersion = 1;
  const sharedFiles = [];
  const files = createFileSystemStandIn({
    store: new Map(),
    switches,
    getContainerName: () => `container-${containerVersion}`,
  });
  return {
    files,
    sharing: createSharingStandIn({
      files,
      switches,
      openSheet: async (file) => void sharedFiles.push(file),
    }),
    sharedFiles,
    moveFileRoots: () => void containerVersion++,
  };
}
