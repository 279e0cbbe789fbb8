/** Runs the task after all that were handed over before it. A task that waited for a later one would wait for ever. */
export type TaskLine = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function oneAtATime(): TaskLine {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = Promise.allSettled([result]);
    return result;
  };
}
