import { shareAsync } from "expo-sharing";
import type { PhotoServices } from ".";
import { DeviceFileImage } from "./DeviceFileImage";
import { deviceFileSystem } from "./deviceFileSystem";
import { deviceImageEncoder } from "./deviceImageEncoder";
import { devicePhotoPicker } from "./devicePhotoPicker";

export function createDevicePhotoServices(): PhotoServices {
  return {
    files: deviceFileSystem,
    // Without `anchor`, expo-sharing anchors the iPad sheet at the bottom center of the screen.
    sharing: { shareFile: (fileUri, mimeType) => shareAsync(fileUri, { mimeType }) },
    photoPicker: devicePhotoPicker,
    imageEncoder: deviceImageEncoder,
    FileImage: DeviceFileImage,
  };
}
