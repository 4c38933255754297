const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// Each layer may import only from itself and from the layers after it.
const LAYERS = [
  ['dev', 'test', 'e2e'],
  ['app'],
  ['src/root'],
  ['src/features'],
  ['src/components'],
  ['src/hooks'],
  ['src/context', 'src/i18n'],
  ['src/redux'],
  ['src/api'],
  ['src/services'],
  ['src/theme', 'src/utils'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'android',
    'ios',
    'server',
    'src/api/generated',
    'test-results',
  ]),
  expoConfig,
  {
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'expo-calendar', message: 'Its event form throws; import expo-calendar/legacy.' },
        { name: '@expo/vector-icons', message: 'This bundles every icon font; import one family.' },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.*', '**/*.spec.*'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: { __dirname: 'readonly', beforeEach: 'readonly', jest: 'readonly' },
    },
  },
]);
