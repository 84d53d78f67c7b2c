import type { PixelSize } from "@/services/photos";

export function createCanvas({ width, height }: PixelSize): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(Math.round(width), Math.round(height)).getContext("2d", {
    willReadFrequently: true,
  });
  if (!context) throw new Error("The browser provides no 2d canvas context.");
  return context;
}

export async function encodeCanvas({
  canvas,
}: OffscreenCanvasRenderingContext2D): Promise<Uint8Array> {
  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.85 });
  return new Uint8Array(await blob.arrayBuffer());
}

export async function loadSvgImage(svg: SVGElement, size: PixelSize): Promise<HTMLImageElement> {
  const copy = svg.cloneNode(true) as SVGElement;
  copy.setAttribute("width", String(size.width));
  copy.setAttribute("height", String(size.height));
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(copy))}`;
  await image.decode();
  return image;
}
