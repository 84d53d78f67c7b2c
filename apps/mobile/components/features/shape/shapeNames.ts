import type { NailShape } from "@halfmoon/content";

export const SHAPE_NAMES: Record<NailShape, string> = {
  almond: "Almond",
  oval: "Oval",
  square: "Square",
  softSquare: "Soft square",
  ballerina: "Ballerina",
};
