import { useState, type JSX } from 'react'

import { findShapeAt, type ShapeIndex } from '@/domain/room-shape-index'
import type { RoamLog } from '@/domain/schemas'
import { useToday } from '@/hooks/use-today'
import { joinDetails } from '@/i18n/captions'
import { formatLogTime, getShapeTitle } from '@/i18n/room-captions'
import { strings } from '@/i18n/strings'

import { Button } from '../ui/Button'
import { ListGroup } from '../ui/ListGroup'
import { ListRow } from '../ui/ListRow'
import { SheetContent } from '../ui/SheetContent'

interface DotLogsProps {
  /** Newest first. */
  logs: readonly RoamLog[]
  shapeIndex: ShapeIndex
  onSelect: (log: RoamLog) => void
  onRepeat: () => void
}

const INITIAL_LOG_COUNT = 4
const PAGE_SIZE = 20

/** The content of a merged dot's sheet. */
export function DotLogs({ logs, shapeIndex, onSelect, onRepeat }: DotLogsProps): JSX.Element {
  const today = useToday()
  const [visibleCount, setVisibleCount] = useState(INITIAL_LOG_COUNT)
  return (
    <SheetContent title={strings.rooms.formatLogCount(logs.length)}>
      <Button icon="paw" label={strings.rooms.log.repeat} onPress={onRepeat} />
      <ListGroup>
        {logs.slice(0, visibleCount).map(log => (
          <ListRow
            key={log.id}
            title={formatLogTime(log.loggedAt, today)}
            detail={joinDetails(getShapeTitle(findShapeAt(shapeIndex, log)), log.note)}
            onPress={() => onSelect(log)}
          />
        ))}
      </ListGroup>
      {visibleCount < logs.length && (
        <Button
          variant="text"
          label={strings.rooms.log.showEarlier}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </SheetContent>
  )
}
