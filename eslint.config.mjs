import reactNative from '@react-native/eslint-config/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  'test/**/*.{ts,tsx}',
  'e2e/**/*.ts',
  'playwright.config.ts',
];

/** Directories of src/, lowest layer first. A layer imports only from itself and lower layers. */
const LAYERS = [
  ['domain'],
  ['api', 'i18n', 'platform', 'storage', 'theme'],
  ['services', 'store'],
  ['hooks'],
  ['components'],
  ['navigation', 'screens'],
];

const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '@test/**'],
  message: 'The app must build without dev/ and test/.',
};

const NATIVE_IMPORTS = {
  group: [
    '**/platform/native/**',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-file-access',
    'react-native-html-to-pdf',
    'react-native-keychain',
    'react-native-localize',
    'react-native-share',
    'react-native-webview',
  ],
  message: 'Only src/platform/native/ imports device libraries; use Dependencies.',
};

function restrictImports(directory, patterns) {
  const paths = [
    { name: 'date-fns', message: 'Import date-fns/<function>; Metro does not tree-shake.' },
    {
      name: 'react-native-paper',
      importNames: ['MD3LightTheme', 'MD3DarkTheme'],
      message: 'This import bundles all of react-native-paper; use DefaultTheme.',
    },
  ];
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths, patterns: [DEVELOPMENT_IMPORTS, ...patterns] }],
    },
  };
}

const layerConfigs = LAYERS.slice(0, -1).flatMap((directories, layerIndex) => {
  const higherLayerImports = {
    group: LAYERS.slice(layerIndex + 1).flatMap((layer) => layer.map((name) => `@/${name}/**`)),
    message: 'A layer must not import from a higher layer.',
  };
  return directories.map((name) =>
    restrictImports(`src/${name}`, [NATIVE_IMPORTS, higherLayerImports]),
  );
});

const HERMES_MESSAGE = 'Hermes does not implement this API.';

const hermesConfig = {
  files: ['src/**/*.{ts,tsx}'],
  ignores: TEST_FILES,
  rules: {
    'no-restricted-globals': [
      'error',
      ...[
        'crypto',
        'FinalizationRegistry',
        'Iterator',
        'structuredClone',
        'Temporal',
        'TextDecoder',
      ].map((name) => ({ name, message: HERMES_MESSAGE })),
      { name: 'URL', message: "React Native's URL accepts invalid input and does not normalise." },
    ],
    'no-restricted-properties': [
      'error',
      ...[
        { property: 'toSorted' },
        { property: 'groupBy' },
        { object: 'Array', property: 'fromAsync' },
        ...[
          'DisplayNames',
          'DurationFormat',
          'ListFormat',
          'Locale',
          'PluralRules',
          'RelativeTimeFormat',
          'Segmenter',
          'supportedValuesOf',
        ].map((property) => ({ object: 'Intl', property })),
      ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          "MemberExpression[object.callee.property.name=/^(entries|keys|values)$/][object.arguments.length=0][property.name!='next']",
        message: 'Hermes has no iterator helpers; spread the iterator into an array first.',
      },
    ],
  },
};

export default defineConfig(
  globalIgnores(['android', 'build', 'ios', 'server', 'src/api/schema.d.ts', 'test-results']),
  reactNative,
  { rules: { 'no-void': 'off', 'react/react-in-jsx-scope': 'off' } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  // Stand-ins implement asynchronous interfaces with synchronous browser APIs.
  { files: ['dev/standIns/**'], rules: { '@typescript-eslint/require-await': 'off' } },
  { files: TEST_FILES, extends: [tseslint.configs.recommended] },
  restrictImports('src', [NATIVE_IMPORTS]),
  layerConfigs,
  restrictImports('src/platform/native', []),
  hermesConfig,
);
