// Plain JavaScript, so that the benchmarks can import it without a compiler.
const { existsSync } = require('node:fs')
const path = require('node:path')

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'America/Los_Angeles',
}

function findChromium() {
  const directories = (process.env.PATH ?? '').split(path.delimiter)
  const executablePath = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name))
  ).find(candidate => existsSync(candidate))
  if (!executablePath) throw new Error('Chromium not found: add it to PATH or set CHROMIUM_PATH')
  return executablePath
}

/** Returns the options for Playwright's `chromium.launch`. */
function getLaunchOptions() {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: [
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  }
}

module.exports = { getLaunchOptions, PHONE_CONTEXT_OPTIONS }
