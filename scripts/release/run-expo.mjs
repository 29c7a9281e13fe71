import { execFileSync } from 'node:child_process'
import { createRequire } from 'node:module'
import { fileURLToPath } from 'node:url'

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url))
const require = createRequire(import.meta.url)

function runNodeScript(moduleName, commandArguments) {
  return execFileSync(process.execPath, [require.resolve(moduleName), ...commandArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    maxBuffer: Infinity,
  })
}

/** Runs the Expo CLI offline and returns its standard output. Throws when the command fails. */
export function runExpo(commandArguments) {
  return runNodeScript('expo/bin/cli', commandArguments)
}

/** Runs an autolinking command for Android and returns its parsed output. */
export function runAndroidAutolinking(commandName) {
  const commandArguments = [commandName, '--platform', 'android', '--json']
  return JSON.parse(runNodeScript('expo/bin/autolinking', commandArguments))
}
