import {phone} from '@testing/phone/phoneServices';
import {getDocumentAsync} from 'expo-document-picker';
import {File, Paths} from 'expo-file-system';

import {createFiles} from '../createFiles';

jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));

const bytes = (...values) => new Uint8Array(values);

test('files are written, listed, replaced and removed, outside backups', async () => {
  const files = createFiles();
  expect([
    await files.list('areas'),
    await files.read('areas/a/index'),
  ]).toEqual([[], null]);
  await files.write('areas/a/index', bytes(1));
  await files.write('areas/a/index', bytes(2, 3));
  await files.write('areas/b/roads_-1_2', bytes(4));
  expect(phone.outsideBackups).toContain('/documents/files');
  expect(await files.read('areas/a/index')).toEqual(bytes(2, 3));
  expect(await files.list('areas')).toEqual(['a', 'b']);
  expect(await files.list('areas/b')).toEqual(['roads_-1_2']);
  await files.remove('areas/a');
  await files.remove('areas/b/roads_-1_2');
  await files.remove('areas/c');
  expect([await files.list('areas'), await files.list('areas/b')]).toEqual([
    ['b'],
    [],
  ]);
});

test('a write that falls short leaves the old file', async () => {
  const files = createFiles();
  await files.write('cache/cell', bytes(1));
  const {write} = File.prototype;
  jest
    .spyOn(File.prototype, 'write')
    .mockImplementationOnce(function (content) {
      write.call(this, content.subarray(1));
    });
  await expect(files.write('cache/cell', bytes(2, 3))).rejects.toThrow('full');
  expect(await files.read('cache/cell')).toEqual(bytes(1));
});

test('a picked file is read in ranges, and its copy is removed afterwards', async () => {
  const copy = new File(Paths.cache, 'copy');
  copy.write(bytes(1, 2, 3, 4));
  getDocumentAsync
    .mockResolvedValueOnce({assets: null})
    .mockResolvedValueOnce({assets: [{uri: copy.uri, name: 'town.osm.pbf'}]});
  expect(await createFiles().pick()).toBeNull();
  const picked = await createFiles().pick();
  expect(picked).toMatchObject({name: 'town.osm.pbf', size: 4});
  expect([await picked.read(2, 2), await picked.read(0, 1)]).toEqual([
    bytes(3, 4),
    bytes(1),
  ]);
  picked.close();
  expect(copy.exists).toBe(false);
});
