import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/testing/**', 'scripts/qa/**'];

/** Each layer of the app may import only the layers after it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'lib', 'constants'];
const OTHER_PROGRAMS = ['server', 'moderator', 'scripts'];

const folders = (names, message) => ({ regex: `^@/(${names.join('|')})(/|$)`, message });

const NO_PARENT_PATHS = { regex: '^\\.\\./\\.\\./', message: 'Use the @/ alias.' };
const NO_SCHEMAS = {
  regex: '^(zod|@/contract/schemas/)',
  allowTypeImports: true,
  message: 'Import only types from the schemas: zod stays out of browser and phone bundles.',
};
const NO_REACT = { regex: '^(react|zustand)$', message: 'lib/ holds no React and no stores.' };

const restrict = (folder, patterns) => ({
  files: [`${folder}/**`],
  ignores: TESTS,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [NO_PARENT_PATHS, ...patterns] },
    ],
  },
});

const importDirections = [
  ...APP_LAYERS.map((layer, index) =>
    restrict(layer, [
      folders([...APP_LAYERS.slice(0, index), ...OTHER_PROGRAMS], 'Imports run one way.'),
      NO_SCHEMAS,
      ...(layer === 'lib' ? [NO_REACT] : []),
    ]),
  ),
  restrict('contract', [folders([...APP_LAYERS, ...OTHER_PROGRAMS], 'contract/ stands alone.')]),
  restrict('server', [folders([...APP_LAYERS, 'moderator', 'scripts'], 'Share via contract/.')]),
  restrict('moderator', [
    folders([...APP_LAYERS, 'server', 'scripts'], 'Share via contract/.'),
    NO_SCHEMAS,
  ]),
];

export default defineConfig(
  globalIgnores(['dist', '.data', '.expo', '.cache', 'ios', 'android', 'expo-env.d.ts']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    // tsc makes these checks, in a fraction of the time.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'named',
        'namespace',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  importDirections,
  {
    files: ['app/**', 'components/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours come from the palette.',
        },
        {
          selector: 'Property[key.name="fontSize"] > Literal',
          message: 'Font sizes come from the type scale.',
        },
      ],
    },
  },
  {
    files: ['server/**'],
    ignores: [...TESTS, 'server/main.ts', 'server/config.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'process', property: 'env', message: 'Settings are read in config.ts.' },
      ],
    },
  },
);
