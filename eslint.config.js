const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks'];
const FRAMEWORK_IMPORTS = {
  regex: '^(react|@react|expo|@expo|zustand|@tanstack)',
  message: 'domain/ is pure TypeScript.',
};

/** Forbids imports of `layerNames`, and of everything outside the app, in `files`. */
function restrictLayers(files, layerNames, extraPatterns = []) {
  const patterns = [
    {
      regex: '^(\\.\\./)+(dev|test|tools|server)/',
      message: 'The app ships without this directory.',
    },
    {
      regex: `^(@/|(\\.\\./)+)(${layerNames.join('|')})/`,
      message: 'Imports run one way: screens, components and hooks, services, domain.',
    },
    { regex: '^zod$', message: "Import 'zod/v3': the default entry adds 0.5 MB of bytecode." },
    ...extraPatterns,
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const HERMES_MESSAGE = 'Hermes lacks this API on at least one platform.';
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'WebAssembly', 'Temporal', 'Iterator', 'Buffer', 'document', 'window'].map(
      (name) => ({ name, message: HERMES_MESSAGE }),
    ),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      'toSorted',
      'groupBy',
      'fromAsync',
      'toHex',
      'fromHex',
      'toBase64',
      'fromBase64',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'throwIfAborted',
    ].map((property) => ({ property, message: HERMES_MESSAGE })),
  ],
};
const ITERATOR_HELPER_SYNTAX = {
  selector:
    'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name!="next"]',
  message: `Iterator helper. ${HERMES_MESSAGE}`,
};
const STYLE_SYNTAX = [
  {
    selector: 'Literal[value=/#[0-9a-fA-F]{3,8}\\b|rgba?\\(/]',
    message: 'Use a token of constants/theme.ts.',
  },
  {
    selector: 'TemplateElement[value.raw=/#[0-9a-fA-F]{3,8}\\b|font-(bold|semibold|medium)/]',
    message: 'Use a token of constants/theme.ts.',
  },
];

module.exports = defineConfig([
  { ignores: ['dist/', '.cache/', '.expo/', 'ios/', 'android/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
    },
  },
  { files: ['*.js', 'plugins/**'], languageOptions: { globals: globals.node } },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    // jest.mock factories run before imports are initialized, so they must call require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      ...HERMES_RULES,
      'no-restricted-syntax': ['error', ITERATOR_HELPER_SYNTAX, ...STYLE_SYNTAX],
    },
  },
  { files: ['src/constants/theme.ts'], rules: { 'no-restricted-syntax': 'off' } },
  restrictLayers(['src/**'], ['device']),
  restrictLayers(['src/{components,hooks}/**'], ['screens', 'device']),
  restrictLayers(['src/{services,store,constants,lib}/**'], [...UI_LAYERS, 'device']),
  restrictLayers(['src/device/**'], [...UI_LAYERS, 'store']),
  restrictLayers(
    ['src/domain/**'],
    [...UI_LAYERS, 'services', 'store', 'device', 'constants', 'lib'],
    [FRAMEWORK_IMPORTS],
  ),
]);
