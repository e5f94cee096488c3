const { readdirSync } = require('node:fs')
const path = require('node:path')

const rootDir = path.resolve(__dirname, '../..')
const mockDirectory = path.join(__dirname, 'mocks')

// Packages that publish untranspiled source or ES modules only.
const TRANSPILED_PACKAGES =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|nativewind|@shopify/flash-list|' +
  'temporal-|uuid|immer|@reduxjs|react-redux|zxing-wasm|barcode-detector'

function createProject(platform) {
  const { watchPlugins, passWithNoTests, ...preset } = require(`jest-expo/${platform}/jest-preset`)
  return {
    ...preset,
    displayName: platform,
    // Projects with one id share a transform cache.
    id: 'oriel',
    rootDir,
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.test.tsx'],
    testEnvironment: require.resolve('./environment.cjs'),
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: [
      require.resolve('./failOnConsole.cjs'),
      ...readdirSync(mockDirectory).map((name) => path.join(mockDirectory, name))
    ],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/mobile/$1' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES})`,
      '/@react-native/babel-preset/'
    ],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [require.resolve('./babelTransform.cjs'), { platform }],
      '\\.css$': [require.resolve('./tailwindTransform.cjs'), { platform }]
    }
  }
}

module.exports = {
  rootDir,
  projects: [createProject('ios'), createProject('android')],
  globalSetup: require.resolve('./startDemoServer.cjs'),
  globalTeardown: require.resolve('./stopDemoServer.cjs'),
  // The tests share one server, where parallel sign-ins of an address replace each other's code.
  maxWorkers: 1,
  testTimeout: 120_000
}
