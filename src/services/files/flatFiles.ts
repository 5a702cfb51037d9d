import type {Files} from './Files';

interface BytesByPath {
  get(path: string): Promise<Uint8Array | undefined>;
  set(path: string, bytes: Uint8Array): Promise<unknown>;
  delete(paths: string[]): Promise<void>;
  paths(): Promise<string[]>;
}

/** Folders over a store that has only keys. */
export function flatFiles(store: BytesByPath, pick: Files['pick']): Files {
  const within = async (folder: string): Promise<string[]> =>
    (await store.paths()).filter(path => path.startsWith(`${folder}/`));
  return {
    read: async path => (await store.get(path)) ?? null,
    async write(path, bytes) {
      await store.set(path, bytes);
    },
    remove: async path =>
      store.delete((await store.get(path)) ? [path] : await within(path)),
    list: async folder => [
      ...new Set(
        (await within(folder)).map(
          path => path.slice(folder.length + 1).split('/')[0],
        ),
      ),
    ],
    pick,
  };
}
