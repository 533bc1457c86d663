import { builtinModules } from 'node:module';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const workspace = (name, message) => ({
  regex: `^(@shunlu/|(\\.\\./)+)${name}(/|$)`,
  message,
});
const DEV = workspace('(dev|e2e|bench)', 'Nothing that ships may import the development tools.');
const CLIENT = workspace('client', 'Only the app uses the app.');
const OPERATOR = workspace('(mapmaker|server)', 'This code runs on the phone.');
const MAPMAKER = workspace('mapmaker', 'The command uses the server, not the other way round.');
const NODE = { regex: `^(node:.*|${builtinModules.join('|')})$`, message: 'A phone has no Node.' };
const REACT = { regex: '^(@?react|@?expo|@/)', message: 'The engine has no user interface.' };

const imports = (folder, patterns) => ({
  files: [`${folder}/**/*.{ts,tsx}`],
  ignores: ['**/__tests__/**'],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig([
  globalIgnores(['**/{dist,coverage,.cache,.expo,test-results}/', 'client/{android,ios}/']),
  expo,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      // The compiler checks these, and far more quickly.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['client/__tests__/**'], languageOptions: { globals: globals.jest } },
  // Playwright's fixtures take a function named `use`, which is not React's.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  imports('engine', [DEV, CLIENT, OPERATOR, NODE, REACT]),
  imports('client', [DEV, OPERATOR, NODE]),
  imports('mapmaker', [DEV, CLIENT]),
  imports('server', [DEV, CLIENT, MAPMAKER]),
]);
