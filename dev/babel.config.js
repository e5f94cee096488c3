module.exports = require('@oriel/mobile/babel.config')
