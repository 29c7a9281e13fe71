import { RecordNotFoundError } from '@/domain/errors'
import type { Point } from '@/domain/geometry'
import { getRoomLogs } from '@/domain/library'
import type { RoamLog } from '@/domain/schemas'

import type { AppContext } from './app-context'
import { commitDeletion } from './deletions'
import { requireRoom } from './room-actions'
import { commitChanges, runTransaction } from './transactions'

export interface LogInput {
  loggedAt: string
  /** A blank note is stored as null. */
  note: string
}

function getLogFields({ loggedAt, note }: LogInput): Pick<RoamLog, 'loggedAt' | 'note'> {
  return { loggedAt, note: note.trim() || null }
}

/** `point` is in canvas units, inside the canvas. */
export function addRoamLog(
  context: AppContext,
  roomId: string,
  point: Point,
  input: LogInput
): Promise<void> {
  return runTransaction(context, ({ library }) => {
    requireRoom(library, roomId)
    const log: RoamLog = {
      id: context.services.device.createUuid(),
      roomId,
      x: point.x,
      y: point.y,
      ...getLogFields(input),
    }
    return commitChanges(context, { logs: [log] })
  })
}

export function updateRoamLog(context: AppContext, log: RoamLog, input: LogInput): Promise<void> {
  return runTransaction(context, ({ library }) => {
    if (!getRoomLogs(library, log.roomId).some(({ id }) => id === log.id)) {
      throw new RecordNotFoundError(`log not found: logId=${log.id}`)
    }
    return commitChanges(context, { logs: [{ ...log, ...getLogFields(input) }] })
  })
}

export function deleteRoamLog(context: AppContext, logId: string): Promise<void> {
  return runTransaction(context, () => commitDeletion(context, { logIds: [logId] }))
}
