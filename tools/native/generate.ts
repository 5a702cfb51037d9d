import {cpSync, rmSync} from 'node:fs';
import {join} from 'node:path';

import {PLATFORMS, generateProjects, inScratchFolder} from './projects';

inScratchFolder(folder => {
  generateProjects(folder);
  for (const platform of PLATFORMS) {
    rmSync(platform, {recursive: true, force: true});
    cpSync(join(folder, platform), platform, {recursive: true});
  }
});
