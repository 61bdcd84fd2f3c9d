const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { readdirSync } = require('node:fs');

const TEST_FILES = ['**/__tests__/**', 'test/**'];
const LAYER_IMPORTS = {
  domain: [],
  constants: ['domain'],
  i18n: ['domain', 'constants'],
  components: ['domain', 'constants', 'i18n'],
  services: ['domain', 'constants'],
  api: ['domain', 'services'],
  store: ['domain', 'services', 'api'],
};

const layerZones = Object.entries(LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));

const featureNames = readdirSync(`${__dirname}/src/features`);
const featureZones = featureNames.map((name) => ({
  target: `./src/features/${name}`,
  from: './src/features',
  except: [`./${name}`, ...featureNames.map((otherName) => `./${otherName}/index.ts`)],
  message: 'Import another feature through its index.ts.',
}));

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', '**/*.generated.ts', 'playwright-report']),
  expoConfig,
  {
    files: ['*.config.js', 'dev/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // TypeScript already checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}', 'App.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...featureZones,
            { target: './src/features', from: './src/navigation', except: ['./routes.ts'] },
            { target: ['./src', './App.tsx'], from: ['./dev', './test'] },
            { target: ['./src/!(services)/**', './App.tsx'], from: './src/services/expo' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@reduxjs/*'] }],
    },
  },
]);
