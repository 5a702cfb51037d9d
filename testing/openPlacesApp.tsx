import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {drivePlanAtom} from '@/atoms/drive';
import {wgs84} from '@/engine/geo/coordinate';
import {DEFAULT_SETTINGS} from '@/models/Settings';
import {navigationRef} from '@/navigation/navigationRef';
import {ServiceError} from '@/services/ServiceError';
import {createServices} from '@/services/createServices';
import {fixedRoadData} from '@/services/roadData/fixedRoadData';
import {memoryStorage} from '@/services/storage/memoryStorage';
import {STORED_FORMAT} from '@/services/storage/records';

import {App} from '../App';
import {testDevice} from './testDevice';

// These tests end where another screen begins.
jest.mock('@/screens/HudScreen', () => ({HudScreen: () => null}));
jest.mock('@/screens/RoutePreviewScreen', () => ({
  RoutePreviewScreen: () => null,
}));

export const CAR = {lat: 53.3, lon: -7.7};
export const HOME = {
  id: 'home',
  kind: 'home',
  label: '5 Mill Lane',
  address: 'Ballyglass',
  lat: 53.35,
  lon: -7.7,
};

function source() {
  const listeners = new Set();
  return {
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (...values) => [...listeners].forEach(tell => tell(...values)),
  };
}

/** Lets promises and timers run, in steps so that effects run between them. */
export async function pass(ms = 0) {
  for (let left = ms; left >= 0; left -= 100) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(left, 100)));
  }
}

/** The whole app on fake timers, with stand-ins for the device, the maps and the drive. */
export async function openPlacesApp({
  pro = false,
  at = CAR,
  stored = {},
  settings = {},
  language = 'en-IE',
  launch,
  given = {},
} = {}) {
  jest.useFakeTimers();
  const storage = memoryStorage();
  const records = {
    settings: {...DEFAULT_SETTINGS, safetyNotesSeen: true, ...settings},
    ...(pro && {entitlement: {pro, plan: 'lifetime', expiresAt: null}}),
    ...stored,
  };
  for (const [key, value] of Object.entries(records)) {
    storage.set(key, JSON.stringify({format: STORED_FORMAT, value}));
  }
  const fix = at && {...wgs84(at.lat, at.lon), at: Date.now(), accuracyM: 5};
  const access = at ? 'granted' : 'unasked';
  const [incoming, car, motion, speech, more] = Array.from({length: 5}, source);
  const services = createServices({
    storage,
    device: testDevice({languageTags: [language]}),
    location: {
      access: async () => access,
      current: async () => fix,
      watch(onFix, onAccess) {
        onAccess?.(access);
        if (fix) {
          onFix(fix);
        }
        return () => undefined;
      },
    },
    network: {isOnline: () => true, onChange: source().subscribe},
    incoming: {
      subscribe(listener) {
        if (launch) {
          listener(launch);
        }
        return incoming.subscribe(listener);
      },
    },
    car: {onConnect: car.subscribe},
    motion: {watch: motion.subscribe},
    speech: {
      access: async () => 'granted',
      listen: (_, {onText}) => speech.subscribe(onText),
    },
    voice: {say: jest.fn(async () => 'spoken'), stop: jest.fn()},
    placeSearch: {
      search: jest.fn(async () => []),
      prepare: jest.fn(),
      onMorePlaces: more.subscribe,
    },
    routing: {
      routes: jest.fn(() => Promise.reject(new ServiceError('offline'))),
    },
    roadData: {...fixedRoadData({}, 'none'), keepFresh: jest.fn()},
    drive: {start: jest.fn(plan => services.store.set(drivePlanAtom, plan))},
    ...given,
  });
  render(<App services={services} />);
  await pass(100);

  const sending =
    from =>
    async (...values) => {
      await act(async () => from.emit(...values));
      await pass();
    };
  return {
    services,
    route: () => navigationRef.getCurrentRoute(),
    plan: () => services.store.get(drivePlanAtom),
    receive: sending(incoming),
    connectCar: sending(car),
    accelerate: sending(motion),
    hear: sending(speech),
    morePlaces: sending(more),
    async tap(name) {
      fireEvent.press(screen.getAllByRole('button', {name}).at(-1));
      await pass(600);
    },
  };
}
