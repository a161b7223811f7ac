const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Forbids `target` files to import from the `from` directories. */
const createZone = (target, from) => ({ target, from });

const workspaceZones = [
  createZone('core', ['server', 'mobile', 'dev', 'test', 'bench']),
  createZone('server', ['mobile', 'dev', 'test', 'bench']),
  createZone('mobile', ['server', 'dev', 'test', 'bench']),
];

// Screens → components and hooks → services → api, database and native.
const mobileLayerZones = [
  createZone(['mobile/components', 'mobile/lib'], ['mobile/app']),
  createZone(
    ['mobile/lib/services', 'mobile/lib/stores'],
    ['mobile/components', 'mobile/lib/hooks', 'mobile/providers'],
  ),
  createZone(
    ['mobile/lib/api', 'mobile/lib/database', 'mobile/lib/native'],
    ['mobile/components', 'mobile/lib/hooks', 'mobile/providers', 'mobile/lib/services'],
  ),
  createZone(['mobile/app', 'mobile/components'], ['mobile/lib/api', 'mobile/lib/database']),
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const hermesRestrictions = [
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
    message: HERMES_MESSAGE,
  })),
  { property: 'toSorted', message: HERMES_MESSAGE },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'mobile/ios', 'mobile/android']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      curly: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@bunchline/**', group: 'internal', position: 'before' },
            { pattern: '#*/**', patternOptions: { nocomment: true }, group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: [],
          distinctGroup: false,
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // The type checker covers these, and they are slow.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['{core,server,mobile,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      ...typescriptEslint.configs.recommendedTypeChecked.at(-1).rules,
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['{core,server,mobile}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...workspaceZones, ...mobileLayerZones] },
      ],
      'no-console': 'error',
    },
  },
  {
    files: ['{core,mobile}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-properties': [
        'error',
        ...hermesRestrictions,
        { object: 'Date', property: 'now', message: 'Take the time from a parameter or a Clock.' },
      ],
    },
  },
  {
    files: ['mobile/{app,components,navigation}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'react/jsx-no-literals': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a colour token from constants/.',
        },
        {
          selector:
            'Property[key.name=/^(fontSize|lineHeight|.*[gG]ap|padding.*|margin.*|border.*Radius)$/] > Literal.value[value>0]',
          message: 'Use a size token from constants/.',
        },
      ],
    },
  },
]);
