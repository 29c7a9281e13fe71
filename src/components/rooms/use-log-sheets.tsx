import { useState } from 'react'

import type { Point } from '@/domain/geometry'
import { listDotLogs, type LogDot } from '@/domain/roam-dots'
import { CANVAS_BOUNDS, getCenter } from '@/domain/room-bounds'
import { findShapeAt, getShapePoint, type ShapeIndex } from '@/domain/room-shape-index'
import type { RoamLog } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { useOverlays } from '@/hooks/use-overlays'
import { useToday } from '@/hooks/use-today'
import { joinDetails } from '@/i18n/captions'
import { formatLogTime, getShapeTitle } from '@/i18n/room-captions'
import { strings } from '@/i18n/strings'
import { getCurrentTimestamp } from '@/store/app-context'
import { addRoamLog, deleteRoamLog, updateRoamLog, type LogInput } from '@/store/log-actions'

import { DotLogs } from './DotLogs'
import { LogForm } from './LogForm'
import { Button } from '../ui/Button'
import { ListGroup } from '../ui/ListGroup'
import { ListRow } from '../ui/ListRow'
import { SheetContent } from '../ui/SheetContent'
import { useConfirmation } from '../ui/use-confirmation'

interface LogSheetOptions {
  roomId: string
  catName: string
  shapeIndex: ShapeIndex
  onSaved: (loggedAt: string) => void
}

interface LogSheets {
  /** The point whose sheet is open. */
  activePoint: Point | null
  addLog: (point: Point) => void
  editLog: (log: RoamLog) => void
  openDot: (dot: LogDot) => void
  /** Adds a log at a shape chosen from a list, which needs no tap on the map. */
  chooseShape: () => void
}

/** Presents the sheets that add, edit and delete logs, one sequence at a time. */
export function useLogSheets(options: LogSheetOptions): LogSheets {
  const { roomId, catName, shapeIndex, onSaved } = options
  const context = useAppContext()
  const { showSheet, showToast } = useOverlays()
  const requestConfirmation = useConfirmation()
  const today = useToday()
  const [activePoint, setActivePoint] = useState<Point | null>(null)
  const labels = strings.rooms.log

  const getPointTitle = (point: Point): string => getShapeTitle(findShapeAt(shapeIndex, point))

  async function confirmSave(write: Promise<void>, input: LogInput): Promise<void> {
    await write
    onSaved(input.loggedAt)
    context.services.haptics.play('success')
    showToast({ message: labels.saved })
  }

  async function showNewLogSheet(point: Point): Promise<void> {
    setActivePoint(point)
    await showSheet(close => (
      <LogForm
        catName={catName}
        shapeName={getPointTitle(point)}
        initialInput={{ note: '', loggedAt: getCurrentTimestamp(context) }}
        onSave={input => confirmSave(addRoamLog(context, roomId, point, input), input)}
        close={close}
      />
    ))
  }

  async function confirmAndDeleteLog(log: RoamLog): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title: labels.deleteTitle,
      message: joinDetails(getPointTitle(log), formatLogTime(log.loggedAt, today)),
      confirmLabel: strings.common.delete,
      isDestructive: true,
    })
    if (!isConfirmed) return
    await deleteRoamLog(context, log.id)
    showToast({ message: labels.deleted })
  }

  async function showLogSheet(log: RoamLog): Promise<void> {
    setActivePoint(log)
    const choice = await showSheet<'repeat' | 'delete'>(close => (
      <LogForm
        catName={catName}
        shapeName={getPointTitle(log)}
        initialInput={{ note: log.note ?? '', loggedAt: log.loggedAt }}
        onSave={input => confirmSave(updateRoamLog(context, log, input), input)}
        close={close}
      >
        <Button
          variant="secondary"
          icon="paw"
          label={labels.repeat}
          onPress={() => close('repeat')}
        />
        <Button variant="destructiveText" label={labels.delete} onPress={() => close('delete')} />
      </LogForm>
    ))
    if (choice === 'repeat') await showNewLogSheet(log)
    if (choice === 'delete') await confirmAndDeleteLog(log)
  }

  async function showDotSheet(dot: LogDot): Promise<void> {
    const logs = listDotLogs(dot)
    if (logs.length === 1 && logs[0]) return showLogSheet(logs[0])
    setActivePoint(dot)
    const choice = await showSheet<RoamLog | 'repeat'>(close => (
      <DotLogs
        logs={logs}
        shapeIndex={shapeIndex}
        onSelect={close}
        onRepeat={() => close('repeat')}
      />
    ))
    if (choice === 'repeat') await showNewLogSheet(dot)
    else if (choice) await showLogSheet(choice)
  }

  async function showShapeSheet(): Promise<void> {
    const point = await showSheet<Point>(close => (
      <SheetContent title={strings.rooms.view.formatChooseTitle(catName)}>
        <ListGroup>
          {shapeIndex.shapes.map(shape => (
            <ListRow
              key={shape.id}
              title={getShapeTitle(shape)}
              onPress={() => close(getShapePoint(shapeIndex, shape))}
            />
          ))}
          <ListRow
            title={strings.rooms.view.roomCenter}
            onPress={() => close(getCenter(CANVAS_BOUNDS))}
          />
        </ListGroup>
      </SheetContent>
    ))
    if (point) await showNewLogSheet(point)
  }

  const { run } = useAsyncAction((showSheets: () => Promise<void>) =>
    showSheets().finally(() => setActivePoint(null))
  )

  return {
    activePoint,
    addLog: point => run(() => showNewLogSheet(point)),
    editLog: log => run(() => showLogSheet(log)),
    openDot: dot => run(() => showDotSheet(dot)),
    chooseShape: () => run(showShapeSheet),
  }
}
