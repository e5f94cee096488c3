import which from 'which'

function findChromium() {
  // The headless shell draws no browser window, which halves the cost of opening a page.
  const candidates = [
    process.env.CHROMIUM_PATH,
    'chromium-headless-shell',
    'chromium',
    'chromium-browser',
    'google-chrome'
  ]
  for (const command of candidates) {
    const path = command && which.sync(command, { nothrow: true })
    if (path) return path
  }
  throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.')
}

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic']
}
