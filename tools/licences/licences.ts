import {readFileSync} from 'node:fs';
import path from 'node:path';

import {dependencies} from '../../package.json';

const MODULES = path.join(__dirname, '../../node_modules');

/** Their manifests name none; these are read from their licence files. */
const UNDECLARED: Record<string, string> = {
  '@mapbox/polyline': 'BSD-3-Clause',
  suncalc: 'BSD-2-Clause',
};

/** The licence that each of the app's libraries declares. */
export const declaredLicences = (): Record<string, string> =>
  Object.fromEntries(
    Object.keys(dependencies).map(name => {
      const manifest = readFileSync(
        path.join(MODULES, name, 'package.json'),
        'utf8',
      );
      return [
        name,
        (JSON.parse(manifest) as {license?: string}).license ??
          UNDECLARED[name],
      ];
    }),
  );
