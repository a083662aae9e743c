/** Runs `operation` after all earlier ones have settled, and returns its result. */
export type SerialQueue = <TResult>(operation: () => Promise<TResult>) => Promise<TResult>;

export function createSerialQueue(): SerialQueue {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  };
}
