import { type Design, designs, type NailPosition } from "@halfmoon/content";
import { getShapeGeometry, type PhotoSlot } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { flushSync } from "react-dom";
import { createRoot } from "react-dom/client";
import { BareNail } from "@/components/drawing/BareNail";
import { DesignNail } from "@/components/drawing/design/DesignNail";
import { Hand } from "@/components/drawing/Hand";
import { Nail } from "@/components/drawing/Nail";
import { createCanvas, encodeCanvas, loadSvgImage } from "./canvas";

const SKIN_TONE = "tan";
const BACKDROPS = { before: ["#e9e4de", "#c9c0b7"], after: ["#f7e9e4", "#dfbfb8"] } as const;

/** Six designs spread over the catalog's styles. */
export function getSampleDesigns(): Design[] {
  return designs.filter((_, index) => index % 6 === 1);
}

function SampleHand({ design }: { design: Design | null }): ReactNode {
  function renderNail(position: NailPosition): ReactNode {
    if (design) return <DesignNail design={design} position={position} skinTone={SKIN_TONE} />;
    return (
      <Nail geometry={getShapeGeometry("oval", 148)} finish="matte">
        <BareNail skinTone={SKIN_TONE} />
      </Nail>
    );
  }
  return (
    <svg aria-hidden="true" viewBox="-300 -460 600 800">
      <g transform="rotate(-7)">
        <Hand
          skinTone={SKIN_TONE}
          left={renderNail("left")}
          middle={renderNail("middle")}
          right={renderNail("right")}
        />
      </g>
    </svg>
  );
}

/** Draws a 3:4 JPEG of a hand that wears `design`, or of bare nails for `null`. */
export async function drawSamplePhoto(design: Design | null, height: number): Promise<Uint8Array> {
  const size = { width: height * 0.75, height };
  const container = document.createElement("div");
  const root = createRoot(container);
  flushSync(() => root.render(<SampleHand design={design} />));
  const hand = await loadSvgImage(container.firstElementChild as SVGElement, size);
  root.unmount();

  const context = createCanvas(size);
  const slot: PhotoSlot = design ? "after" : "before";
  const backdrop = context.createLinearGradient(0, 0, size.width, size.height);
  backdrop.addColorStop(0, BACKDROPS[slot][0]);
  backdrop.addColorStop(1, BACKDROPS[slot][1]);
  context.fillStyle = backdrop;
  context.fillRect(0, 0, size.width, size.height);
  context.shadowColor = "rgba(70, 40, 30, 0.3)";
  context.shadowBlur = height / 30;
  context.shadowOffsetX = height / 60;
  context.drawImage(hand, 0, 0);
  return encodeCanvas(context);
}

/** Alternates between bare and painted nails, also across reloads, at more than the stored size. */
export function drawNextPickedPhoto(): Promise<Uint8Array> {
  const pickCount = Number(sessionStorage.getItem("pickCount"));
  sessionStorage.setItem("pickCount", String(pickCount + 1));
  const sequence = getSampleDesigns().flatMap((design) => [null, design]);
  return drawSamplePhoto(sequence[pickCount % sequence.length] ?? null, 1800);
}
