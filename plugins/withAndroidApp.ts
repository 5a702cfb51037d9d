import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withMainActivity,
} from 'expo/config-plugins';
import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

const PERMISSION_LIMITS: Record<string, object> = {
  'android.permission.BLUETOOTH': {'android:maxSdkVersion': '30'},
  'android.permission.BLUETOOTH_ADMIN': {'android:maxSdkVersion': '30'},
  'android.permission.BLUETOOTH_SCAN': {
    'android:usesPermissionFlags': 'neverForLocation',
  },
};

/** A permission makes its hardware a requirement unless the manifest says otherwise. */
const OPTIONAL_HARDWARE = ['bluetooth', 'microphone'];

/** A restart of the activity would interrupt the drive and leave expo-speech shut down. */
const SURVIVED_CHANGES = [
  'locale',
  'layoutDirection',
  'fontScale',
  'fontWeightAdjustment',
  'density',
  'colorMode',
  'navigation',
  'touchscreen',
];

/** From Android 12 on, `allowBackup` no longer stops a transfer to a new phone. */
const NO_BACKUP = `<data-extraction-rules>
${['cloud-backup', 'device-transfer']
  .map(
    kind =>
      `  <${kind}>\n${['root', 'file', 'database', 'sharedpref', 'external']
        .map(domain => `    <exclude domain="${domain}" path="." />\n`)
        .join('')}  </${kind}>`,
  )
  .join('\n')}
</data-extraction-rules>
`;

const SUPER_ON_CREATE = '    super.onCreate(null)';
const FORGET_OLD_LINK = `    // Android hands a restored task its first intent again, which would repeat an old drive.
    val fromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || fromHistory) {
      intent.data = null
    }
`;

const BACK_HANDLER = / {2}\/\*\*\n +\* Align the back button[^]*\n {2}}\n/;
const NEVER_FINISH = `  // Android would finish an activity that a link opened, and expo-speech would stay shut down.
  override fun invokeDefaultOnBackPressed() {
    moveTaskToBack(true)
  }
`;

const withManifest: ConfigPlugin = config =>
  withAndroidManifest(config, mod => {
    const {manifest} = mod.modResults;
    for (const {$} of manifest['uses-permission'] ?? []) {
      Object.assign($, PERMISSION_LIMITS[$['android:name']]);
    }
    manifest['uses-feature'] = OPTIONAL_HARDWARE.map(name => ({
      $: {
        'android:name': `android.hardware.${name}`,
        'android:required': 'false',
      },
    }));
    const {Manifest} = AndroidConfig;
    Object.assign(Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:dataExtractionRules': '@xml/no_backup',
    });
    const activity = Manifest.getMainActivityOrThrow(mod.modResults).$;
    activity['android:screenOrientation'] = 'portrait';
    activity['android:configChanges'] += `|${SURVIVED_CHANGES.join('|')}`;
    return mod;
  });

const withBackupRules: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    mod => {
      const folder = join(
        mod.modRequest.platformProjectRoot,
        'app/src/main/res/xml',
      );
      mkdirSync(folder, {recursive: true});
      writeFileSync(join(folder, 'no_backup.xml'), NO_BACKUP);
      return mod;
    },
  ]);

const withActivity: ConfigPlugin = config =>
  withMainActivity(config, mod => {
    const {contents} = mod.modResults;
    if (!contents.includes(SUPER_ON_CREATE) || !BACK_HANDLER.test(contents)) {
      throw new Error('MainActivity has changed: update withAndroidApp.');
    }
    mod.modResults.contents = contents
      .replace(SUPER_ON_CREATE, FORGET_OLD_LINK + SUPER_ON_CREATE)
      .replace(BACK_HANDLER, NEVER_FINISH);
    return mod;
  });

const withAndroidApp: ConfigPlugin = config =>
  withActivity(withBackupRules(withManifest(config)));

export default withAndroidApp;
