import {CellMemory, IDLE_MS} from '../CellMemory';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

async function leftBehind() {
  const memory = new CellMemory();
  const read = jest.fn(async () => ({cell: {}, size: 10}));
  const cell = await memory.get('behind', read);
  jest.advanceTimersByTime(IDLE_MS + 1);
  await memory.get('ahead', read);
  read.mockClear();
  return {cell, read, again: () => memory.get('behind', read)};
}

test('a cell long unused is left to the collector, and read again when wanted', async () => {
  const {read, again} = await leftBehind();
  jest.spyOn(WeakRef.prototype, 'deref').mockReturnValue(undefined);
  await again();
  expect(read).toHaveBeenCalledTimes(1);
});

test('a cell that something else still holds stays the same cell', async () => {
  const {cell, read, again} = await leftBehind();
  expect(await again()).toBe(cell);
  expect(read).not.toHaveBeenCalled();
});
