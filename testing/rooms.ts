import { act, screen } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { createShapeIndex, findShapeAt } from '@/domain/room-shape-index'
import { ROOM_CANVAS_SIZE } from '@/domain/schemas'
import { writeRecords } from '@/storage/records'

import { flushAsyncWork, openCat, pressControl, renderApp, waitUntilSheetCloses } from './app'
import { createRoom, seedCat } from './library'
import { createLogOnShape, createShape } from './shapes'

/** Stores a cat with one room. `logs` holds the fields of each log, which takes the shape under it. */
export async function seedRoom(services, { shapes = [createShape()], logs = [], cat = {} } = {}) {
  const catId = (await seedCat(services, cat)).cat.id
  const room = createRoom({ catId, shapes })
  const shapeIndex = createShapeIndex(shapes)
  const roomLogs = logs
    .map(fields => ({ roomId: room.id, x: 500, y: 500, ...fields }))
    .map(fields => createLogOnShape(findShapeAt(shapeIndex, fields), fields))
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

async function getCanvasScale(label) {
  return (
    StyleSheet.flatten((await screen.findByLabelText(label)).props.style).width / ROOM_CANVAS_SIZE
  )
}

/** Fires a gesture through `points`, which are in canvas units. */
async function fireCanvasGesture(label, testId, points) {
  const scale = await getCanvasScale(label)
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

/** Taps the map, and saves the new log. */
export async function logAtPoint(point) {
  await tapMap(point)
  await pressControl('Save new sighting')
  await waitUntilSheetCloses()
}

export function dragOnCanvas(...points) {
  return fireCanvasGesture(/^Floor plan/, 'editor-canvas', points)
}

export function countDots() {
  return screen.queryAllByTestId('log-dot', { includeHiddenElements: true }).length
}

/** Returns the centers of the map's dots, in canvas units. */
export async function listDotPoints() {
  const scale = await getCanvasScale(/^Map of/)
  return screen.queryAllByTestId('log-dot', { includeHiddenElements: true }).map(dot => {
    const { left, top, width } = StyleSheet.flatten(dot.props.style)
    return { x: Math.round((left + width / 2) / scale), y: Math.round((top + width / 2) / scale) }
  })
}
