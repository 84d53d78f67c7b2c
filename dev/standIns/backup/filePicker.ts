import type { FilePicker } from "@/services/backup";
import type { FileSystem } from "@/services/photos/fileSystem";
import type { Switches } from "../../switches";

interface FilePickerOptions {
  files: FileSystem;
  switches: Switches;
  /** Returns the content of the chosen file, or `null` if none was chosen. */
  chooseFile: () => Promise<Uint8Array | null>;
}

/** Like iOS, hands over a temporary copy of the chosen file. */
export function createFilePickerStandIn({
  files,
  switches,
  chooseFile,
}: FilePickerOptions): FilePicker {
  let pickCount = 0;
  return {
    async pickFile() {
      const bytes = switches.isOn("cancelPicker") ? null : await chooseFile();
      if (!bytes) return null;
      const fileUri = files.getUri("cache", "pickedFiles", String(++pickCount));
      await files.write(fileUri, bytes);
      return fileUri;
    },
    releaseFile: (fileUri) => files.delete(fileUri),
  };
}
