import { useState, type JSX } from 'react'

import type { RoamLog } from '@/domain/schemas'
import { useToday } from '@/hooks/use-today'
import { joinDetails } from '@/i18n/captions'
import { formatLogTime } from '@/i18n/room-captions'
import { getLogTitle, type NamesById } from '@/i18n/room-names'
import { strings } from '@/i18n/strings'

import { Button } from '../ui/Button'
import { Icon } from '../ui/Icon'
import { ListGroup } from '../ui/ListGroup'
import { ListRow } from '../ui/ListRow'

interface EarlierLogsProps {
  /** Newest first. */
  logs: readonly RoamLog[]
  shapeNames: NamesById
  /** The title of the new log. An earlier log shows its own only when that differs. */
  currentTitle: string
  onSelect: (log: RoamLog) => void
}

const INITIAL_LOG_COUNT = 2
const PAGE_SIZE = 20

/** The logs near a tap, under the form for the new one. */
export function EarlierLogs(props: EarlierLogsProps): JSX.Element {
  const { logs, shapeNames, currentTitle, onSelect } = props
  const today = useToday()
  const [visibleCount, setVisibleCount] = useState(INITIAL_LOG_COUNT)

  function getDetail(log: RoamLog): string | undefined {
    const title = getLogTitle(shapeNames, log)
    return joinDetails(title === currentTitle ? null : title, log.note) || undefined
  }

  return (
    <>
      <ListGroup heading={strings.rooms.log.earlier}>
        {logs.slice(0, visibleCount).map(log => (
          <ListRow
            key={log.id}
            icon="paw"
            title={formatLogTime(log.loggedAt, today)}
            detail={getDetail(log)}
            trailing={<Icon name="pencil-outline" size={22} color="onSurfaceVariant" />}
            hasChevron={false}
            onPress={() => onSelect(log)}
          />
        ))}
      </ListGroup>
      {visibleCount < logs.length && (
        <Button
          variant="text"
          label={strings.rooms.log.formatShowMore(logs.length - visibleCount)}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  )
}
