import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {PNG} from 'pngjs';

import {checkBridge} from './checkBridge';
import {checkAndroidKeys, checkIosKeys} from './checkKeys';
import {checkKotlin, checkSwift} from './checkSyntax';
import {
  PLATFORMS,
  filesUnder,
  generateProjects,
  inScratchFolder,
  run,
  trackedFiles,
} from './projects';

const CODEGEN =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';

const autolinking = (...args: string[]): string =>
  run('node_modules/.bin/expo-modules-autolinking', args);

function checkAutolinking(): void {
  autolinking('verify');
  for (const platform of ['apple', 'android']) {
    const linked = autolinking('resolve', '-p', platform, '--json');
    assert.match(linked, /WindshieldModule/, `Not linked for ${platform}`);
  }
}

const androidLibraries = (): string[] =>
  ['resolve', 'react-native-config'].flatMap(command =>
    [
      ...autolinking(command, '-p', 'android', '--json').matchAll(
        /"sourceDir":"([^"]+)"/g,
      ),
    ].map(([, folder]) => folder),
  );

function checkCodegen(): void {
  for (const platform of PLATFORMS) {
    inScratchFolder(folder => {
      run('node', [CODEGEN, '-p', '.', '-t', platform, '-o', folder]);
      assert.ok(filesUnder(folder).length > 0);
    });
  }
}

/** An image's pixels, because its compressed bytes differ between versions of Node. */
function contentOf(path: string): Buffer {
  const bytes = readFileSync(path);
  const isImage = bytes.toString('latin1', 1, 4) === 'PNG';
  return isImage ? PNG.sync.read(bytes).data : bytes;
}

function checkProjects(): void {
  const advice = 'Run `npm run native:generate`.';
  inScratchFolder(folder => {
    generateProjects(folder);
    run('git', ['init'], folder);
    const files = trackedFiles('ios', 'android');
    const generated = run(
      'git',
      ['ls-files', '--others', '--exclude-standard', ...PLATFORMS],
      folder,
    );
    assert.deepEqual(files, generated.trim().split('\n').sort(), advice);
    const stale = files.filter(
      file => !contentOf(file).equals(contentOf(join(folder, file))),
    );
    assert.ok(stale.length === 0, `${advice} Stale: ${stale.join(', ')}`);
  });
}

const CHECKS: Record<string, () => void> = {
  'TypeScript, Swift and Kotlin use the same names': checkBridge,
  'Swift parses': checkSwift,
  'Kotlin parses': checkKotlin,
  'The plists and strings hold their keys': checkIosKeys,
  'The manifest holds its keys and no other permission': () =>
    checkAndroidKeys(androidLibraries()),
  'Our module is linked': checkAutolinking,
  'Codegen accepts every library': checkCodegen,
  'The committed projects match their config': checkProjects,
};

for (const [title, check] of Object.entries(CHECKS)) {
  try {
    check();
    console.log(`ok    ${title}`);
  } catch (error) {
    console.error(`FAIL  ${title}\n${(error as Error).message}`);
    process.exitCode = 1;
  }
}
