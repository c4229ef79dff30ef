const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer may import only the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'context', 'services', 'db', 'lib', 'constants', 'locales'];
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: `Imports point one way: ${LAYERS.join(' → ')}.`,
}));
const developmentZone = {
  target: ['./src', './modules', './index.tsx'],
  from: ['./dev', './tests'],
  message: 'Production code must not import dev/ or tests/.',
};

const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
    (property) => ({
      object: 'Intl',
      property,
    }),
  ),
].map((builtIn) => ({ ...builtIn, message: 'Hermes does not implement it.' }));

const TEXT_PROPS = '/^(label|title|subtitle|message|placeholder|hint|accessibilityLabel|accessibilityHint)$/';
const LITERAL_TEXT = [
  'JSXText[value=/\\p{L}/u]',
  ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=/\\p{L}/u]',
  `JSXAttribute[name.name=${TEXT_PROPS}] > Literal[value=/\\p{L}/u]`,
].map((selector) => ({ selector, message: 'Text that users see comes from src/locales.' }));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'screenshots', 'coverage', 'android', 'ios', '**/expo-env.d.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, developmentZone] }],
    },
  },
  {
    files: ['index.tsx', 'src/**', 'modules/**/*.ts'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'Buffer', 'TextDecoder'],
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
      'no-restricted-syntax': ['error', ...LITERAL_TEXT],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/db/**', 'src/lib/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|expo|@expo|@react)', message: 'db/ and lib/ must run in plain Node.' },
            { regex: '^zod$', message: 'Import zod/v3: the root export adds 0.5 MB to a bundle.' },
          ],
        },
      ],
    },
  },
  {
    files: ['tests/**'],
    // The resolver applies the `@/` alias to type-checked files only. Jest resolves these imports.
    rules: { 'import/no-unresolved': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['*.js', 'dev/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
