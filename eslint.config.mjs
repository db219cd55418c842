import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import { readdirSync } from 'node:fs';
import tseslint from 'typescript-eslint';

const mayImport = {
  domain: [],
  theme: [],
  formats: ['domain', 'i18n', 'theme'],
  platform: [],
  data: ['domain', 'formats', 'platform'],
  i18n: ['domain'],
  ui: ['i18n', 'theme'],
  state: ['data', 'domain', 'i18n', 'platform'],
};
const layerZones = Object.entries(mayImport).map(([layer, allowed]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowed].map((name) => `./${name}`),
}));
const featureZones = readdirSync(new URL('src/features', import.meta.url)).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
}));

const tests = ['**/*.test.ts', '**/*.test.tsx', 'test/**', 'e2e/**', 'bench/**', '__mocks__/**'];
const reactAndNative = ['react', 'react-native*', 'expo*', '@react-*/*', '@op-engineering/*'];
const missingInHermes = [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
  'Locale',
];

export default defineConfig(
  { ignores: ['dist', '.cache', '.expo', 'android', 'ios', 'test-results'] },
  { files: ['**/*.{js,mjs}'], extends: [tseslint.configs.recommended] },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.lint.json' } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...featureZones,
            { target: './src/features', from: './src/shell' },
          ],
        },
      ],
    },
  },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: tests,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXText[value=/\\S|^ +$/], :matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal',
          message: 'Texts come from src/i18n, and a phone crashes on a space outside <Text>.',
        },
      ],
      'no-restricted-globals': ['error', 'crypto', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-properties': [
        'error',
        ...missingInHermes.map((property) => ({ object: 'Intl', property })),
        { property: 'formatToParts', message: 'Hermes on iOS lacks it.' },
        { property: 'formatRange', message: 'Hermes lacks it.' },
      ],
    },
  },
  {
    files: ['src/{domain,theme,formats,data}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: reactAndNative }] },
  },
  {
    files: ['src/{features,shell,state}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'TextInput', 'Pressable', 'TouchableOpacity', 'Alert'],
          message: 'Use the design system in src/ui.',
        },
      ],
    },
  },
  {
    files: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/require-await': 'off',
    },
  },
);
