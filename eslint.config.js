const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The directories that each layer may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'store', 'services', 'theme', 'i18n', 'core'],
  components: ['theme', 'i18n', 'core'],
  hooks: ['store', 'services', 'theme', 'core'],
  store: ['services', 'i18n', 'core'],
  services: ['modules', 'core'],
  modules: [],
  core: ['i18n'],
  theme: [],
  i18n: [],
};
const DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'test'];

const PARENT_IMPORTS = { group: ['../*'], message: 'Use the @/ alias outside this directory.' };
const NATIVE_SERVICE_IMPORTS = {
  group: ['@/services/**/native*', '@/services/**/Native*'],
  message: 'Only index.ts imports native services. Depend on the service interface.',
};
const PLATFORM_IMPORTS = {
  group: ['react', 'react-*', 'expo', 'expo-*', 'node:*'],
  message: 'core/ also runs in QuickJS on the watch, which has no platform APIs.',
};
const LARGE_IMPORTS = [
  { name: 'zod', message: "Use `import * as z from 'zod/mini'` to keep the bundles small." },
  { name: 'lodash', message: "Import one function, such as 'lodash/sumBy'." },
];

function createLayerConfig([layer, allowedDirectories]) {
  const forbiddenImports = {
    group: DIRECTORIES.filter((name) => name !== layer && !allowedDirectories.includes(name)).map(
      (name) => `@/${name}`,
    ),
    message: `${layer}/ may import only: ${allowedDirectories.join(', ') || 'packages'}.`,
  };
  const patterns = [
    forbiddenImports,
    PARENT_IMPORTS,
    ...(layer === 'services' ? [] : [NATIVE_SERVICE_IMPORTS]),
    ...(layer === 'core' ? [PLATFORM_IMPORTS] : []),
  ];
  return {
    files: [`${layer}/**`],
    rules: { 'no-restricted-imports': ['error', { paths: LARGE_IMPORTS, patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.build', 'ios', 'test-results']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
      // TypeScript reports these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  ...Object.entries(ALLOWED_IMPORTS).map(createLayerConfig),
  {
    files: ['core/**', 'store/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
        { object: 'Math', property: 'random', message: 'Take ids and seeds as arguments.' },
      ],
    },
  },
]);
