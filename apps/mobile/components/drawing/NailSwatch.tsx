import type { NailGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Drawing } from "./Drawing";
import { Nail } from "./Nail";

const PADDING = 6;

interface NailSwatchProps {
  geometry: NailGeometry;
  height: number;
  /** The nail's layers. */
  children: ReactNode;
}

/** A decorative nail without a finger, `height` points tall. */
export function NailSwatch({ geometry, height, children }: NailSwatchProps): ReactNode {
  const viewBox = {
    x: -60,
    y: -geometry.length - PADDING,
    width: 120,
    height: geometry.length + 2 * PADDING,
  };
  return (
    <Drawing viewBox={viewBox} style={{ height, width: (height * viewBox.width) / viewBox.height }}>
      <Nail geometry={geometry}>{children}</Nail>
    </Drawing>
  );
}
