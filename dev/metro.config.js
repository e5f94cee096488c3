module.exports = require('@oriel/mobile/createMetroConfig')(__dirname)
