/** Returns a function that runs its tasks one at a time, in order, also after one has failed. */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
