const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const UI_LAYERS = ['screens', 'components', 'hooks', 'navigation', 'theme'];

/** For each directory in src/, the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  domain: [...UI_LAYERS, 'store', 'storage', 'notifications', 'services', 'i18n'],
  storage: [...UI_LAYERS, 'store', 'notifications', 'services', 'i18n'],
  store: UI_LAYERS,
  notifications: UI_LAYERS,
  components: ['screens'],
  hooks: ['screens'],
};

const importZones = [
  ...Object.entries(FORBIDDEN_IMPORTS).map(([layer, forbiddenLayers]) => ({
    target: `./src/${layer}`,
    from: forbiddenLayers.map((forbiddenLayer) => `./src/${forbiddenLayer}`),
  })),
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './bench'] },
  { target: ['./src/!(device)/**', './src/*.tsx'], from: './src/device' },
];

const propertiesMissingInHermes = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Segmenter',
    'Locale',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', 'android', '.expo', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['index.ts', '{src,dev,bench}/**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-globals': [
        'error',
        'crypto',
        'Iterator',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
      ],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import each function by subpath.' },
        { name: '@expo/vector-icons', message: 'Use @/components/Icon.' },
        {
          name: 'react-i18next',
          importNames: ['useTranslation'],
          message: 'Use @/hooks/useTranslation.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...propertiesMissingInHermes,
        { property: 'localeCompare', message: 'It is slow in Hermes. Use compareText.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes does not implement the v flag.' },
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
          message: 'Hermes does not implement iterator helpers.',
        },
      ],
    },
  },
  { files: ['src/components/TranslationProvider.tsx'], rules: { 'no-restricted-imports': 'off' } },
]);
