import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

import {InputError} from './input';

const LOOPBACK = '127.0.0.1';
const WEB_BUILD = path.join(__dirname, '../../dist/web');

export async function demo(port: string): Promise<void> {
  if (!existsSync(WEB_BUILD)) {
    throw new InputError('the browser build is missing: run "npm run demo"');
  }
  if (!/^\d+$/.test(port) || Number(port) > 65_535) {
    throw new InputError(`--port takes a number up to 65535, not "${port}"`);
  }
  const server = createServer(sirv(WEB_BUILD, {single: true, dev: true}));
  await once(server.listen(Number(port), LOOPBACK), 'listening').catch(
    (error: Error) => {
      throw new InputError(`${error.message}; choose another with --port`);
    },
  );
  const address = `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`;
  console.log(`The app:        ${address}/\nThe demo drive: ${address}/demo`);
}
