import { useMemo, useState } from 'react'

import type { Point } from '@/domain/geometry'
import { CANVAS_BOUNDS, getCenter } from '@/domain/room-bounds'
import {
  createShapeIndex,
  findTargetShape,
  getShapePoint,
  type LogTarget,
} from '@/domain/room-shape-index'
import type { RoamLog, Room, Shape } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { useOverlays } from '@/hooks/use-overlays'
import { useToday } from '@/hooks/use-today'
import { joinDetails } from '@/i18n/captions'
import { formatLogTime } from '@/i18n/room-captions'
import { capitalizeName, getLogTitle, type NamesById } from '@/i18n/room-names'
import { strings } from '@/i18n/strings'
import { addRoamLog, deleteRoamLog, updateRoamLog, type LogInput } from '@/store/log-actions'

import { EarlierLogs } from './EarlierLogs'
import { LogForm } from './LogForm'
import { Button } from '../ui/Button'
import { useConfirmation } from '../ui/use-confirmation'
import { useMenu } from '../ui/use-menu'

interface LogSheetOptions {
  room: Room
  catName: string
  shapeNames: NamesById
  /** Returns the logs whose paws are at or near `point`, newest first. */
  listEarlierLogs: (point: Point) => RoamLog[]
  onSaved: (loggedAt: string) => void
}

interface LogSheets {
  /** The point whose sheet is open. */
  activePoint: Point | null
  addLog: (point: Point) => void
  /** Adds a log at the position and on the shape of `log`. */
  repeatLog: (log: RoamLog) => void
  editLog: (log: RoamLog) => void
  /** Adds a log at a shape chosen from a list, which needs no tap on the map. */
  chooseShape: () => void
}

/** Presents the sheets that add, edit and delete logs, one sequence at a time. */
export function useLogSheets(options: LogSheetOptions): LogSheets {
  const { room, catName, shapeNames, listEarlierLogs, onSaved } = options
  const context = useAppContext()
  const { showSheet, showToast } = useOverlays()
  const requestConfirmation = useConfirmation()
  const showMenu = useMenu()
  const today = useToday()
  const [activePoint, setActivePoint] = useState<Point | null>(null)
  const shapeIndex = useMemo(() => createShapeIndex(room.shapes), [room.shapes])
  const logStrings = strings.rooms.log

  const getShapeTitle = (shape: Shape | undefined): string =>
    capitalizeName((shape && shapeNames.get(shape.id)) ?? strings.rooms.floor)

  async function confirmSave(write: Promise<unknown>, input: LogInput): Promise<void> {
    await write
    onSaved(input.loggedAt)
    context.services.haptics.play('success')
    showToast({ message: logStrings.saved })
  }

  async function showNewLogSheet(target: LogTarget): Promise<void> {
    setActivePoint(target)
    const shapeTitle = getShapeTitle(findTargetShape(shapeIndex, target))
    const earlierLogs = listEarlierLogs(target)
    const selectedLog = await showSheet<RoamLog>(close => (
      <LogForm
        title={logStrings.formatTitle(catName)}
        shapeTitle={shapeTitle}
        saveLabel={logStrings.saveNew}
        onSave={input => confirmSave(addRoamLog(context, room.id, target, input), input)}
        close={close}
      >
        {earlierLogs.length > 0 && (
          <EarlierLogs
            logs={earlierLogs}
            shapeNames={shapeNames}
            currentTitle={shapeTitle}
            onSelect={close}
          />
        )}
      </LogForm>
    ))
    if (selectedLog) await showLogSheet(selectedLog)
  }

  function showRepeatSheet({ x, y, anchor }: RoamLog): Promise<void> {
    return showNewLogSheet({ x, y, shapeId: anchor?.shapeId })
  }

  async function confirmAndDeleteLog(log: RoamLog): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title: logStrings.deleteTitle,
      message: joinDetails(getLogTitle(shapeNames, log), formatLogTime(log.loggedAt, today)),
      confirmLabel: strings.common.delete,
      isDestructive: true,
    })
    if (!isConfirmed) return
    await deleteRoamLog(context, log.id)
    showToast({ message: logStrings.deleted })
  }

  async function showLogSheet(log: RoamLog): Promise<void> {
    setActivePoint(log)
    const choice = await showSheet<'repeat' | 'delete'>(close => (
      <LogForm
        title={logStrings.editTitle}
        shapeTitle={getLogTitle(shapeNames, log)}
        saveLabel={strings.common.save}
        log={log}
        onSave={input => confirmSave(updateRoamLog(context, log, input), input)}
        close={close}
      >
        <Button
          variant="secondary"
          icon="paw"
          label={logStrings.repeat}
          onPress={() => close('repeat')}
        />
        <Button
          variant="destructiveText"
          label={logStrings.delete}
          onPress={() => close('delete')}
        />
      </LogForm>
    ))
    if (choice === 'repeat') await showRepeatSheet(log)
    if (choice === 'delete') await confirmAndDeleteLog(log)
  }

  function showShapeMenu(): Promise<void> {
    const { formatChooseTitle, roomCenter } = strings.rooms.view
    return showMenu(formatChooseTitle(catName), [
      ...shapeIndex.shapes.map(shape => ({
        title: getShapeTitle(shape),
        onSelect: () => showNewLogSheet({ ...getShapePoint(shapeIndex, shape), shapeId: shape.id }),
      })),
      { title: roomCenter, onSelect: () => showNewLogSheet(getCenter(CANVAS_BOUNDS)) },
    ])
  }

  const { run } = useAsyncAction((showSheets: () => Promise<void>) =>
    showSheets().finally(() => setActivePoint(null))
  )

  return {
    activePoint,
    addLog: point => run(() => showNewLogSheet(point)),
    repeatLog: log => run(() => showRepeatSheet(log)),
    editLog: log => run(() => showLogSheet(log)),
    chooseShape: () => run(showShapeMenu),
  }
}
