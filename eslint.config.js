const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

const iconIndexes = ['outline', 'solid', 'mini', 'micro'].map((style) => ({
  name: `react-native-heroicons/${style}`,
  message: 'Import each icon from its own path. The index adds every icon to the bundle.',
}));
const devImports = {
  group: ['@dev/*', '**/dev/*'],
  message: 'Only dev/ and tests import from dev/.',
};
const viewImports = { group: ['@/components/*', '@/screens/*'], message: 'lib/ imports no view.' };
const spaceOutsideText = {
  selector:
    ":matches(JSXFragment, JSXElement[openingElement.name.name!='Text']) > JSXExpressionContainer > Literal[value=' ']",
  message: 'React Native renders a string only inside Text.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { paths: iconIndexes, patterns }] };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'server/', 'src/lib/api/schema.ts']),
  expoConfig,
  {
    rules: {
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'no-restricted-syntax': ['error', spaceOutsideText],
      // Prettier keeps a blank line between two props.
      'react/jsx-props-no-multi-spaces': 'error',
      // TypeScript checks imports, and these rules would parse every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/__tests__/**'],
    rules: restrictImports(devImports),
  },
  {
    files: ['src/lib/**'],
    ignores: ['**/__tests__/**'],
    rules: restrictImports(devImports, viewImports),
  },
  { files: ['src/**/*.tsx'], ignores: ['**/__tests__/**'], ...i18next.configs['flat/recommended'] },
]);
