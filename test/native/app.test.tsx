import { readdirSync } from 'node:fs'
import { join } from 'node:path'

// Registers its hooks for every suite.
import './renderApp'

beforeEach(() => {
  jest.restoreAllMocks()
  jest.clearAllMocks()
})

// Jest loads the app's 2,000 modules again for each test file, so these suites share one.
describe.each(readdirSync(join(__dirname, 'app')))('%s', (fileName) => {
  jest.requireActual(`./app/${fileName}`)
})
