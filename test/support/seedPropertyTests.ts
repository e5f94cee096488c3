import fc from 'fast-check'

// Property tests are repeatable. Set TEST_SEED to explore other inputs.
export const TEST_SEED = Number(process.env.TEST_SEED ?? 20270108)

fc.configureGlobal({ seed: TEST_SEED })
