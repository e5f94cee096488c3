const { createReadStream } = require('node:fs')

const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

const PDF_JS_ASSET_URL = /^\/assets\b.*(pdf(?:\.worker)?\.min\.mjs)/

/** Metro bundles an asset with a two-part extension, but its dev server refuses to serve one. */
function servePdfJsAssets(metroMiddleware) {
  return (request, response, next) => {
    const fileName = PDF_JS_ASSET_URL.exec(request.url)?.[1]
    if (!fileName) return metroMiddleware(request, response, next)
    response.setHeader('content-type', 'text/javascript')
    return createReadStream(require.resolve(`pdfjs-dist/legacy/build/${fileName}`)).pipe(response)
  }
}

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot)
  // The browser's QR decoder is served as an asset instead of from a CDN.
  config.resolver.assetExts.push('wasm')
  // pdf.js ships as two script assets, which load only when a PDF is shown.
  config.resolver.assetExts.push('min.mjs')
  config.server.enhanceMiddleware = servePdfJsAssets
  return withNativeWind(config, {
    input: require.resolve('./global.css'),
    configPath: require.resolve('./tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true
  })
}
