import {expect} from '@playwright/test';

import type {Phone} from './Phone';

/** Chooses a file on the Road data screen. */
export async function chooseMapFile(
  phone: Phone,
  bytes: Uint8Array,
  name: string,
  button = 'Import an area',
) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(button);
  await (
    await chooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}

/** Imports a built map as a driver does, in English. Call it after `phone.open`; it ends on the Road data screen. */
export async function importMap(
  phone: Phone,
  map: {pbf(): Uint8Array},
  name = 'town',
) {
  if (!phone.page.url().endsWith('/road-data')) {
    await phone.page.goto('/road-data');
  }
  await chooseMapFile(phone, map.pbf(), `${name}.osm.pbf`);
  await expect(
    phone.page.getByRole('button', {name: `${name}, `}),
  ).toBeVisible();
}
