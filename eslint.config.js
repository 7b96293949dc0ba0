import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const rawColors = [
  'Literal[value=/#([0-9a-f]{6}|[0-9a-f]{8})\\b|^#[0-9a-f]{3}$|\\b(rgb|hsl)a?\\(\\d/i]',
  'TemplateElement[value.raw=/#([0-9a-f]{6}|[0-9a-f]{8})\\b|: ?#[0-9a-f]{3}\\b|\\b(rgb|hsl)a?\\(\\d/i]',
  'Property[key.name=/^color$|Color$/] > Literal[value=/^(white|black|red|green|blue|gr[ae]y)$/]',
  'JSXAttribute[name.name=/^(color|fill|stroke)$|Color$/] > Literal[value=/^(white|black|red|green|blue|gr[ae]y)$/]',
].map((selector) => ({ selector, message: 'Colours are written only in core/src/theme.' }));

const TEXT_PROPS =
  '/^(label|title|subtitle|message|helper|hint|note|description|placeholder|error|aria-label|accessibilityHint|\\w+Label)$/';
const WORDS = '[value=/[A-Za-z]{2}/]';
const literalText = [
  `JSXText${WORDS}`,
  `JSXElement > JSXExpressionContainer > Literal${WORDS}`,
  `JSXAttribute[name.name=${TEXT_PROPS}] > Literal${WORDS}`,
  `JSXAttribute[name.name=${TEXT_PROPS}] > JSXExpressionContainer > Literal${WORDS}`,
  `CallExpression[callee.name='toast'] > Literal${WORDS}`,
].map((selector) => ({ selector, message: 'Text that people read comes from src/i18n.' }));

// Node and browsers have all of these, so no test would notice.
const missingOnPhones = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'crypto', property: 'randomUUID' },
  ...[
    'RelativeTimeFormat',
    'DisplayNames',
    'ListFormat',
    'Locale',
    'Segmenter',
    'DurationFormat',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
].map((member) => ({ ...member, message: 'Hermes, the engine on phones, does not have it.' }));

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.cache/',
    '**/.expo/',
    'mobile/{ios,android}/',
    'data/',
    'playwright-report/',
    'test-results/',
  ]),
  js.configs.recommended,
  { files: ['mobile/**'], extends: [expo] },
  typescript.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
    },
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['mobile/*.js', '**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['mobile/**'],
    rules: {
      // The type checker covers these, far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{core,server,mobile}/**'],
    ignores: [...TESTS, 'core/src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...rawColors] },
  },
  {
    files: ['core/src/**', 'mobile/{app,src}/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...missingOnPhones] },
  },
  {
    files: ['mobile/{app,src}/**'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', ...rawColors, ...literalText] },
  },
  {
    files: ['mobile/{app,src}/**'],
    ignores: [...TESTS, 'mobile/src/components/ui/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: [
            'Text',
            'TextInput',
            'Button',
            'Pressable',
            'TouchableOpacity',
            'Switch',
            'Modal',
            'Alert',
          ],
          message: 'Use the primitive from @/components/ui.',
        },
      ],
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      // jest.mock factories cannot use imports, and Playwright fixtures must destructure.
      '@typescript-eslint/no-require-imports': 'off',
      'no-empty-pattern': 'off',
    },
  },
);
