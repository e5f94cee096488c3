const { format } = require('node:util')

const messages = []

// `log` is included, because NativeWind prints its warnings with it.
for (const level of ['error', 'warn', 'log']) {
  console[level] = (...values) => messages.push(new Error(`console.${level}: ${format(...values)}`))
}

// Registered first, so it runs after every other `afterEach` and also sees the cleanup's messages.
afterEach(() => {
  const [firstMessage] = messages.splice(0)
  if (firstMessage) throw firstMessage
})
