/** Returns `enqueueTask(task)`, which runs asynchronous tasks one at a time, in call order. */
export function createTaskQueue() {
  let previousTask = Promise.resolve();

  return function enqueueTask(task) {
    const result = previousTask.then(task);
    previousTask = Promise.allSettled([result]);
    return result;
  };
}
