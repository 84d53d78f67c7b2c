import type { Sharing } from "@/services/photos";
import type { FileSystem } from "@/services/photos/fileSystem";
import type { Switches } from "../../switches";

export interface SharedFile {
  uri: string;
  mimeType: string;
  bytes: Uint8Array;
}

interface SharingOptions {
  files: FileSystem;
  switches: Switches;
  /** Resolves when the sheet closes. */
  openSheet: (file: SharedFile) => Promise<void>;
}

export function createSharingStandIn({ files, switches, openSheet }: SharingOptions): Sharing {
  let isSheetOpen = false;
  return {
    async shareFile(uri, mimeType) {
      if (isSheetOpen) throw new Error("Another share request is in progress.");
      if (switches.isOn("failSharing")) throw new Error(`Failed to share the file at ${uri}.`);
      isSheetOpen = true;
      try {
        await openSheet({ uri, mimeType, bytes: await files.read(uri) });
      } finally {
        isSheetOpen = false;
      }
    },
  };
}
