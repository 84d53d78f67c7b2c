export type BrushFault =
  | "scribble"
  | "barelyStarted"
  | "missingPart"
  | "stopsShort"
  | "gap"
  | "overshoot"
  | "strayMark"
  | "wobble"
  | "draggedDots"
  | "drift"
  | "leftCornerLower"
  | "rightCornerLower"
  | "unevenHalves"
  | "unevenSpacing"
  | "gapsTooWide"
  | "gapsTooNarrow"
  | "tooFarLeft"
  | "tooFarRight"
  | "tooHigh"
  | "tooLow"
  | "leansLeft"
  | "leansRight"
  | "bowed"
  | "tooDeep"
  | "tooFlat"
  | "tooLarge"
  | "tooSmall"
  | "tooTall"
  | "tooShort"
  | "tooWide"
  | "tooNarrow"
  | "bendsTooLong"
  | "bendsTooShort"
  | "bendsTooWide"
  | "bendsTooFlat";

export interface FaultCandidate {
  fault: BrushFault;
  /** Roughly the RMS error that this fault accounts for, in nail units. */
  size: number;
}
