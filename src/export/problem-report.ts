import { strings } from '@/i18n/strings'
import type { Services } from '@/services'
import { createExportUri } from '@/storage/cache-files'
import { writeFile } from '@/storage/file-writes'

/** Opens the share sheet with a text file of the app and system versions, and the log. */
export async function shareProblemReport(services: Services): Promise<void> {
  const { clock, device, logger, sharing } = services
  const lines = [
    `appVersion=${device.appVersion}`,
    `systemVersion=${device.systemVersion}`,
    `createdAt=${clock.getCurrentTime().toISOString()}`,
    '',
    (await logger.readLog()) || 'No errors were logged.\n',
  ]
  const uri = createExportUri(services, `${strings.settings.problemReport.fileName}.txt`)
  await writeFile(services, uri, new TextEncoder().encode(lines.join('\n')))
  await sharing.shareFile(uri, 'text/plain')
}
