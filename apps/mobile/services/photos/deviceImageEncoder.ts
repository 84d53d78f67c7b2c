import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import { captureRef } from "react-native-view-shot";
import type { ImageEncoder } from ".";

const PHOTO_QUALITY = 0.85;
const CAPTURE_QUALITY = 0.92;

export const deviceImageEncoder: ImageEncoder = {
  async encodeFile(sourceUri, maximumEdge) {
    // The bounds apply while decoding, so a large photo is never in memory at full size.
    const context = ImageManipulator.manipulate(sourceUri, {
      maxWidth: maximumEdge,
      maxHeight: maximumEdge,
    });
    let image: ImageRef | undefined;
    try {
      image = await context.renderAsync();
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
      return uri;
    } finally {
      image?.release();
      context.release();
    }
  },

  async captureView(view, size) {
    const path = await captureRef(view, {
      ...size,
      sizeUnit: "px",
      format: "jpg",
      quality: CAPTURE_QUALITY,
    });
    // iOS returns a path without a scheme.
    return path.startsWith("file://") ? path : `file://${path}`;
  },
};
