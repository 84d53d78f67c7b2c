import { loadSvgImage } from "./canvas";

type Context = OffscreenCanvasRenderingContext2D;

function paintCoveringImage(context: Context, image: HTMLImageElement, box: DOMRect): void {
  const scale = Math.max(box.width / image.naturalWidth, box.height / image.naturalHeight);
  const width = image.naturalWidth * scale;
  const height = image.naturalHeight * scale;
  const x = box.x + (box.width - width) / 2;
  context.drawImage(image, x, box.y + (box.height - height) / 2, width, height);
}

function paintTextLine(context: Context, node: Text, style: CSSStyleDeclaration): void {
  const range = document.createRange();
  range.selectNode(node);
  const { x, y } = range.getBoundingClientRect();
  context.font = `${style.fontSize} ${style.fontFamily}`;
  context.fillStyle = style.color;
  context.fillText(node.data, x, y + context.measureText(node.data).fontBoundingBoxAscent);
}

/** Paints backgrounds, images, drawings and single lines of text, in viewport coordinates. */
export async function paintElement(context: Context, element: Element): Promise<void> {
  const style = getComputedStyle(element);
  const box = element.getBoundingClientRect();
  context.save();
  context.beginPath();
  context.roundRect(box.x, box.y, box.width, box.height, Number.parseFloat(style.borderRadius));
  context.fillStyle = style.backgroundColor;
  context.fill();
  if (style.overflow === "hidden") context.clip();

  if (element instanceof HTMLImageElement) {
    paintCoveringImage(context, element, box);
  } else if (element instanceof SVGElement) {
    context.drawImage(await loadSvgImage(element, box), box.x, box.y, box.width, box.height);
  } else {
    for (const child of element.childNodes) {
      if (child instanceof Text) paintTextLine(context, child, style);
      if (child instanceof Element) await paintElement(context, child);
    }
  }
  context.restore();
}
