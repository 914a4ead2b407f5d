const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const UI_LAYERS = ['hooks', 'components', 'theme', 'domain'];

/** For each directory of src/, the other directories of src/ that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  theme: [],
  ports: ['domain'],
  database: ['domain'],
  adapters: ['ports', 'domain'],
  services: ['domain', 'ports', 'database'],
  components: ['theme', 'domain'],
  hooks: ['services', 'domain'],
  screens: UI_LAYERS,
  app: [...UI_LAYERS, 'screens'],
};

const layerZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedLayers],
  })),
  {
    target: ['./src/App.tsx', './src/AppLauncher.tsx'],
    from: './src',
    except: [
      ...UI_LAYERS,
      'screens',
      'App.tsx',
      'services/createServices.ts',
      'services/launcher.ts',
    ],
  },
  { target: ['./src', './index.tsx'], from: ['./dev', './test'] },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const UNSUPPORTED_INTL_APIS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];
const hermesProperties = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...UNSUPPORTED_INTL_APIS.map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));
const hermesGlobals = ['crypto', 'Iterator', 'WebAssembly', 'Buffer'].map((name) => ({
  name,
  message: HERMES_MESSAGE,
}));

const CLOCK_MESSAGE = 'Read time from the Clock port.';
const BUNDLE_MESSAGE = 'Import the subpath: Metro bundles the whole index.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'src/database/migrations']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'parent', 'sibling'],
        },
      ],
      // tsc reports these, and each rule parses every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // Services are closures: no method reads `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['src/**', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-restricted-properties': ['error', ...hermesProperties],
      'no-restricted-globals': ['error', ...hermesGlobals, '__DEV__', 'document', 'window'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
          message: 'Hermes does not implement iterator helpers.',
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['lodash', 'date-fns', 'lucide-react-native'].map((name) => ({
            name,
            message: BUNDLE_MESSAGE,
            allowTypeImports: true,
          })),
        },
      ],
    },
  },
  {
    files: ['src/domain/**', 'src/services/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...hermesProperties,
        { object: 'Date', property: 'now', message: CLOCK_MESSAGE },
      ],
      'no-restricted-globals': [
        'error',
        ...hermesGlobals,
        '__DEV__',
        ...['setTimeout', 'setInterval', 'performance'].map((name) => ({
          name,
          message: CLOCK_MESSAGE,
        })),
      ],
    },
  },
  {
    // Fakes implement asynchronous ports without I/O.
    files: ['dev/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  { files: ['**/*.test.{ts,tsx}'], extends: [jestPlugin.configs['flat/recommended']] },
]);
