import type { SkinTone } from "@halfmoon/content";

export interface SkinPalette {
  name: string;
  center: string;
  side: string;
  edge: string;
  /** The soft tint around the nail. On deep skin it is warm brown, since red reads as irritation. */
  fingertip: string;
  nailBed: string;
  halfMoon: string;
  freeEdge: string;
}

export const SKIN_PALETTES: Record<SkinTone, SkinPalette> = {
  fair: {
    name: "Fair",
    center: "#f8dfd0",
    side: "#edc3ad",
    edge: "#d9a088",
    fingertip: "#e5837a",
    nailBed: "#f1c0bb",
    halfMoon: "#fdeeea",
    freeEdge: "#fdf6ee",
  },
  light: {
    name: "Light",
    center: "#f2cdb1",
    side: "#e2ae8d",
    edge: "#c88d6c",
    fingertip: "#d9796a",
    nailBed: "#edb6ac",
    halfMoon: "#fbe8e1",
    freeEdge: "#fcf4ea",
  },
  tan: {
    name: "Tan",
    center: "#dba87e",
    side: "#c48a5e",
    edge: "#a56b44",
    fingertip: "#bd7052",
    nailBed: "#e2a899",
    halfMoon: "#f6ddd0",
    freeEdge: "#faf0e2",
  },
  brown: {
    name: "Brown",
    center: "#b07a52",
    side: "#955f3b",
    edge: "#744526",
    fingertip: "#834b30",
    nailBed: "#d19a88",
    halfMoon: "#edd0bf",
    freeEdge: "#f6ead9",
  },
  deep: {
    name: "Deep",
    center: "#7d5137",
    side: "#633c27",
    edge: "#472817",
    fingertip: "#4f2d1c",
    nailBed: "#bd8775",
    halfMoon: "#e0bfab",
    freeEdge: "#f1e2cf",
  },
};
