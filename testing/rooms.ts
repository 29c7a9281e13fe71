import { act, screen } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { ROOM_CANVAS_SIZE } from '@/domain/schemas'
import { writeRecords } from '@/storage/records'

import { flushAsyncWork, openCat, pressControl, renderApp } from './app'
import { createLog, createRoom, seedCat } from './library'
import { createShape } from './shapes'

/** Stores a cat with one room. `logs` holds the fields of each log. */
export async function seedRoom(services, { shapes = [createShape()], logs = [], cat = {} } = {}) {
  const catId = (await seedCat(services, cat)).cat.id
  const room = createRoom({ catId, shapes })
  const roomLogs = logs.map(fields => createLog({ roomId: room.id, ...fields }))
  await writeRecords(services.records, { rooms: [room], logs: roomLogs })
  return { room, logs: roomLogs }
}

export async function openMapTab(services, catName = 'Miso') {
  await renderApp(services)
  await openCat(catName)
  await pressControl('Map', 'tab')
}

export async function openRoom(services) {
  await openMapTab(services)
  await pressControl(/^Our home,/)
}

/** Fires a gesture through `points`, which are in canvas units. */
async function fireCanvasGesture(label, testId, points) {
  const { width } = StyleSheet.flatten((await screen.findByLabelText(label)).props.style)
  const scale = width / ROOM_CANVAS_SIZE
  const events = points.map(({ x, y }) => ({ x: x * scale, y: y * scale }))
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { ...events[0], state: State.BEGAN },
      ...events.map(event => ({ ...event, state: State.ACTIVE })),
      { ...events.at(-1), state: State.END },
    ])
  )
  await flushAsyncWork()
}

export function tapMap(point) {
  return fireCanvasGesture(/^Map of/, 'room-map', [point])
}

export function dragOnCanvas(...points) {
  return fireCanvasGesture(/^Floor plan/, 'editor-canvas', points)
}

export function countDots() {
  return screen.queryAllByTestId('log-dot', { includeHiddenElements: true }).length
}
