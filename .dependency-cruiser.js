const DEVICE_LIBRARIES =
  'node_modules/(expo-(?!gl/)|@react-native-community/(geolocation|netinfo)|@dr\\.pogodin|react-native-(ble-plx|device-info|mmkv|share)/)|^modules/';

const rule = (name, from, to) => ({name, severity: 'error', from, to});

module.exports = {
  forbidden: [
    rule(
      'engine-is-plain-typescript',
      {path: '^src/engine/'},
      {
        path: '^src/(?!engine/|models/)|^(modules|tools)/|node_modules/(@?react|@?expo|jotai|@dr\\.pogodin)',
      },
    ),
    rule(
      'engine-does-no-io',
      {path: '^src/engine/'},
      {dependencyTypes: ['core']},
    ),
    rule(
      'models-are-plain-data',
      {path: '^src/models/'},
      {path: '^src/(?!engine/|models/)'},
    ),
    rule(
      'only-services-touch-the-device',
      {path: '^src/(?!services/)'},
      {path: DEVICE_LIBRARIES},
    ),
    rule(
      'screens-depend-on-the-rest',
      {path: '^src/(services|drive|atoms|i18n)/'},
      {path: '^src/(screens|components|modals|navigation|hooks)/'},
    ),
    rule(
      'drive-lives-outside-react',
      {path: '^src/drive/'},
      {path: 'node_modules/react(-native)?/'},
    ),
    rule(
      'app-uses-no-tools',
      {path: '^(src/|App)'},
      {path: '^(tools|testing|e2e)/'},
    ),
    rule(
      'no-cycles',
      {},
      {circular: true, viaOnly: {dependencyTypesNot: ['type-only']}},
    ),
  ],
  options: {
    doNotFollow: {path: 'node_modules'},
    exclude: {path: '__tests__'},
    tsConfig: {fileName: 'tsconfig.json'},
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
