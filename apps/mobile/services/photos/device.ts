import { shareAsync } from "expo-sharing";
import type { PhotoServices } from ".";
import { deviceFileSystem } from "./deviceFileSystem";

export function createDevicePhotoServices(): PhotoServices {
  return {
    files: deviceFileSystem,
    // Without `anchor`, expo-sharing anchors the iPad sheet at the bottom center of the screen.
    sharing: { shareFile: (fileUri, mimeType) => shareAsync(fileUri, { mimeType }) },
  };
}
