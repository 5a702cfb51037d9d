/** Resolves to null once the time is up, and leaves the work running. */
export function unlessLate<Result>(
  work: Promise<Result>,
  ms: number,
): Promise<Result | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
