// Builds and serves a production web export of the dev entry, for the end-to-end tests and benchmarks.
const { execFileSync } = require('node:child_process')
const { once } = require('node:events')
const { existsSync } = require('node:fs')
const { createServer } = require('node:http')
const path = require('node:path')
const sirv = require('sirv')

const DEV_DIRECTORY = path.join(__dirname, '..')
const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, '../e2e/output/web')

function runNode(commandArguments) {
  execFileSync(process.execPath, commandArguments, {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  })
}

/** Keeps the previous export when `E2E_SKIP_BUILD=1`. */
function exportDevEntry() {
  const hasPreviousExport = existsSync(path.join(OUTPUT_DIRECTORY, 'index.html'))
  if (process.env.E2E_SKIP_BUILD === '1' && hasPreviousExport) return
  runNode(['scripts/copy-canvaskit.mjs'])
  runNode([
    require.resolve('expo/bin/cli'),
    'export',
    '--platform',
    'web',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ])
}

/** Serves the export on a free loopback port, and resolves with `{ url, close }`. */
async function serveDevEntry() {
  const server = createServer(sirv(OUTPUT_DIRECTORY, { maxAge: 3600 }))
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close()
      server.closeAllConnections()
    },
  }
}

module.exports = { exportDevEntry, serveDevEntry }
