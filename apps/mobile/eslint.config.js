const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

/** The directories that each source directory may import, besides itself. */
const allowedImports = {
  app: ['features'],
  features: ['store', 'sync', 'components', 'services', 'i18n', 'theme', 'domain', 'api'],
  services: ['sync', 'components', 'i18n', 'theme', 'domain', 'api'],
  components: ['services', 'i18n', 'theme', 'domain', 'api'],
  sync: ['store', 'services', 'domain', 'api'],
  store: ['services', 'domain', 'api'],
  i18n: ['domain', 'api'],
  theme: ['api'],
  domain: ['api'],
  api: ['services'],
};
const sourceDirectories = Object.keys(allowedImports);
const toolingDirectories = ['dev', 'test', 'e2e'];

const importZones = Object.entries(allowedImports).map(([directory, allowed]) => ({
  target: directory,
  from: [...sourceDirectories, ...toolingDirectories].filter(
    (other) => other !== directory && !allowed.includes(other),
  ),
}));

const subpathOnlyPackages = ['lucide-react-native', '@expo-google-fonts/noto-sans', 'date-fns'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import a subpath: the package root adds all of its modules to the bundle.',
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'api/generated', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    // The type checker covers these, and they parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['*.tsx', ...sourceDirectories.map((directory) => `${directory}/**/*.{ts,tsx}`)],
    ignores: ['**/*.test.*'],
    plugins: { i18next },
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [...importZones, { target: ['index.tsx', 'app-root.tsx'], from: toolingDirectories }],
        },
      ],
      'no-restricted-imports': ['error', { paths: subpathOnlyPackages }],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: ['^(aria-label|label|title|subtitle|message|hint|caption|placeholder|unit)$'] },
        },
      ],
    },
  },
  {
    files: ['{features,components,services}/**/*.tsx'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Define colours in theme/.' },
      ],
    },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: subpathOnlyPackages, patterns: ['react', 'react-*', 'expo', 'expo-*', '@reduxjs/*'] },
      ],
    },
  },
]);
