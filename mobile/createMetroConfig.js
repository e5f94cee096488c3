const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot)
  // The browser's QR decoder is served as an asset instead of from a CDN.
  config.resolver.assetExts.push('wasm')
  // pdf.js ships as two script assets, which load only when a PDF is shown.
  config.resolver.assetExts.push('min.mjs')
  return withNativeWind(config, {
    input: require.resolve('./global.css'),
    configPath: require.resolve('./tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true
  })
}
