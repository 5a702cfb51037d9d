import {strFromU8, strToU8} from 'fflate';
import {z} from 'zod';

import type {RunJob} from '@/engine/jobs/job';
import {Coverage} from '@/engine/roads/Coverage';
import {LAYERS} from '@/engine/roads/cell';
import {cellName, keysNamed} from '@/engine/roads/encode/encodeAll';
import type {Extract} from '@/engine/roads/extract/readExtract';
import type {Files} from '@/services/files/Files';
import {STORED_FORMAT} from '@/services/storage/records';

export const AREAS_FOLDER = 'areas';
const INDEX = 'index';

const side = z.number();
const indexSchema = z.object({
  format: z.literal(STORED_FORMAT),
  box: z.object({south: side, west: side, north: side, east: side}).nullable(),
  /** `cellName`s, with a space between. */
  cells: z.string(),
});

export interface AreaIndex {
  cells: Set<string>;
  coverage: Coverage;
}

export class DiskFull extends Error {}

export const areaFolder = (id: string): string => `${AREAS_FOLDER}/${id}`;

/** Returns the bytes written. */
export async function writeArea(
  files: Files,
  id: string,
  {encoder, box}: Extract,
  run: RunJob,
  onProgress: (share: number) => void,
): Promise<number> {
  let written = 0;
  const write = async (name: string, bytes: Uint8Array): Promise<void> => {
    await files.write(`${areaFolder(id)}/${name}`, bytes).catch(() => {
      throw new DiskFull();
    });
    written += bytes.length;
  };
  const cells = LAYERS.flatMap(layer =>
    encoder.keys(layer).map(key => ({layer, key, name: cellName(layer, key)})),
  );
  for (const [i, {layer, key, name}] of cells.entries()) {
    await write(name, await run(encoder.encode(layer, key)));
    onProgress(i / cells.length);
  }
  const index: z.infer<typeof indexSchema> = {
    format: STORED_FORMAT,
    box,
    cells: cells.map(({name}) => name).join(' '),
  };
  await write(INDEX, strToU8(JSON.stringify(index)));
  return written;
}

/** Rejects if the index is lost or damaged. */
export async function readAreaIndex(
  files: Files,
  id: string,
): Promise<AreaIndex> {
  const bytes = await files.read(`${areaFolder(id)}/${INDEX}`);
  const {box, cells} = indexSchema.parse(bytes && JSON.parse(strFromU8(bytes)));
  const names = cells.split(' ');
  return {
    cells: new Set(names),
    coverage: new Coverage(keysNamed('roads', names), box),
  };
}
