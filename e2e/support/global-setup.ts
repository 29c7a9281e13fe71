import { exportDevEntry, serveDevEntry } from '../../dev/scripts/web-export'

/** Workers inherit `E2E_BASE_URL`. Playwright calls the returned function as the teardown. */
export default async function startServer() {
  exportDevEntry()
  const { url, close } = await serveDevEntry()
  process.env.E2E_BASE_URL = url
  return close
}
