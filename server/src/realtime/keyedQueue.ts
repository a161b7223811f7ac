type RunInOrder = <Result>(key: string, runTask: () => Promise<Result>) => Promise<Result>;

/** Starts each task once the previous task with the same key has succeeded or failed. */
export function createKeyedQueue(): RunInOrder {
  const lastTasks = new Map<string, Promise<unknown>>();

  return (key, runTask) => {
    const task = Promise.resolve(lastTasks.get(key)).then(runTask, runTask);
    lastTasks.set(key, task);
    return task.finally(() => {
      if (lastTasks.get(key) === task) {
        lastTasks.delete(key);
      }
    });
  };
}
