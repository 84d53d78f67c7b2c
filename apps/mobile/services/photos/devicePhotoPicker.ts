import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import type { PhotoPicker, PickResult } from ".";

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ["images"], quality: 1 };

function toPickResult({ assets }: ImagePickerResult): PickResult {
  const uri = assets?.[0]?.uri;
  return uri ? { status: "picked", uri } : { status: "canceled" };
}

async function pickFromCamera(): Promise<PickResult> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return { status: "denied" };
  try {
    return toPickResult(await launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    // On Android 7 to 9 the launch also asks for the storage permission.
    if ((error as { code?: string }).code === "ERR_USER_REJECTED_PERMISSIONS") {
      return { status: "denied" };
    }
    throw error;
  }
}

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === "camera") return pickFromCamera();
    // The system picker runs in its own process and needs no permission.
    return toPickResult(await launchImageLibraryAsync(PICKER_OPTIONS));
  },

  async takePendingPhoto() {
    const result = await getPendingResultAsync();
    if (result && "code" in result) {
      throw new Error(`The pending pick failed with code ${result.code}: ${result.message}`);
    }
    return result?.assets?.[0]?.uri ?? null;
  },
};
