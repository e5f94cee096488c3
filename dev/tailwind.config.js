const config = require('@oriel/mobile/tailwind.config')

const mobileFiles = config.content.files.map((pattern) => pattern.replace('./', '../mobile/'))

module.exports = { ...config, content: { relative: true, files: mobileFiles } }
