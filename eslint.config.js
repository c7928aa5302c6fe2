const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

/** Top to bottom. A directory of src/ imports only from its own row and the rows below. */
const LAYERS = [
  ['shell'],
  ['navigation'],
  ['screens'],
  ['workflows'],
  ['features/checklist', 'features/insights', 'features/maintenance', 'features/offlineMaps'],
  ['features/catches'],
  ['features/anchor'],
  ['features/spots'],
  ['features/tides'],
  ['features/trips'],
  ['features/boat', 'features/map'],
  ['features/location'],
  ['features/device', 'features/forms', 'features/transfer'],
  ['features/settings'],
  ['features/errors'],
  ['adapters', 'ui', 'db', 'services', 'theme', 'i18n'],
  ['lib'],
];

const DEVICE_MODULES = [
  '@maplibre/maplibre-react-native',
  '@react-native-async-storage/*',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'react-native-fast-tflite',
  'expo-*',
  '!expo-font',
  '!expo-image',
  '!expo-status-bar',
];

function toSourcePaths(directories) {
  return directories.map((directory) => `./src/${directory}`);
}

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: toSourcePaths(directories),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
  message: 'Imports point down the layers.',
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'screenshots', 'test-results']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // TypeScript checks these, and they parse every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.ts', '{src,dev,scripts,bench,test/fakes}/**/*.{ts,tsx,mts}'],
    ignores: ['**/*.test.*'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['/assets/'] }],
      // An async function without await is the plain way to implement an asynchronous interface.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: toSourcePaths(LAYERS.flat().filter((directory) => directory !== 'adapters')),
              from: './src/adapters',
              message: 'Only an entry point imports adapters.',
            },
            {
              target: ['./src', './index.ts'],
              from: ['./dev', './test'],
              message: 'The phone app contains no stand-ins.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/adapters/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: DEVICE_MODULES,
              allowTypeImports: true,
              message: 'Reach the device through a service.',
            },
          ],
        },
      ],
    },
  },
]);
