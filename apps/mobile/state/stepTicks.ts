import { type Ticks, useTicks } from "./ticks";

/** The indexes of the ticked steps of one design. */
export function useStepTicks(designId: string): Ticks<number> {
  return useTicks({
    queryKey: ["stepTicks", designId],
    read: (tables) => tables.stepTicks.list(designId),
    write: (tables, stepIndexes, isDone) =>
      tables.stepTicks.setTicked(designId, stepIndexes, isDone),
  });
}
