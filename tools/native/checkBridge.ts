import assert from 'node:assert/strict';
import {join} from 'node:path';

import {filesUnder, read} from './projects';

const MODULE = 'modules/windshield';
const SWIFT = `${MODULE}/ios/WindshieldModule.swift`;
const KOTLIN = `${MODULE}/android/src/main/java/app/windshieldhud/device/WindshieldModule.kt`;

const captures = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(([, name]) => name);

const distinct = (names: string[]): string[] => [...new Set(names)].sort();

const signature = (name: string, async: boolean, list: string): string =>
  `${async ? 'async ' : ''}${name}(${captures(list, /(\w+):/g)
    .filter(parameter => parameter !== 'promise')
    .join(', ')})`;

function declared(platform: string): {methods: string[]; events: string[]} {
  const source = read(`${MODULE}/index.ts`);
  const bodies = (kind: string): string =>
    captures(
      source,
      new RegExp(`interface (?:Shared|${platform})${kind} {(.*?)\n}`, 'gs'),
    ).join('\n');
  const methods = bodies('Methods').matchAll(
    /^ {2}(\w+)(?:<\w+>)?\(([^)]*)\): (Promise)?/gm,
  );
  return {
    methods: distinct(
      [...methods].map(([, name, list, async]) =>
        signature(name, !!async, list),
      ),
    ),
    events: distinct(captures(bodies('Events'), /^ {2}(\w+):/gm)),
  };
}

function checkSide(platform: string, file: string, parameters: string): void {
  const source = read(file);
  const {methods, events} = declared(platform);
  const defined = source.matchAll(
    new RegExp(
      String.raw`(Async)?Function(?:<.*>)?\("(\w+)"\) {${parameters}`,
      'g',
    ),
  );
  assert.match(source, /Name\("Windshield"\)/);
  assert.deepEqual(
    distinct(
      [...defined].map(([, async, name, list]) =>
        signature(name, !!async, list ?? ''),
      ),
    ),
    methods,
  );
  const [listed] = captures(source, /Events\((.*)\)/g);
  assert.deepEqual(distinct(captures(listed, /"(\w+)"/g)), events);
  assert.deepEqual(distinct(captures(source, /sendEvent\("(\w+)"/g)), events);
}

/** TypeScript, Swift and Kotlin agree on every method, its parameters, and every event. */
export function checkBridge(): void {
  checkSide('Ios', SWIFT, String.raw`\s*\(([^)]*)\)`);
  checkSide('Android', KOTLIN, '(?: (.*) ->)?');

  const fix = /onFix: {(.*?)}/s.exec(read(`${MODULE}/index.ts`))![1];
  assert.deepEqual(
    captures(read(`${MODULE}/ios/Locator.swift`), /"(\w+)": /g),
    captures(fix, /(\w+): number/g),
  );

  const answers = read('src/services/platformMaps/PlatformMaps.ts');
  for (const key of captures(read(`${MODULE}/ios/Maps.swift`), /"(\w+)": /g)) {
    assert.match(answers, new RegExp(`\\b${key}: `), `MapKit's ${key}`);
  }

  const kotlin = filesUnder(MODULE)
    .filter(file => file.endsWith('.kt'))
    .map(file => read(join(MODULE, file)))
    .join('');
  const manifest = read(`${MODULE}/android/src/main/AndroidManifest.xml`);
  for (const name of captures(manifest, /android:name="\.(\w+)"/g)) {
    assert.ok(kotlin.includes(`\nclass ${name} `), `There is no class ${name}`);
  }
  const [task] = captures(kotlin, /HEADLESS_TASK = "(\w+)"/g);
  assert.deepEqual(
    captures(read('src/services/setUpPhone.ts'), /HeadlessTask\(\s*'(\w+)'/g),
    [task],
  );
}
