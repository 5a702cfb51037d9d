/** How long routing, search or a short link may take before the driver is told. */
export const ANSWER_WITHIN_MS = 8000;

export type ServiceFailure =
  | 'offline'
  /** No answer in time. A download that the call began carries on. */
  | 'slow'
  /** The server is down or asks us to wait. */
  | 'busy'
  | 'refused'
  | 'noRoute'
  /** Beyond the stated limit of the service. */
  | 'tooFar';

export class ServiceError extends Error {
  constructor(readonly failure: ServiceFailure) {
    super(failure);
  }
}

export const failureOf = (error: unknown): ServiceFailure =>
  error instanceof ServiceError ? error.failure : 'refused';

/** Rejects with `slow` after the spec's 8 s, and leaves the work running. */
export function answerInTime<Result>(work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new ServiceError('slow')),
      ANSWER_WITHIN_MS,
    );
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
