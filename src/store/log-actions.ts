import { RecordNotFoundError } from '@/domain/errors'
import { getRoomLogs } from '@/domain/library'
import { createLogAnchor } from '@/domain/log-anchors'
import { createShapeIndex, findTargetShape, type LogTarget } from '@/domain/room-shape-index'
import type { RoamLog } from '@/domain/schemas'
import { parseOptionalText } from '@/domain/text'

import { applyEdits, createRecordFields, getCurrentTimestamp, type AppContext } from './app-context'
import { deleteRecord } from './deletions'
import { requireRoom } from './room-actions'
import { commitChanges, runTransaction } from './transactions'

export interface LogInput {
  loggedAt: string
  /** A blank note is stored as null. */
  note: string
}

function getLogFields({ loggedAt, note }: LogInput): Pick<RoamLog, 'loggedAt' | 'note'> {
  return { loggedAt, note: parseOptionalText(note) }
}

/** `target` is in canvas units, inside the canvas. */
export function addRoamLog(
  context: AppContext,
  roomId: string,
  target: LogTarget,
  input: LogInput
): Promise<void> {
  return runTransaction(context, ({ library }) => {
    const shapeIndex = createShapeIndex(requireRoom(library, roomId).shapes)
    const log: RoamLog = {
      ...createRecordFields(context),
      roomId,
      x: target.x,
      y: target.y,
      anchor: createLogAnchor(findTargetShape(shapeIndex, target), target),
      ...getLogFields(input),
    }
    return commitChanges(context, { logs: [log] })
  })
}

/** Adds a log for the current time with the position and the anchor of `log`. */
export function repeatRoamLog(context: AppContext, log: RoamLog): Promise<RoamLog> {
  return runTransaction(context, async ({ library }) => {
    requireRoom(library, log.roomId)
    const loggedAt = getCurrentTimestamp(context)
    const newLog = { ...log, ...createRecordFields(context), loggedAt, note: null }
    await commitChanges(context, { logs: [newLog] })
    return newLog
  })
}

export function updateRoamLog(context: AppContext, log: RoamLog, input: LogInput): Promise<void> {
  return runTransaction(context, ({ library }) => {
    const storedLog = getRoomLogs(library, log.roomId).find(({ id }) => id === log.id)
    if (!storedLog) throw new RecordNotFoundError(`log not found: logId=${log.id}`)
    return commitChanges(context, { logs: [applyEdits(context, storedLog, getLogFields(input))] })
  })
}

export function deleteRoamLog(context: AppContext, logId: string): Promise<void> {
  return deleteRecord(context, 'logs', logId)
}
