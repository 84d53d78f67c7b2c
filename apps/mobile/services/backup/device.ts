import { File } from "expo-file-system";
import { Platform } from "react-native";
import type { BackupServices } from ".";

export function createDeviceBackupServices(): BackupServices {
  return {
    filePicker: {
      async pickFile() {
        // No MIME filter: a renamed backup has another type, and its content is checked anyway.
        const { result } = await File.pickFileAsync();
        return result?.uri ?? null;
      },
      async releaseFile(fileUri) {
        // iOS hands over a temporary copy, whereas Android's URI is the learner's original.
        if (Platform.OS === "ios") new File(fileUri).delete();
      },
    },
  };
}
