const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const BARREL_IMPORTS = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>; the barrel adds 2.8 MB to the bundle.',
  },
  { name: 'date-fns', message: 'Import date-fns/<function>; Metro does not tree-shake.' },
];

/** Imports point one way: routes, components, hooks, lib. Nothing in src/ imports dev/. */
const LAYER_ZONES = [
  { target: ['./src', './index.ts', './modules'], from: './dev' },
  { target: './src/components', from: './src/app' },
  { target: './src/hooks', from: ['./src/app', './src/components'] },
  { target: './src/lib', from: ['./src/app', './src/components', './src/hooks'] },
];

module.exports = defineConfig([
  globalIgnores(['server/', 'dist/', 'ios/', 'android/', '**/.expo/', 'src/lib/api/generated/']),
  expoConfig,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
      curly: 'error',
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.test.ts', '**/*.test.tsx', 'src/testing/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      'import/no-restricted-paths': 'off',
    },
  },
]);
