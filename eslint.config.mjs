import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const APP_DIRECTORIES = [
  'components',
  'constants',
  'context',
  'hooks',
  'navigation',
  'screens',
  'services',
  'state',
  'styles',
  'utils',
];

/** Forbids files in `targets` to import from `sources`. */
function forbidImports(targets, sources) {
  return { target: targets, from: sources };
}

export default defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'dev/generated/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // Both report CommonJS packages whose default export also has named members.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // The resolver does not read "exports" maps; knip reports unresolved imports.
      'import/no-unresolved': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            forbidImports([...APP_DIRECTORIES, 'App.js'], ['device', 'dev', 'backend']),
            forbidImports(['device', 'index.js', 'schemas', 'backend/!(tests)/**', 'backend/*.js'], ['dev']),
            forbidImports(['components', 'hooks', 'state', 'services'], ['screens']),
            forbidImports(['hooks', 'state', 'services'], ['components']),
            forbidImports(['state', 'services'], ['hooks']),
            forbidImports(['screens'], ['services']),
            forbidImports(['backend/routes', 'backend/sockets'], ['backend/models']),
            forbidImports(
              ['backend/services', 'backend/models'],
              ['backend/routes', 'backend/sockets', 'backend/jobs'],
            ),
            forbidImports(['backend/models'], ['backend/services']),
          ],
        },
      ],
    },
  },
  {
    files: ['backend/**', 'dev/**', 'tests/**', '*.config.*'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    // These directories hold no React code; their `use` functions are test fixtures.
    files: ['backend/**', 'tests/e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  { files: ['tests/app/**'], languageOptions: { globals: globals.jest } },
]);
