type EnqueueTask = (task: () => Promise<void>) => Promise<void>;

/** Runs tasks one at a time, in call order. A rejected task does not stop later tasks. */
export function createSerialQueue(): EnqueueTask {
  let lastTask: Promise<void> = Promise.resolve();

  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
