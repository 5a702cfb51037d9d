import type {Job} from '@/engine/jobs/job';

const SLICE_MS = 20;

export class JobCancelled extends Error {}

const nextTurn = (): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, 0));

/** Runs a job in slices, so that fixes and touches are served in between. */
export async function runJob<Result>(
  job: Job<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  let sliceEnd = performance.now() + SLICE_MS;
  while (!signal?.aborted) {
    const step = job.next();
    if (step.done) {
      return step.value;
    }
    if (performance.now() >= sliceEnd) {
      await nextTurn();
      sliceEnd = performance.now() + SLICE_MS;
    }
  }
  throw new JobCancelled();
}
