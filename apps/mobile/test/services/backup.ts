import { createFilePickerStandIn } from "../../../../dev/standIns/backup/filePicker";

/** `offerFile` sets the bytes that the file picker returns from then on. */
export function createBackupTestServices(switches, { files }) {
  let offeredBytes = null;
  return {
    filePicker: createFilePickerStandIn({ files, switches, chooseFile: async () => offeredBytes }),
    offerFile: (bytes) => {
      offeredBytes = bytes;
    },
  };
}
