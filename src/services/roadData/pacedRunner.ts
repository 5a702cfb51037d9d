import type {Job} from '@/engine/jobs/job';
import {runJob} from '@/services/jobs/runJob';

const SLICE_MS = 20;

export type RunJob = <Result>(job: Job<Result>) => Promise<Result>;

/** Like `runJob`, but many short jobs in a row also hand the thread back. */
export function pacedRunner(signal?: AbortSignal): RunJob {
  let sliceEnd = performance.now() + SLICE_MS;
  return async job => {
    if (performance.now() >= sliceEnd) {
      await new Promise(resolve => setTimeout(resolve, 0));
      sliceEnd = performance.now() + SLICE_MS;
    }
    return runJob(job, signal);
  };
}
