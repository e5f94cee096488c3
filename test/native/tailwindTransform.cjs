const { execFileSync } = require('node:child_process')
const { randomUUID } = require('node:crypto')
const path = require('node:path')

const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn')

// Compiles the classes as Metro does for a phone, so that tests see the real native styles.
module.exports = {
  // The output depends on every component, so it cannot be cached by this file's content.
  getCacheKey: () => randomUUID(),
  process(_source, filePath, { transformerConfig }) {
    const css = execFileSync(
      process.execPath,
      [require.resolve('tailwindcss/lib/cli'), '--input', filePath],
      {
        cwd: path.dirname(filePath),
        env: { ...process.env, NATIVEWIND_OS: transformerConfig.platform },
        stdio: ['ignore', 'pipe', 'ignore']
      }
    )
    const styles = cssToReactNativeRuntime(css, { inlineRem: 16 })
    return {
      code: `require('react-native-css-interop').StyleSheet.registerCompiled(${JSON.stringify(styles)})`
    }
  }
}
