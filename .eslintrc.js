const APP_FILES = ['./App.js', './index.js', 'src/**/*.js'];
const JEST_FILES = ['*.test.js', 'test/jest/**/*.js', 'test/support/**/*.js'];

const TOUCHABLE = 'JSXOpeningElement[name.name=/^(Pressable|Touchable.+)$/]';
// The design system's Touchable has a default role and takes its name as `label`.
const THEMED_TOUCHABLE = 'JSXOpeningElement[name.name="Touchable"]';
const INPUT = 'JSXOpeningElement[name.name=/^(Switch|TextInput)$/]';

/** Selects elements that have none of `attributeNames`, no spread and no `accessible={false}`. */
const selectMissingAttribute = (elementSelector, attributeNames) =>
  `${elementSelector}:not(:has(JSXAttribute[name.name=/^(${attributeNames.join('|')})$/]))` +
  ':not(:has(JSXSpreadAttribute))' +
  ':not(:has(JSXAttribute[name.name="accessible"][value.expression.value=false]))';

const APP_SYNTAX_RESTRICTIONS = [
  {
    selector: selectMissingAttribute(TOUCHABLE, ['accessibilityRole', 'role']),
    message: 'A control needs accessibilityRole.',
  },
  ...[TOUCHABLE, INPUT].map((elementSelector) => ({
    selector: selectMissingAttribute(elementSelector, ['accessibilityLabel', 'aria-label']),
    message: 'A control needs accessibilityLabel.',
  })),
  {
    selector: selectMissingAttribute(THEMED_TOUCHABLE, ['label', 'aria-label']),
    message: 'A Touchable needs label.',
  },
  {
    selector:
      'JSXAttribute[name.name=/^(accessibilityHint|accessibilityLabel|aria-label|label|placeholder|title)$/] > Literal[value=/[a-z]{2}/]',
    message: 'Text that users see or hear must come from i18next.',
  },
  {
    selector: 'BinaryExpression[left.object.name="Platform"][right.value="web"]',
    message: 'App code must not branch on the web platform. Hand in a stand-in from dev/.',
  },
];

const COLOR_LITERAL_RESTRICTION = {
  selector: 'Literal[value=/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i]',
  message: 'Color literals belong in src/theme.',
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  reportUnusedDisableDirectives: true,
  ignorePatterns: [
    '/android/',
    '/build/',
    '/ios/',
    '/screenshots/',
    '/server/.venv/',
    '/test-results/',
    '*.d.ts',
  ],
  rules: {
    'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    'no-var': 'error',
    'prefer-const': 'error',
    // React Navigation's options and list components take render functions as props.
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: APP_FILES,
      excludedFiles: JEST_FILES,
      plugins: ['i18next', 'react-native-a11y'],
      rules: {
        'i18next/no-literal-string': [
          'error',
          { mode: 'jsx-text-only', words: { exclude: ['[^A-Za-z\\u3040-\\u9fff]+'] } },
        ],
        'no-console': 'error',
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: ['**/dev', '**/dev/**', '**/test/**', 'react-dom', 'react-native-web'],
                message: 'App code must not import development or test code.',
              },
            ],
          },
        ],
        'no-restricted-syntax': ['error', ...APP_SYNTAX_RESTRICTIONS, COLOR_LITERAL_RESTRICTION],
        'react-native/no-inline-styles': 'error',
        'react-native-a11y/has-valid-accessibility-actions': 'error',
        'react-native-a11y/has-valid-accessibility-live-region': 'error',
        'react-native-a11y/has-valid-accessibility-role': 'error',
        'react-native-a11y/no-nested-touchables': 'error',
      },
    },
    {
      files: ['src/theme/**/*.js'],
      rules: { 'no-restricted-syntax': ['error', ...APP_SYNTAX_RESTRICTIONS] },
    },
    { files: JEST_FILES, env: { jest: true, node: true } },
    {
      files: ['*.config.js', 'benchmarks/**', 'dev/**', 'scripts/**', 'server/**', 'test/**'],
      env: { browser: true, node: true },
    },
    {
      // Playwright reads a fixture's dependencies from its destructured first parameter.
      files: ['test/e2e/**', 'test/screenshots/**'],
      rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
    },
  ],
};
