/** Wraps asynchronous `task(key)` so that concurrent calls with the same `key` share one promise. */
export function sharePendingCalls(task) {
  const pendingByKey = new Map();

  return function callTask(key) {
    if (!pendingByKey.has(key)) {
      pendingByKey.set(
        key,
        task(key).finally(() => pendingByKey.delete(key)),
      );
    }
    return pendingByKey.get(key);
  };
}
