import { randomUUID } from "expo-crypto";
import { createStore, del, get, set } from "idb-keyval";
import type { PhotoServices } from "@/services/photos";
import type { Switches } from "../../switches";
import { BrowserFileImage } from "./BrowserFileImage";
import { createFileSystemStandIn } from "./fileSystem";
import { createCanvasImageEncoder } from "./imageEncoder";
import { createPickerStandIn } from "./picker";
import { drawNextPickedPhoto } from "./samplePhotos";
import { openShareDialog } from "./shareDialog";
import { createSharingStandIn } from "./sharing";

export function createPhotoStandIns(switches: Switches): PhotoServices {
  const indexedDbStore = createStore("halfmoon-files", "files");
  // Every page load moves the roots, so an absolute URI that the app stored would break at once.
  const containerName = randomUUID();
  const files = createFileSystemStandIn({
    store: {
      get: (key) => get(key, indexedDbStore),
      set: (key, value) => set(key, value, indexedDbStore),
      delete: (key) => del(key, indexedDbStore),
    },
    switches,
    getContainerName: () => containerName,
  });
  return {
    files,
    sharing: createSharingStandIn({ files, switches, openSheet: openShareDialog }),
    photoPicker: createPickerStandIn({ files, switches, createPhoto: drawNextPickedPhoto }),
    imageEncoder: createCanvasImageEncoder(files),
    FileImage: BrowserFileImage,
  };
}
