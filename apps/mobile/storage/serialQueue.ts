export type SerialQueue = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each operation once all earlier ones have settled. */
export function createSerialQueue(): SerialQueue {
  let queueTail: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = queueTail.then(operation);
    queueTail = Promise.allSettled([result]);
    return result;
  };
}
