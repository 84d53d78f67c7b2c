import designsData from "../data/designs.json" with { type: "json" };
import kitItemsData from "../data/kitItems.json" with { type: "json" };
import type { Design, KitItem } from "./schemas/design.ts";

export type { Design, KitItem };

export const designs = designsData as Design[];
export const kitItems = kitItemsData as KitItem[];
