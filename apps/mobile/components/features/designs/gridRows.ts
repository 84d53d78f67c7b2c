import { type Design, getKitItem } from "@halfmoon/content";
import type { KitMatch } from "@halfmoon/engine";

export const COLUMN_COUNT = 2;

export interface GridCard {
  design: Design;
  missingItemName?: string;
}

export type GridRow =
  | { type: "cards"; key: string; cards: GridCard[] }
  | { type: "heading"; key: string; title: string; designCount: number; emptyMessage: string };

/** Keys rows by position, so that a card which stays in its row stays mounted. */
export function buildCardRows(cards: readonly GridCard[], keyPrefix = "all"): GridRow[] {
  return Array.from({ length: Math.ceil(cards.length / COLUMN_COUNT) }, (_, rowIndex) => ({
    type: "cards",
    key: `${keyPrefix}-${rowIndex}`,
    cards: cards.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
  }));
}

function buildSectionRows(title: string, emptyMessage: string, cards: GridCard[]): GridRow[] {
  return [
    { type: "heading", key: title, title, designCount: cards.length, emptyMessage },
    ...buildCardRows(cards, title),
  ];
}

export function buildKitRows({ canDoNow, missingOne }: KitMatch): GridRow[] {
  if (canDoNow.length + missingOne.length === 0) return [];
  return [
    ...buildSectionRows(
      "Can do now",
      "Nothing yet, but the designs below need only one more item.",
      canDoNow.map((design) => ({ design })),
    ),
    ...buildSectionRows(
      "Missing one",
      "No design is exactly one item away.",
      missingOne.map(({ design, missingItemId }) => ({
        design,
        missingItemName: getKitItem(missingItemId).name,
      })),
    ),
  ];
}
