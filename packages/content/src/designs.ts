import designMotifsData from "../data/designMotifs.json" with { type: "json" };
import threeDimensionalData from "../data/designs/3d.json" with { type: "json" };
import frenchData from "../data/designs/french.json" with { type: "json" };
import gradientData from "../data/designs/gradient.json" with { type: "json" };
import japaneseData from "../data/designs/japanese.json" with { type: "json" };
import koreanData from "../data/designs/korean.json" with { type: "json" };
import minimalData from "../data/designs/minimal.json" with { type: "json" };
import stampingData from "../data/designs/stamping.json" with { type: "json" };
import kitItemsData from "../data/kitItems.json" with { type: "json" };
import type { Design, KitItem } from "./schemas/design.ts";

export type { DesignLayer, NailPosition, Placement } from "./schemas/designLayer.ts";
export type { Design, KitItem };

/** Grouped by style, and from easy to hard within a style. */
export const designs = [
  ...gradientData,
  ...stampingData,
  ...minimalData,
  ...koreanData,
  ...japaneseData,
  ...frenchData,
  ...threeDimensionalData,
] as Design[];

export const kitItems = kitItemsData as KitItem[];

const designMotifs: Record<string, string> = designMotifsData;

export function findDesign(id: string): Design | undefined {
  return designs.find((design) => design.id === id);
}

export function getKitItem(id: string): KitItem {
  const kitItem = kitItems.find((item) => item.id === id);
  if (!kitItem) throw new Error(`Unknown kit item id "${id}".`);
  return kitItem;
}

/** Returns a path of radius 10 around the origin, in absolute M, L, Q, C and Z commands only. */
export function getMotifPath(name: string): string {
  const path = designMotifs[name];
  if (!path) throw new Error(`Unknown motif name "${name}".`);
  return path;
}
