import type {Page} from '@playwright/test';
import {buildSync} from 'esbuild';
import path from 'node:path';

/** Plugs a simulated ELM327 with the id `elm` into the car. Returns a function that changes its fields. */
export async function installAdapter(page: Page) {
  const {outputFiles} = buildSync({
    entryPoints: [path.join(__dirname, '../../testing/webBluetooth.ts')],
    bundle: true,
    write: false,
  });
  await page.addInitScript(outputFiles[0].text);
  return (fields: object) =>
    page.evaluate(change => {
      Object.assign(window.adapter, change);
    }, fields);
}
