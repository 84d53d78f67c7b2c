import { type Ticks, useTicks } from "./ticks";

export function useSelfCheckTicks(): Ticks<string> {
  return useTicks({
    queryKey: ["selfCheck"],
    read: (tables) => tables.selfCheckTicks.list(),
    write: (tables, itemIds, isTicked) => tables.selfCheckTicks.setTicked(itemIds, isTicked),
  });
}
