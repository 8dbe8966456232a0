const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];

const DEVICE_LIBRARIES = {
  regex: '^(expo-(calendar|notifications|sqlite)|react-native-health-connect)',
  message: 'Only services/ imports device libraries.',
};
const LIBRARY_ROOTS = {
  regex: '^(lucide-react-native|@expo-google-fonts/[^/]+)$',
  allowTypeImports: true,
  message: 'The root import bundles every icon or font weight. Import each by its own path.',
};
const USER_INTERFACE = {
  regex: '^(react|expo|@|zustand)|/(components|hooks|store|theme)/',
  message: 'domain/ and utils/ are pure.',
};
const DEV = { regex: '/(dev|tests)/', message: 'Only dev/ and tests import dev/ or tests/.' };
const SERVICES = { regex: '\\./services(/|$)', message: 'Only entry points import services/.' };
const DATABASE = { regex: '/database/', message: 'Only store/ imports repositories.' };
const SCREENS = {
  regex: '/screens/|^(\\.\\./)+[A-Z]\\w+Screen',
  message: 'Only App and navigation/ import screens.',
};

const APP_RESTRICTIONS = [DEVICE_LIBRARIES, LIBRARY_ROOTS, DEV, SERVICES, DATABASE, SCREENS];

function restrictImports(files, { allowed = [], added = [] } = {}) {
  const patterns = [...APP_RESTRICTIONS.filter((pattern) => !allowed.includes(pattern)), ...added];
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictProperties(object, properties, message) {
  return properties.split(' ').map((property) => ({ object, property, message }));
}

const MISSING_IN_HERMES = 'Hermes does not implement this.';

const HERMES_RULES = {
  'no-restricted-globals': ['error', { name: 'Temporal', message: MISSING_IN_HERMES }],
  'no-restricted-properties': [
    'error',
    ...restrictProperties(
      'Intl',
      'DisplayNames ListFormat Locale PluralRules RelativeTimeFormat Segmenter',
      MISSING_IN_HERMES,
    ),
    ...restrictProperties(undefined, 'formatRange groupBy toSorted', MISSING_IN_HERMES),
    ...restrictProperties(undefined, 'formatToParts', 'Hermes on iOS splits Japanese incorrectly.'),
    ...restrictProperties(
      undefined,
      'getDate getDay getFullYear getHours getMinutes getMonth getTimezoneOffset',
      'Hermes keeps a stale time zone in Date. Use utils/timeZone.',
    ),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: "JSXExpressionContainer > Literal[value=' ']",
      message: 'A string outside Text is an error on a phone.',
    },
    { selector: "Literal[value='web']", message: 'Browser-only code belongs in dev/.' },
    {
      selector: "Property[key.name='hour12']",
      message: 'hour12: false gives 24:30 on Hermes. Use hourCycle.',
    },
  ],
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.{ts,tsx}'], ignores: [...TEST_FILES, 'dev/**'], rules: HERMES_RULES },
  restrictImports(['**/*.{ts,tsx}']),
  restrictImports(['{domain,utils}/*.ts'], { added: [USER_INTERFACE] }),
  restrictImports(['store/*.ts'], { allowed: [DATABASE] }),
  restrictImports(['services/*.ts'], { allowed: [DEVICE_LIBRARIES] }),
  restrictImports(['App.tsx', 'navigation/*.tsx'], { allowed: [SCREENS] }),
  restrictImports(['index.ts'], { allowed: [SERVICES] }),
  restrictImports(['dev/**/*.{ts,tsx}'], { allowed: [SERVICES, DATABASE] }),
]);
