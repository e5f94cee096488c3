module.exports = require('@oriel/mobile/app.config')
