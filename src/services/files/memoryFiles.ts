import type {Files} from './Files';
import {flatFiles} from './flatFiles';

/** Give a second instance the same `disk` to restart the app. */
export const memoryFiles = (disk = new Map<string, Uint8Array>()): Files =>
  flatFiles(
    {
      get: async path => disk.get(path),
      set: async (path, bytes) => disk.set(path, bytes),
      delete: async paths => paths.forEach(path => disk.delete(path)),
      paths: async () => [...disk.keys()],
    },
    async () => null,
  );
