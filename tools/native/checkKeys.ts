import plist from '@expo/plist';
import {DOMParser} from '@xmldom/xmldom';
import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {join} from 'node:path';

import {parseLink} from '@/deeplink/parseLink';
import {LOCALES} from '@/models/Language';

import {IOS_APP, read} from './projects';

const PURPOSES = [
  'NSBluetoothAlwaysUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

const readPlist = (path: string): Record<string, unknown> =>
  plist.parse(read(path));

function checkShortcuts(links: string[]): void {
  assert.deepEqual(links.map(parseLink), [
    {kind: 'hud'},
    {kind: 'anchor', anchor: 'home'},
    {kind: 'anchor', anchor: 'work'},
  ]);
}

export function checkIosKeys(): void {
  const info = readPlist(`${IOS_APP}/Info.plist`);
  assert.deepEqual(
    Object.keys(info)
      .filter(key => key.endsWith('UsageDescription'))
      .sort(),
    PURPOSES,
  );
  assert.deepEqual(info.UIBackgroundModes, [
    'location',
    'audio',
    'bluetooth-central',
  ]);
  assert.ok(info.UIApplicationSceneManifest);
  assert.match(JSON.stringify(info.CFBundleURLTypes), /"windshieldhud"/);
  assert.match(String(info.UISupportedInterfaceOrientations), /LandscapeRight/);
  checkShortcuts(
    (info.UIApplicationShortcutItems as Record<string, string>[]).map(
      item => item.UIApplicationShortcutItemType,
    ),
  );
  assert.ok(
    readPlist('modules/ios-targets/ShareExtension-Info.plist').NSExtension,
  );

  const privacy = readPlist(`${IOS_APP}/PrivacyInfo.xcprivacy`);
  assert.equal(privacy.NSPrivacyTracking, false);
  assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);

  const intents = read('modules/ios-targets/DriveIntents.swift');
  checkShortcuts(intents.match(/windshieldhud:[^"]+/g)!);
  const spoken = [
    ...intents.matchAll(/(?:Resource = |phrases: \[|shortTitle: )("[^"]+")/g),
  ].map(([, text]) =>
    text.replace('\\(.applicationName)', '${applicationName}'),
  );
  for (const locale of LOCALES) {
    const strings = ['InfoPlist', 'Localizable', 'AppShortcuts']
      .map(name =>
        read(`${IOS_APP}/Supporting/${locale}.lproj/${name}.strings`),
      )
      .join('');
    for (const key of [...PURPOSES.map(name => `"${name}"`), ...spoken]) {
      assert.ok(strings.includes(`${key} = `), `${locale} lacks ${key}`);
    }
  }
}

function elements(path: string, tag: string): Record<string, string>[] {
  const xml = new DOMParser().parseFromString(read(path), 'text/xml');
  return [...xml.getElementsByTagName(tag)].map(({attributes}) =>
    Object.fromEntries(
      [...attributes].map(({name, value}) => [name.split(':').pop(), value]),
    ),
  );
}

/** `libraries` are the Android folders of everything that is linked. */
export function checkAndroidKeys(libraries: string[]): void {
  const manifest = 'android/app/src/main/AndroidManifest.xml';
  const [application] = elements(manifest, 'application');
  assert.equal(application.allowBackup, 'false');
  assert.equal(application.dataExtractionRules, '@xml/no_backup');
  assert.equal(elements(manifest, 'activity')[0].launchMode, 'singleTask');
  const schemes = elements(manifest, 'data').map(({scheme}) => scheme);
  assert.ok(schemes.includes('windshieldhud') && schemes.includes('geo'));
  checkShortcuts(
    elements('android/app/src/main/res/xml/shortcuts.xml', 'intent').map(
      ({data}) => data,
    ),
  );

  const ours = elements(manifest, 'uses-permission');
  const {permissions} = JSON.parse(read('app.json')).expo.android;
  assert.deepEqual(
    ours.filter(({node}) => node !== 'remove').map(({name}) => name),
    permissions.map((name: string) => `android.permission.${name}`),
  );
  const manifests = libraries
    .map(folder => join(folder, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
  for (const file of manifests) {
    for (const {name} of elements(file, 'uses-permission')) {
      assert.ok(
        ours.some(permission => permission.name === name),
        `${file} adds ${name}: list it or block it in app.json`,
      );
    }
  }
}
