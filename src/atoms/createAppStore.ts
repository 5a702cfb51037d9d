import {createStore} from 'jotai';

import type {Store} from '@/services/Services';
import type {Device} from '@/services/device/Device';
import type {KeyValueStore} from '@/services/storage/KeyValueStore';
import {Records} from '@/services/storage/records';

import {installedHostAtom, storageProblemAtom} from './host';

export function createAppStore(storage: KeyValueStore, device: Device): Store {
  const store = createStore();
  // Damage is found while an atom is being read, when no atom may be written.
  const records = new Records(storage, problem =>
    queueMicrotask(() => store.set(storageProblemAtom, problem)),
  );
  store.set(installedHostAtom, {records, device});
  return store;
}
