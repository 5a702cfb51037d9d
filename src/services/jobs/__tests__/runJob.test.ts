import {JobCancelled, runJob} from '../runJob';

let now = 0;

beforeEach(() => {
  now += 1000;
  jest.spyOn(performance, 'now').mockImplementation(() => now);
});

afterEach(() => jest.restoreAllMocks());

function* work(steps) {
  for (let step = 0; step < steps; step++) {
    now += 5;
    yield;
  }
  return steps;
}

const timeOfNextTurn = () =>
  new Promise(resolve => setTimeout(() => resolve(now), 0));

test('a short job ends without waiting for a turn', async () => {
  expect(await Promise.race([timeOfNextTurn(), runJob(work(2))])).toBe(2);
});

test.each([
  [1, 100],
  [50, 2],
])(
  '%i jobs of %i steps hand the thread back within 20 ms',
  async (jobs, steps) => {
    const [start, turn] = [now, timeOfNextTurn()];
    for (let job = 0; job < jobs; job++) {
      await runJob(work(steps));
    }
    expect((await turn) - start).toBeLessThanOrEqual(20);
  },
);

test('a cancelled job takes no further step', async () => {
  const cancel = new AbortController();
  const running = runJob(work(100), cancel.signal);
  const cancelledAt = now;
  cancel.abort();
  await expect(running).rejects.toBeInstanceOf(JobCancelled);
  expect(now).toBe(cancelledAt);
});

test.each([
  [1, 200],
  [100, 2],
])(
  '%i jobs of %i steps keep the thread busy where timers wait for a frame',
  async (jobs, steps) => {
    const FRAME_MS = 1000 / 60;
    jest.spyOn(globalThis, 'setTimeout').mockImplementation(callback => {
      const frame = (Math.floor(now / FRAME_MS) + 1) * FRAME_MS;
      return setImmediate(() => {
        now = Math.max(now, frame);
        callback();
      });
    });
    const start = now;
    for (let job = 0; job < jobs; job++) {
      await runJob(work(steps));
    }
    expect(now - start).toBeLessThan(1020);
  },
);
