const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Each layer may import only from its own row and from the rows below it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['stores', 'context'],
  ['services'],
  ['constants'],
  ['domain'],
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'bench/**'];

const layerZones = LAYERS.map((directories, layerIndex) => ({
  target: directories,
  from: [...LAYERS.slice(0, layerIndex).flat(), 'dev', 'test'],
}));

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  { files: ['**/*.config.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: 'index.tsx', from: ['dev', 'test'] }] },
      ],
    },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', '@expo/*'] },
      ],
    },
  },
]);
