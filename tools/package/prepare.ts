import {buildSync} from 'esbuild';
import {execSync} from 'node:child_process';
import {realpathSync} from 'node:fs';

// npm runs this when it packs the project or installs it from git, but also
// after every install in a checkout, where nothing needs building.
const {INIT_CWD = '.', npm_command: command = ''} = process.env;
const inCheckout = realpathSync(INIT_CWD).startsWith(realpathSync('.'));

if (!inCheckout || ['pack', 'publish'].includes(command)) {
  // Standard output is left to npm, which prints the package's name there.
  execSync('npm run -s build:web', {stdio: ['ignore', 2, 2]});
  buildSync({
    entryPoints: ['tools/hud/main.ts'],
    outfile: 'dist/hud/main.js',
    banner: {js: '#!/usr/bin/env node'},
    bundle: true,
    minify: true,
    platform: 'node',
    logLevel: 'error',
  });
}
