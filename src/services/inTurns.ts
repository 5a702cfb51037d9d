/** Runs device calls one after another. One that fails does not hold up the next. */
export function inTurns(): (step: () => unknown) => void {
  let last: Promise<unknown> = Promise.resolve();
  return step => {
    last = last.then(step).catch(() => undefined);
  };
}
