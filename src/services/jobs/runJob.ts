import type {Job} from '@/engine/jobs/job';

const SLICE_MS = 16;
/** After this long without a step, the thread has had its turn elsewhere. */
const IDLE_MS = 30;

export class JobCancelled extends Error {}

// One clock for all jobs, so that many short ones in a row hand the thread back too.
let sliceEnd = 0;
let lastStepAt = -Infinity;

/** Runs a job in slices, so that fixes and touches are served in between. */
export async function runJob<Result>(
  job: Job<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  if (performance.now() - lastStepAt > IDLE_MS) {
    lastStepAt = performance.now();
    sliceEnd = lastStepAt + SLICE_MS;
  }
  for (;;) {
    if (lastStepAt >= sliceEnd) {
      await new Promise(resolve => setTimeout(resolve, 0));
      sliceEnd = performance.now() + SLICE_MS;
    }
    if (signal?.aborted) {
      throw new JobCancelled();
    }
    const step = job.next();
    lastStepAt = performance.now();
    if (step.done) {
      return step.value;
    }
  }
}
