import {writeFileSync} from 'node:fs';
import path from 'node:path';

import {declaredLicences} from './licences';

writeFileSync(
  path.join(__dirname, '../../src/assets/licences.json'),
  `${JSON.stringify(declaredLicences(), null, 2)}\n`,
);
