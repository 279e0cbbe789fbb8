/** Runs the task after all that were handed over before it. A task must not wait for another turn. */
export type InTurn = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function takingTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = Promise.allSettled([result]);
    return result;
  };
}
