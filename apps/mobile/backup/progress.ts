export interface ProgressOptions {
  /** Aborting it makes the operation reject at its next step. */
  signal: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Records `amount` of completed work, and yields to the UI when it is due. */
export type AdvanceProgress = (amount: number) => Promise<void>;

const YIELD_INTERVAL_MILLISECONDS = 50;

export function trackProgress(
  totalAmount: number,
  { signal, onProgress }: ProgressOptions,
): AdvanceProgress {
  let completedAmount = 0;
  let lastYieldTime = performance.now();
  onProgress(0);
  return async (amount) => {
    completedAmount += amount;
    if (performance.now() - lastYieldTime >= YIELD_INTERVAL_MILLISECONDS) {
      onProgress(completedAmount / totalAmount);
      await new Promise((resolve) => setTimeout(resolve));
      lastYieldTime = performance.now();
    }
    if (signal.aborted) throw new Error("The operation was aborted through its signal.");
  };
}
