// Expo's dev server calls Promise.withResolvers, which Node 20 lacks.
Promise.withResolvers ??= () => {
  let resolvers
  const promise = new Promise((resolve, reject) => (resolvers = { resolve, reject }))
  return { promise, ...resolvers }
}

module.exports = require('@oriel/mobile/createMetroConfig')(__dirname)
