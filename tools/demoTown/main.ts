import {writeFileSync} from 'node:fs';
import path from 'node:path';

import {bundleTown} from './bundle';

writeFileSync(
  path.join(__dirname, '../../src/assets/demoTown.json'),
  `${JSON.stringify({kmh: bundleTown('kmh'), mph: bundleTown('mph')})}\n`,
);
