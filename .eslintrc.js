const TEST_FILES = ['**/*.test.{ts,tsx}'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'server/', 'build/', 'coverage/', 'vendor/', '*.gen.ts'],
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    'react-native/no-color-literals': 'error',
    'react-native/no-inline-styles': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        'no-undef': 'off',
      },
    },
    {
      files: ['index.js', 'src/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-console': 'error',
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: ['**/dev/**', '**/jest/**'],
                message: 'Release code must build without dev/ and jest/.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['src/{components,screens,navigation,hooks}/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
            message: 'Declare colours in src/styles.',
          },
        ],
      },
    },
    {
      files: ['jest/**/*.{js,ts,tsx}'],
      env: { jest: true },
    },
  ],
};
