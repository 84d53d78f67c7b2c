import type { PhotoPicker } from "@/services/photos";
import type { FileSystem } from "@/services/photos/fileSystem";
import type { Switches } from "../../switches";

const DENY_SWITCHES = { camera: "denyCamera", gallery: "denyGallery" } as const;
const UNREADABLE_BYTES = new Uint8Array([0, 1, 2, 3]);

interface PickerOptions {
  files: FileSystem;
  switches: Switches;
  createPhoto: () => Promise<Uint8Array>;
}

/** Like the device's picker, it leaves each photo in the cache. */
export function createPickerStandIn({ files, switches, createPhoto }: PickerOptions): PhotoPicker {
  let pickCount = 0;
  return {
    async pickPhoto(source) {
      if (switches.isOn(DENY_SWITCHES[source])) return { status: "denied" };
      if (switches.isOn("cancelPicker")) return { status: "canceled" };
      const uri = files.getUri("cache", "ImagePicker", `${++pickCount}.heic`);
      await files.write(
        uri,
        switches.isOn("unreadableImage") ? UNREADABLE_BYTES : await createPhoto(),
      );
      return { status: "picked", uri };
    },
    takePendingPhoto: async () => null,
  };
}
