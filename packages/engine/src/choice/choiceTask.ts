import type { ChoiceTask } from "@halfmoon/content";

export function calculateChoiceScore(task: ChoiceTask, optionId: string): number {
  return optionId === task.correctId ? 100 : 0;
}

/** Returns a Fisher–Yates shuffle of `items`. `getRandom` returns values in [0, 1). */
export function shuffleItems<Item>(items: readonly Item[], getRandom: () => number): Item[] {
  const remainingItems = [...items];
  const shuffledItems: Item[] = [];
  while (remainingItems.length > 0) {
    const index = Math.floor(getRandom() * remainingItems.length);
    shuffledItems.push(...remainingItems.splice(index, 1));
  }
  return shuffledItems;
}
