import {execFileSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, relative, resolve} from 'node:path';

export const PLATFORMS = ['ios', 'android'];
export const IOS_APP = 'ios/WindshieldHUD';

const TEMPLATE = resolve('node_modules/expo/template.tgz');
const INPUTS = [
  'app.json',
  'package.json',
  'plugins',
  'modules',
  'src/assets',
  'src/i18n/locales',
];
const XCODE_ID = /\b[0-9A-F]{24}\b/g;

export const read = (path: string): string => readFileSync(path, 'utf8');

/** Runs a program, and fails with everything it printed. */
export function run(program: string, args: string[], cwd = '.'): string {
  try {
    return execFileSync(program, args, {
      cwd,
      encoding: 'utf8',
      stdio: 'pipe',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_IMAGE_UTILS_NO_SHARP: '1',
      },
    });
  } catch (error) {
    const {message, stdout} = error as Error & {stdout?: string};
    throw new Error(`${message}\n${stdout ?? ''}`);
  }
}

export const filesUnder = (folder: string): string[] =>
  readdirSync(folder, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(entry => relative(folder, join(entry.parentPath, entry.name)))
    .sort();

/** The files that a commit made now would hold. */
export const trackedFiles = (...patterns: string[]): string[] =>
  run('git', ['ls-files', '-co', '--exclude-standard', ...patterns])
    .trim()
    .split('\n')
    .sort();

export function inScratchFolder<Result>(
  work: (folder: string) => Result,
): Result {
  const folder = mkdtempSync(join(tmpdir(), 'windshield-'));
  try {
    return work(folder);
  } finally {
    rmSync(folder, {recursive: true});
  }
}

/** Plugins give what they add a random id. Numbering those makes the project repeatable. */
function settleXcodeIds(file: string): void {
  const template = run('tar', [
    '-xzOf',
    TEMPLATE,
    'package/ios/HelloWorld.xcodeproj/project.pbxproj',
  ]);
  const ids = new Map(template.match(XCODE_ID)!.map(id => [id, id]));
  const settled = read(file).replace(XCODE_ID, id => {
    const next = createHash('sha1').update(String(ids.size)).digest('hex');
    if (!ids.has(id)) {
      ids.set(id, next.slice(0, 24).toUpperCase());
    }
    return ids.get(id)!;
  });
  writeFileSync(file, settled);
}

/** Writes `ios` and `android` into an empty folder, since prebuild also edits package.json. */
export function generateProjects(folder: string): void {
  for (const input of INPUTS) {
    cpSync(input, join(folder, input), {recursive: true});
  }
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
  run(
    'node_modules/.bin/expo',
    ['prebuild', '--no-install', '--template', TEMPLATE],
    folder,
  );
  settleXcodeIds(join(folder, `${IOS_APP}.xcodeproj/project.pbxproj`));
}
