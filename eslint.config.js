const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const globals = require('globals')
const typescriptEslint = require('typescript-eslint')

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**']
const TOOLING_IMPORTS = ['**/dev/**', '**/test/**', '**/bench/**']
const MOBILE_FORBIDDEN_IMPORTS = [...TOOLING_IMPORTS, '**/server/**']

function forbidImports(files, group) {
  const message = 'Imports point one way: see docs/development.md.'
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] }
  }
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'server/dist-test/', 'test/output/']),
  expoConfig,
  {
    // The compiler checks that imports resolve, and these rules parse every dependency again.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'named',
        'namespace',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-duplicates'
      ].map((name) => [`import/${name}`, 'off'])
    )
  },
  { rules: { 'no-duplicate-imports': 'error' } },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  {
    // These rules are about Metro's inlining of process.env, and Node runs this code.
    files: ['{server,dev/server,test,bench}/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' }
  },
  { files: ['test/native/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map(({ rules }) => rules)),
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true }
      ]
    }
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error'
    }
  },
  {
    files: ['mobile/{app,components}/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^#[0-9a-fA-F]{3,8}$/]', message: 'Use a colour token.' },
        {
          selector: 'JSXText[value=/^ +$/], JSXExpressionContainer > Literal[value=" "]',
          message: 'A space outside <Text> throws on a phone. Use a template string.'
        },
        { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Put the text in mobile/locales.' }
      ]
    }
  },
  forbidImports(['contract/**'], [...TOOLING_IMPORTS, '**/server/**', '**/mobile/**']),
  forbidImports(['server/**'], [...TOOLING_IMPORTS, '**/mobile/**']),
  forbidImports(['mobile/**'], MOBILE_FORBIDDEN_IMPORTS),
  forbidImports(['mobile/{app,components}/**'], [...MOBILE_FORBIDDEN_IMPORTS, '@/hooks/api']),
  forbidImports(['mobile/hooks/**'], [...MOBILE_FORBIDDEN_IMPORTS, '@/components/**']),
  forbidImports(
    ['mobile/lib/**'],
    [...MOBILE_FORBIDDEN_IMPORTS, '@/app/**', '@/components/**', '@/hooks/**']
  )
])
