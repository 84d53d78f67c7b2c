import { randomUUID } from "expo-crypto";
import type { ImageEncoder } from "@/services/photos";
import type { FileSystem } from "@/services/photos/fileSystem";
import { createCanvas, encodeCanvas } from "./canvas";
import { paintElement } from "./paintElement";

export function createCanvasImageEncoder(files: FileSystem): ImageEncoder {
  async function saveCanvas(context: OffscreenCanvasRenderingContext2D): Promise<string> {
    const uri = files.getUri("cache", "ImageEncoder", `${randomUUID()}.jpg`);
    await files.write(uri, await encodeCanvas(context));
    return uri;
  }

  return {
    async encodeFile(sourceUri, maximumEdge) {
      const image = await createImageBitmap(
        new Blob([new Uint8Array(await files.read(sourceUri))]),
      );
      const scale = Math.min(1, maximumEdge / Math.max(image.width, image.height));
      const context = createCanvas({ width: image.width * scale, height: image.height * scale });
      context.imageSmoothingQuality = "high";
      context.drawImage(image, 0, 0, context.canvas.width, context.canvas.height);
      image.close();
      return saveCanvas(context);
    },

    async captureView(view, size) {
      if (!(view instanceof Element)) throw new Error("view is not a mounted element.");
      const box = view.getBoundingClientRect();
      const context = createCanvas(size);
      context.scale(size.width / box.width, size.height / box.height);
      context.translate(-box.x, -box.y);
      await paintElement(context, view);
      return saveCanvas(context);
    },
  };
}
