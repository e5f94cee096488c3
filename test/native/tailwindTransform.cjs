const { execFileSync } = require('node:child_process')
const { createHash } = require('node:crypto')
const { readdirSync, readFileSync } = require('node:fs')
const path = require('node:path')

const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn')

function listInputFiles(appDirectory) {
  const sourceNames = ['app', 'components', 'constants']
    .flatMap((directory) =>
      readdirSync(path.join(appDirectory, directory), { recursive: true }).map((name) =>
        path.join(directory, name)
      )
    )
    .filter((name) => path.extname(name) !== '')
  const names = [...sourceNames, 'tailwind.config.js', '../package-lock.json']
  return [__filename, ...names.map((name) => path.join(appDirectory, name))]
}

// Compiles the classes as Metro does for a phone, so that tests see the real native styles.
module.exports = {
  // The output depends on every component, and not only on the style sheet.
  getCacheKey(source, filePath) {
    const hash = createHash('sha256').update(source)
    for (const inputPath of listInputFiles(path.dirname(filePath)))
      hash.update(readFileSync(inputPath))
    return hash.digest('hex')
  },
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
