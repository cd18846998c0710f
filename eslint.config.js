import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'data', '.cache', 'test-results', 'playwright-report']),
  { files: ['apps/mobile/**'], extends: [expo] },
  { files: ['**/*.{ts,tsx,js,mjs,cjs}'], extends: [typescript.configs.recommended] },
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['apps/mobile/**'],
    rules: {
      // TypeScript checks imports, and these rules parse every imported library to do the same.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // Metro, Jest and Expo's config load these files with require.
    files: ['apps/mobile/*.js', 'apps/mobile/testing/**', 'apps/mobile/**/*.test.{ts,tsx}', '**/*.cjs'],
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
