import which from 'which'

function findChromium() {
  const candidates = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome']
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
