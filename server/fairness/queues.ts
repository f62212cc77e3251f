type InQueue = <Result>(name: string, work: () => Promise<Result> | Result) => Promise<Result>;

/** Work in one queue runs one at a time, in order. Queues do not wait for each other. */
export function createQueues(): InQueue {
  const lastInQueue = new Map<string, Promise<void>>();
  return (name, work) => {
    const result = Promise.resolve(lastInQueue.get(name)).then(work);
    const leave = (): void => {
      if (lastInQueue.get(name) === ended) lastInQueue.delete(name);
    };
    const ended = result.then(leave, leave);
    lastInQueue.set(name, ended);
    return result;
  };
}
