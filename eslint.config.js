const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const typescriptEslint = require('typescript-eslint')

/** A layer may import only the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'export',
  'rendering',
  'storage',
]
const SHARED_MODULES = ['services', 'theme', 'i18n', 'utils']
const TEST_FILES = ['**/__tests__/**', 'testing/**', 'e2e/**', 'bench/**']

const HERMES_MESSAGE = 'Hermes does not implement this built-in.'
const MISSING_GLOBALS = ['FinalizationRegistry', 'Iterator', 'Temporal', 'WebAssembly', 'crypto']
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'toBase64' },
  { property: 'toHex' },
  { property: 'throwIfAborted' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Uint8Array', property: 'fromHex' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    property => ({ object: 'Intl', property })
  ),
]
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
  '[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]'
/** A computed operation name could put the user's text in the problem report. */
const COMPUTED_OPERATION_NAME_SELECTOR =
  ":matches(CallExpression[callee.property.name='logError'] > .arguments:nth-child(1), " +
  "CallExpression[callee.name='createErrorLogger'] > .arguments:nth-child(2))" +
  ":not(Literal, Identifier[name='operationName'])"

/** A control that used one of these would do nothing on the other platform. */
const SINGLE_PLATFORM_IMPORTS = {
  name: 'react-native',
  importNames: ['ActionSheetIOS', 'PermissionsAndroid', 'Settings', 'ToastAndroid'],
  message: 'This API exists on one platform only; add a service with an adapter for each.',
}
/** These work in a browser, and not with VoiceOver or TalkBack. */
const SCREEN_READER_RESTRICTIONS = [
  {
    selector: 'JSXAttribute[name.name=/^(aria-live|accessibilityLiveRegion)$/]',
    message: 'iOS has no live regions, and Android flattens a live view; use useAnnouncement.',
  },
  {
    selector:
      "JSXOpeningElement[name.name=/Text$/] > JSXAttribute[name.name='role'][value.value='alert']",
    message: 'A phone does not announce this role; use AlertText.',
  },
  {
    selector: "Program:not(:has([name='onAccessibilityTap'])) Literal[value='activate']",
    message: "VoiceOver's double tap does not send this action; also handle onAccessibilityTap.",
  },
  {
    selector:
      "ObjectExpression[properties.length=1] > Property[key.name='name'][value.value=/^(increment|decrement|activate)$/]",
    message: 'VoiceOver lists an action without a label by its name; add a label.',
  },
  {
    selector:
      "JSXOpeningElement:not(:has(JSXAttribute[name.name='accessibilityHint'])) > JSXAttribute[name.name='role'][value.value='radio']",
    message: "VoiceOver skips a radio group's label; repeat it in accessibilityHint.",
  },
]

function restrictImports(directory, forbiddenDirectories, extraPatterns = []) {
  const patterns = [
    {
      regex: `^(@/|(\\.\\./)+)(${forbiddenDirectories.join('|')})(?!/types$)(/|$)`,
      message: `src/${directory} may not import this layer; see docs/architecture.md.`,
    },
    { regex: '(^|/)(dev|testing)/', message: 'src/ may not import dev/ or testing/.' },
    { regex: 'services/native', message: 'Only an entry point may import the native adapters.' },
    { regex: '^date-fns$', message: 'Import one function, such as date-fns/addDays.' },
    ...extraPatterns,
  ]
  return {
    files: [directory === '' ? 'src/*' : `src/${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: [SINGLE_PLATFORM_IMPORTS], patterns }] },
  }
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'dev/public', '{e2e,bench}/output', 'android', 'ios']),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      // The compiler and Jest report unresolved imports, and these rules parse every dependency.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'playwright.config.ts', 'scripts/**'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      // Adapters and fakes are async so that a synchronous exception becomes a rejection.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
        ...['Buffer', '__DEV__', 'document', 'window'],
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
        { selector: COMPUTED_OPERATION_NAME_SELECTOR, message: 'Pass a literal operationName.' },
        ...SCREEN_READER_RESTRICTIONS,
      ],
    },
  },
  restrictImports('', ['testing']),
  ...LAYERS.map((layer, index) => restrictImports(layer, ['App', ...LAYERS.slice(0, index)])),
  ...SHARED_MODULES.map(directory => restrictImports(directory, LAYERS)),
  restrictImports(
    'domain',
    [...LAYERS, ...SHARED_MODULES],
    [{ regex: '^(react|expo|@react|@shopify)', message: 'src/domain has no React and no I/O.' }]
  ),
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
])
