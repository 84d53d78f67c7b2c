import type { DesignLayer, KitItem } from "@halfmoon/content";

export interface LayerProps<Type extends DesignLayer["type"] = DesignLayer["type"]> {
  layer: Extract<DesignLayer, { type: Type }>;
  item: KitItem;
  nailLength: number;
  /** Differs between the nails of a hand, so that their glitter does too. */
  seed: number;
}
