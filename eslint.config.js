import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**/*.{ts,tsx}', 'e2e/**/*.ts', '*.config.ts'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'test-results', '**/expo-env.d.ts']),
  {
    files: ['*/mobile/**/*.{js,ts,tsx}'],
    extends: [expoConfig],
    // tsc and dependency-cruiser check imports; these rules repeat that by parsing every dependency.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ":matches(JSXFragment, JSXElement[openingElement.name.name!=/Text|Reading/]) > JSXExpressionContainer > Literal[value=' ']",
          message: 'React Native rejects a string outside Text. Prettier can insert this one.',
        },
      ],
    },
  },
  { files: ['*/mobile/**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{js,mjs,cjs,ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Metro resolves assets, and Expo and Jest load their configuration, through require().
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['*/mobile/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.mobile.json' } },
  },
);
