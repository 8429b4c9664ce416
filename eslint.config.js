const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const developmentImports = {
  regex: '(^|/)(dev|test|benchmark)/',
  message: 'Production code must not import from dev/, test/ or benchmark/.',
};
const persistenceImports = {
  regex: '^(@?firebase|@react-native-async-storage)',
  message: 'Only src/services may import Firebase or AsyncStorage.',
};
const platformImports = {
  regex: '^(react|@react-|expo|@expo|zustand|@/(?!domain/)|\\.\\./(services|store|components))',
  message: 'src/domain must not import React, React Native, Expo or another layer.',
};
const userInterfaceImports = {
  regex: '^@/(screens|components|navigation)/',
  message: 'Stores and services must not import the user interface.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const productionFiles = ['index.ts', 'src/**', 'functions/src/**', 'public-page/**'].map(
  (pattern) => (pattern.endsWith('**') ? `${pattern}/*.{ts,tsx}` : pattern),
);

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/lib/', '**/.expo/', 'dev/.data/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'react-hooks/exhaustive-deps': 'error',
      // These rules parse every imported package; tsc reports the same faults.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: productionFiles,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { projectService: true },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  restrictImports(productionFiles, [developmentImports]),
  restrictImports(['src/**/*.{ts,tsx}'], [developmentImports, persistenceImports]),
  restrictImports(['public-page/**/*.{ts,tsx}'], [developmentImports, persistenceImports]),
  restrictImports(['src/services/**/*.ts'], [developmentImports, userInterfaceImports]),
  restrictImports(
    ['src/store/**/*.ts'],
    [developmentImports, persistenceImports, userInterfaceImports],
  ),
  restrictImports(
    ['src/domain/**/*.ts'],
    [developmentImports, persistenceImports, platformImports],
  ),
]);
