import { groupByKey } from './record-lists'
import type { RoamLog } from './schemas'
import { getCalendarDate } from './timestamps'

export type LogRow =
  | { type: 'heading'; key: string; date: string }
  | { type: 'log'; key: string; log: RoamLog; isFirst: boolean; isLast: boolean }

/** Lists the newest `maxLogCount` logs, newest first, under one heading per day. */
export function createLogRows(logs: readonly RoamLog[], maxLogCount: number): LogRow[] {
  const newestLogs = logs.slice(-maxLogCount).reverse()
  const logsByDate = groupByKey(newestLogs, log => getCalendarDate(log.loggedAt))
  return [...logsByDate].flatMap(([date, dayLogs]): LogRow[] => [
    { type: 'heading', key: date, date },
    ...dayLogs.map((log, index) => ({
      type: 'log' as const,
      key: log.id,
      log,
      isFirst: index === 0,
      isLast: index === dayLogs.length - 1,
    })),
  ])
}
