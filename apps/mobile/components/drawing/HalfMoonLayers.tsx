import type { ReactNode } from "react";
import { Circle } from "react-native-svg";
import { NailFill } from "./Nail";

interface HalfMoonLayersProps {
  polishHex?: string;
  moonHex?: string;
  radius?: number;
}

/** The half-moon manicure, as the children of a `Nail`. */
export function HalfMoonLayers({
  polishHex = "#b8506e",
  moonHex = "#fffaf4",
  radius = 42,
}: HalfMoonLayersProps): ReactNode {
  return (
    <>
      <NailFill fill={polishHex} />
      <Circle cy={4} r={radius} fill={moonHex} />
    </>
  );
}
