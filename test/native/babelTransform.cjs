const babelJest = require('babel-jest')

// Expo's preset inlines the platform for these names only.
const PLATFORM_REFERENCE = /EXPO_OS|Platform/

function createBabelTransformer(platform) {
  return babelJest.createTransformer({
    configFile: require.resolve('../../mobile/babel.config.js'),
    // Without `engine`, the preset compiles to ES5, unlike the phone's bundle.
    caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
    plugins: ['@babel/plugin-transform-dynamic-import']
  })
}

/** The app's Babel transform. Both projects share the cached output of a platform-independent file. */
exports.createTransformer = ({ platform }) => {
  const platformTransformer = createBabelTransformer(platform)
  const sharedTransformer = createBabelTransformer('ios')
  const getTransformer = (source) =>
    PLATFORM_REFERENCE.test(source) ? platformTransformer : sharedTransformer
  return {
    getCacheKey: (source, filePath, options) =>
      getTransformer(source).getCacheKey(source, filePath, { ...options, configString: '' }),
    process: (source, filePath, options) =>
      getTransformer(source).process(source, filePath, options)
  }
}
