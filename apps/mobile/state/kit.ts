import { type Ticks, useTicks } from "./ticks";

/** The ids of the kit items that the learner owns. */
export function useKit(): Ticks<string> {
  return useTicks({
    queryKey: ["kit"],
    read: (tables) => tables.ownedKit.list(),
    write: (tables, itemIds, isOwned) => tables.ownedKit.setTicked(itemIds, isOwned),
  });
}
