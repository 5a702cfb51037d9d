import {
  AndroidConfig,
  type ConfigPlugin,
  IOSConfig,
  XML,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withXcodeProject,
} from 'expo/config-plugins';
import {mkdirSync, readFileSync, readdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

// What the system shows for the app, taken from the app's own strings.

const LOCALES = 'src/i18n/locales';

const SHORTCUTS = [
  {id: 'hud', link: 'windshieldhud://hud', symbol: 'speedometer'},
  {id: 'home', link: 'windshieldhud://drive?to=home', symbol: 'house'},
  {id: 'work', link: 'windshieldhud://drive?to=work', symbol: 'briefcase'},
];

const PURPOSES = {
  NSLocationWhenInUseUsageDescription: 'common.permission.location.reason',
  NSMicrophoneUsageDescription: 'common.permission.microphone.reason',
  NSSpeechRecognitionUsageDescription: 'common.permission.microphone.reason',
  NSBluetoothAlwaysUsageDescription: 'common.permission.bluetooth.reason',
  NSLocalNetworkUsageDescription: 'native.localNetwork',
};

const ANDROID_FOLDERS: Record<string, string> = {
  en: 'values',
  'zh-Hans': 'values-b+zh+Hans',
  'zh-Hant': 'values-b+zh+Hant',
  'zh-HK': 'values-b+zh+Hant+HK',
};

type Table = Record<string, string>;
type Translate = (key: string) => string;

function translator(root: string, locale: string): Translate {
  return key => {
    const [namespace, ...path] = key.split('.');
    const file = join(root, LOCALES, locale, `${namespace}.json`);
    const text = path.reduce(
      (node, name) => node?.[name],
      JSON.parse(readFileSync(file, 'utf8')),
    );
    if (typeof text === 'string') {
      return text;
    }
    if (locale !== 'zh-HK') {
      throw new Error(`${key} is missing in ${locale}.`);
    }
    return translator(root, 'zh-Hant')(key);
  };
}

const localesOf = (root: string): string[] =>
  readdirSync(join(root, LOCALES))
    .filter(name => !name.startsWith('.'))
    .sort();

const purposes = (t: Translate): Table =>
  Object.fromEntries(
    Object.entries(PURPOSES).map(([name, key]) => [name, t(key)]),
  );

/** iOS looks a title or a Siri phrase up by its English text. */
function iosTables(t: Translate, english: Translate): Record<string, Table> {
  const table = (group: string): Table =>
    Object.fromEntries(
      SHORTCUTS.map(({id}) =>
        [english, t].map(language =>
          language(`native.${group}.${id}`).replace(
            '{{app}}',
            '${applicationName}',
          ),
        ),
      ),
    );
  return {
    'InfoPlist.strings': {
      CFBundleDisplayName: t('common.appName'),
      ...purposes(t),
      ...table('shortcut'),
    },
    'Localizable.strings': table('shortcut'),
    'AppShortcuts.strings': table('siri'),
  };
}

const withIosDefaults: ConfigPlugin = config =>
  withInfoPlist(config, mod => {
    const english = translator(mod.modRequest.projectRoot, 'en');
    Object.assign(mod.modResults, purposes(english), {
      UIApplicationShortcutItems: SHORTCUTS.map(({id, link, symbol}) => ({
        UIApplicationShortcutItemType: link,
        UIApplicationShortcutItemTitle: english(`native.shortcut.${id}`),
        UIApplicationShortcutItemIconSymbolName: symbol,
      })),
    });
    return mod;
  });

const withIosStrings: ConfigPlugin = config =>
  withXcodeProject(config, mod => {
    const {projectRoot, platformProjectRoot, projectName = ''} = mod.modRequest;
    const project = mod.modResults;
    const english = translator(projectRoot, 'en');
    for (const locale of localesOf(projectRoot)) {
      const folder = `${projectName}/Supporting/${locale}.lproj`;
      mkdirSync(join(platformProjectRoot, folder), {recursive: true});
      project.addKnownRegion(locale.includes('-') ? `"${locale}"` : locale);
      IOSConfig.XcodeUtils.ensureGroupRecursively(project, folder);
      const tables = iosTables(translator(projectRoot, locale), english);
      for (const [name, table] of Object.entries(tables)) {
        const lines = Object.entries(table).map(
          pair => `${pair.map(text => JSON.stringify(text)).join(' = ')};\n`,
        );
        writeFileSync(join(platformProjectRoot, folder, name), lines.join(''));
        IOSConfig.XcodeUtils.addResourceFileToGroup({
          filepath: `${locale}.lproj/${name}`,
          groupName: folder,
          project,
          isBuildFile: true,
        });
      }
    }
    return mod;
  });

const androidShortcuts = (appId: string): XML.XMLObject => ({
  shortcuts: {
    $: {'xmlns:android': 'http://schemas.android.com/apk/res/android'},
    shortcut: SHORTCUTS.map(({id, link}) => ({
      $: {
        'android:shortcutId': id,
        'android:icon': '@mipmap/ic_launcher',
        'android:shortcutShortLabel': `@string/shortcut_${id}`,
      },
      intent: {
        $: {
          'android:action': 'android.intent.action.VIEW',
          'android:data': link,
          'android:targetPackage': appId,
          'android:targetClass': 'app.windshieldhud.device.LinkActivity',
        },
      },
    })),
  },
});

const withAndroidStrings: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    async mod => {
      const {projectRoot, platformProjectRoot} = mod.modRequest;
      const write = (path: string, xml: XML.XMLObject): Promise<void> =>
        XML.writeXMLAsync({
          path: join(platformProjectRoot, 'app/src/main/res', path),
          xml,
        });
      await write('xml/shortcuts.xml', androidShortcuts(mod.android!.package!));
      for (const locale of localesOf(projectRoot)) {
        const t = translator(projectRoot, locale);
        const folder = ANDROID_FOLDERS[locale] ?? `values-${locale}`;
        const string = SHORTCUTS.map(({id}) => ({
          $: {name: `shortcut_${id}`},
          _: t(`native.shortcut.${id}`),
        }));
        if (locale !== 'en') {
          string.push({$: {name: 'app_name'}, _: t('common.appName')});
        }
        await write(`${folder}/translations.xml`, {resources: {string}});
      }
      return mod;
    },
  ]);

const withAndroidShortcuts: ConfigPlugin = config =>
  withAndroidManifest(config, mod => {
    Object.assign(
      AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults),
      {
        'meta-data': [
          {
            $: {
              'android:name': 'android.app.shortcuts',
              'android:resource': '@xml/shortcuts',
            },
          },
        ],
      },
    );
    return mod;
  });

const withTranslations: ConfigPlugin = config =>
  withAndroidShortcuts(
    withAndroidStrings(withIosStrings(withIosDefaults(config))),
  );

export default withTranslations;
