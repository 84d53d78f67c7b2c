import type { Design } from "@halfmoon/content";
import { sortByKeys } from "../sortByKeys.ts";

export interface KitMatch {
  canDoNow: Design[];
  missingOne: { design: Design; missingItemId: string }[];
}

export interface ItemSuggestion {
  itemId: string;
  unlockedCount: number;
}

export function listMissingItemIds(design: Design, ownedIds: readonly string[]): string[] {
  return design.materialIds.filter((itemId) => !ownedIds.includes(itemId));
}

export function matchDesignsToKit(
  designs: readonly Design[],
  ownedIds: readonly string[],
): KitMatch {
  const match: KitMatch = { canDoNow: [], missingOne: [] };
  for (const design of designs) {
    const [missingItemId, ...otherMissingIds] = listMissingItemIds(design, ownedIds);
    if (missingItemId === undefined) match.canDoNow.push(design);
    else if (otherMissingIds.length === 0) match.missingOne.push({ design, missingItemId });
  }
  return match;
}

/** Returns the one item that completes the most designs. The earlier design breaks a tie. */
export function suggestNextItem({ missingOne }: KitMatch): ItemSuggestion | undefined {
  const suggestions = missingOne.map(({ missingItemId: itemId }) => ({
    itemId,
    unlockedCount: missingOne.filter(({ missingItemId }) => missingItemId === itemId).length,
  }));
  return sortByKeys(suggestions, ({ unlockedCount }) => [-unlockedCount])[0];
}

/** Returns the design with the fewest missing items, and the easiest of those. */
export function findClosestDesign(
  designs: readonly Design[],
  ownedIds: readonly string[],
): Design | undefined {
  return sortByKeys(designs, (design) => [
    listMissingItemIds(design, ownedIds).length,
    design.difficulty,
  ])[0];
}
