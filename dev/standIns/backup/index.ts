import type { BackupServices } from "@/services/backup";
import type { PhotoServices } from "@/services/photos";
import type { Switches } from "../../switches";
import { createFilePickerStandIn } from "./filePicker";

async function chooseBrowserFile(): Promise<Uint8Array | null> {
  const input = Object.assign(document.createElement("input"), { type: "file" });
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  return file ? new Uint8Array(await file.arrayBuffer()) : null;
}

export function createBackupStandIns(switches: Switches, { files }: PhotoServices): BackupServices {
  return {
    filePicker: createFilePickerStandIn({ files, switches, chooseFile: chooseBrowserFile }),
  };
}
