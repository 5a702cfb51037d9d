import {OverpassStandIn} from '@testing/overpassStandIn';
import {gridMap, keyOf} from '@testing/roadMaps';
import {testRoadStore} from '@testing/testRoadStore';

import {cacheBytesAtom} from '@/atoms/roadData';
import {settingsAtom} from '@/atoms/settings';

import {CACHE_VALID_MS, DAY_MS} from '../CellCache';
import {REFRESH_AFTER_MS} from '../PhoneRoadStore';
import {readServerAddress} from '../serverAddress';

const map = gridMap();
const here = [keyOf(map, [0, 0])];
const commute = [
  [0, 0],
  [100, 0],
].map(spot => [map.at(spot).lat, map.at(spot).lon]);
const settle = () => jest.advanceTimersByTimeAsync(1000);
const moveClock = ms => jest.setSystemTime(Date.now() + ms);

async function cached(options = {}) {
  const server = new OverpassStandIn(map);
  const app = testRoadStore({transport: server.transport, ...options});
  await app.roadData.load('roads', here, 'car');
  const holds = async (roadData = app.roadData) =>
    (await roadData.stored('roads', here)).missing.length === 0;
  return {...app, server, holds};
}

beforeEach(() => jest.useFakeTimers({advanceTimers: true}));
afterEach(() => jest.useRealTimers());

test('a cell serves offline for seven days, across restarts, and then not at all', async () => {
  const {disk, storage, holds} = await cached();
  moveClock(CACHE_VALID_MS - 60_000);
  expect(await holds(testRoadStore({disk, storage}).roadData)).toBe(true);
  moveClock(120_000);
  expect([
    await holds(),
    await holds(testRoadStore({disk, storage}).roadData),
  ]).toEqual([false, false]);
});

test('a clock turned far back makes no cell last longer, and loses none', async () => {
  const {holds} = await cached();
  moveClock(-3_600_000);
  expect(await holds()).toBe(true);
  moveClock(-365 * DAY_MS);
  expect(await holds()).toBe(false);
  moveClock(365 * DAY_MS);
  expect(await holds()).toBe(true);
});

test.each([false, true])(
  'the cache stays under its cap; a usual trip is kept: %s',
  async usual => {
    const maxCacheBytes = 100_000;
    const {roadData, store, disk, holds} = await cached({maxCacheBytes});
    roadData.keepFresh(usual ? [commute] : []);
    await settle();
    for (let east = 10_000; east < 70_000; east += 1000) {
      await roadData.load('roads', [keyOf(map, [east, 0])], 'car');
      expect(store.get(cacheBytesAtom)).toBeLessThanOrEqual(maxCacheBytes);
    }
    expect(disk.size).toBe(Math.floor(maxCacheBytes / 4096));
    expect(await holds()).toBe(usual);
  },
);

test('a usual trip is downloaded again before it expires, and no sooner than needed', async () => {
  const {roadData, server, setOnline, holds} = await cached();
  roadData.keepFresh([commute]);
  await settle();
  const asked = server.requests.length;
  roadData.keepFresh([commute]);
  await settle();
  expect(server.requests).toHaveLength(asked);
  moveClock(REFRESH_AFTER_MS);
  setOnline(true);
  await settle();
  moveClock(CACHE_VALID_MS - DAY_MS);
  expect(await holds()).toBe(true);
});

test('with the disk full the drive still gets its roads, once', async () => {
  const server = new OverpassStandIn(map);
  const {roadData, files} = testRoadStore({transport: server.transport});
  files.write = () => Promise.reject(new Error('ENOSPC'));
  await roadData.load('roads', here, 'car');
  expect((await roadData.load('roads', here, 'car')).cells).toHaveLength(1);
  expect(server.requests).toHaveLength(1);
});

test('a damaged cell is downloaded again', async () => {
  const {disk, storage, server} = await cached();
  disk.forEach(bytes => (bytes[100] ^= 1));
  const {roadData} = testRoadStore({
    disk,
    storage,
    transport: server.transport,
  });
  expect((await roadData.load('roads', here, 'car')).cells).toHaveLength(1);
  expect([server.requests.length, disk.size]).toEqual([2, 1]);
});

test('another server starts with an empty cache', async () => {
  const {store, disk, holds} = await cached();
  store.set(settingsAtom, {roadServerUrl: 'http://127.0.0.1:9/other'});
  expect([await holds(), disk.size]).toEqual([false, 0]);
});

test('a reply that arrives after everything was erased is not stored', async () => {
  const {roadData, server, disk, store} = await cached();
  server.intercept = () => roadData.eraseAll();
  await roadData.load('places', here, 'asked');
  await settle();
  expect([disk.size, store.get(cacheBytesAtom)]).toEqual([0, 0]);
});

test.each([
  ['example.org', {url: 'https://example.org/api/interpreter'}],
  [
    ' HTTPS://Example.org/osm/api/\n',
    {url: 'https://example.org/osm/api/interpreter'},
  ],
  ['https：//example。org/q?key=A1', {url: 'https://example.org/q?key=A1'}],
  [
    'http://127.0.0.1:8080/api/interpreter',
    {url: 'http://127.0.0.1:8080/api/interpreter'},
  ],
  ['http://example.org', {problem: 'insecure'}],
  ['ftp://example.org', {problem: 'invalid'}],
  ['my server', {problem: 'invalid'}],
  ['overpass', {problem: 'invalid'}],
  ['', {problem: 'invalid'}],
])('the server address %j reads as %j', (typed, result) => {
  expect(readServerAddress(typed)).toEqual(result);
});
