const shared = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@testing/(.*)$': '<rootDir>/testing/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
};

const ES_MODULES =
  '@rapideditor|pbf|flatbush|flatqueue|earcut|opencc-js|suncalc';

/** `*.test.ts` is plain TypeScript, run once under Node. */
const plain = {
  ...shared,
  displayName: 'plain',
  testMatch: ['**/__tests__/**/*.test.ts'],
  transform: {'\\.(ts|m?js)$': '@swc/jest'},
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULES})`],
};

/** `*.test.tsx` needs React Native, and runs as each phone. */
const phone = platform => {
  const {watchPlugins: _, ...preset} = require(
    `jest-expo/${platform}/jest-preset`,
  );
  return {
    ...preset,
    ...shared,
    displayName: platform,
    testMatch: ['**/__tests__/**/*.test.tsx'],
    moduleNameMapper: {
      '\\.(css|otf)$': '<rootDir>/testing/phone/empty.js',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      ...shared.moduleNameMapper,
    },
    setupFiles: [...preset.setupFiles, '<rootDir>/testing/phone/setup.js'],
    transform: {...preset.transform, '\\.mjs$': '@swc/jest'},
    transformIgnorePatterns: [
      `node_modules/(?!(jest-)?react-native|@react-native|@react-navigation|@?expo|nativewind|reanimated-|@shopify|@dr\\.pogodin|${ES_MODULES})`,
    ],
  };
};

module.exports = {
  projects: [plain, phone('ios'), phone('android')],
  // With a cold cache, the first test of a file compiles React Native.
  testTimeout: 240_000,
};
