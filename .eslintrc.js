const RAW_TOUCHABLES = [
  'Pressable',
  'TouchableHighlight',
  'TouchableOpacity',
  'TouchableWithoutFeedback',
];

module.exports = {
  root: true,
  extends: ['@react-native', 'prettier'],
  ignorePatterns: ['/android/', '/ios/', 'dist/', '.cache/'],
  env: {es2022: true},
  rules: {
    'react/react-in-jsx-scope': 'off',
    // Cells, codes and flags are bit fields.
    'no-bitwise': 'off',
    // The glass is laid out from measured sizes, which classes cannot express.
    'react-native/no-inline-styles': 'off',
    'no-void': 'off',
    'no-restricted-imports': [
      'error',
      {
        name: 'react-native',
        importNames: RAW_TOUCHABLES,
        message: 'Use Tappable, which requires an accessibility label.',
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            name: 'lucide-react-native',
            allowTypeImports: true,
            message:
              'Import lucide-react-native/icons/NAME; the index bundles every icon.',
          },
        ],
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    {
      files: ['**/__tests__/**', 'e2e/**', 'testing/**'],
      env: {jest: true, node: true, browser: true},
      rules: {'@typescript-eslint/explicit-module-boundary-types': 'off'},
    },
    {files: ['*.js'], env: {node: true}},
  ],
};
