import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

/** The directories under src/ that each layer must not import. */
const FORBIDDEN_LAYERS = {
  domain: ['store', 'services', 'platform', 'theme', 'components', 'features', 'navigation'],
  store: ['services', 'platform', 'theme', 'components', 'features', 'navigation'],
  services: ['theme', 'components', 'features', 'navigation', 'platform/native'],
  theme: ['store', 'services', 'platform', 'components', 'features', 'navigation'],
  components: ['features', 'navigation', 'platform/native'],
  features: ['navigation', 'platform/native'],
  navigation: ['platform/native'],
  'App.tsx': ['platform/native'],
  platform: ['features', 'navigation'],
};

const DEVICE_MODULES = {
  regex:
    '^(expo$|expo-(?!font$|linear-gradient$)|react-native-(maps|map-clustering|pdf|blob-util)|@react-native-community/netinfo)',
  message: 'Only src/platform/native imports a device module.',
};
const UI_MODULES = {
  regex: '^(react$|react-native|@react-native|@react-navigation|@shopify|expo|@expo|zustand$)',
  message: 'domain, store and services run without React, React Native and Expo.',
};

const RESTRICTED_SYNTAX = [
  {
    selector:
      'MemberExpression[property.name=/^(toSorted|toReversed|toSpliced|at)$/]:matches(CallExpression > .callee)',
    message: 'This method is missing from a Hermes release that the app or its benchmarks run on.',
  },
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: 'src has no branch for the browser; a dev entry point hands stand-ins in.',
  },
];
const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
  message: 'Colours are defined in src/theme.',
};

export default defineConfig(
  globalIgnores(['android', 'ios', '**/dist', '**/.expo', 'screenshots', 'test-results']),
  js.configs.recommended,
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [
      tseslint.configs.strictTypeChecked,
      tseslint.configs.stylisticTypeChecked,
      reactHooks.configs.flat.recommended,
    ],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', { max: 300 }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // Services and adapters are objects of closures, whose methods never use `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: {
      ...importX.flatConfigs.typescript.settings,
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'crypto',
        'window',
        'document',
        'Buffer',
        'setImmediate',
        '__DEV__',
      ],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX, COLOR_LITERAL],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-nodejs-modules': 'error',
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: ['./dev', './test', './bench', './scripts'] },
            ...Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
              target: `./src/${layer}`,
              from: forbiddenLayers.map((forbiddenLayer) => `./src/${forbiddenLayer}`),
            })),
          ],
        },
      ],
    },
  },
  {
    files: ['src/theme/**', 'src/domain/model/category.ts'],
    rules: { 'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX] },
  },
  {
    files: ['src/**'],
    ignores: ['src/platform/native/**', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVICE_MODULES] }] },
  },
  {
    files: ['src/domain/**', 'src/store/**', 'src/services/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [UI_MODULES] }] },
  },
);
