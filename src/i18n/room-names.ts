import type { Point } from '@/domain/geometry'
import { groupByKey } from '@/domain/record-lists'
import type { Spot } from '@/domain/roam-spots'
import { getCenter } from '@/domain/room-bounds'
import { findNearbyStamp, isNamedShape } from '@/domain/room-shapes'
import { ROOM_CANVAS_SIZE, type RoamLog, type Room, type Shape } from '@/domain/schemas'

import { strings } from './strings'

/** Distinct names by the id of a shape, or by the key of a spot. */
export type NamesById = ReadonlyMap<string, string>

interface NamedPoint extends Point {
  id: string
  name: string
}

/** Returns a shape's label or its type, and the name of the bare floor for no shape. */
export function getShapeName(shape: Pick<Shape, 'stampType' | 'label'> | null): string {
  if (!shape) return strings.rooms.floor
  if (shape.label !== null) return shape.label
  return shape.stampType === null ? strings.rooms.walls : strings.rooms.stampNames[shape.stampType]
}

/** Gives a label a capital first letter, to start a line. */
export function capitalizeName(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1)
}

function getRegionName({ x, y }: Point): string {
  const getThird = (value: number): number =>
    Math.min(Math.floor((3 * value) / ROOM_CANVAS_SIZE), 2)
  return strings.rooms.regions[getThird(y)]?.[getThird(x)] ?? ''
}

/** Renames the items that share a name. `index` counts those items from left to right. */
function renameDuplicates(
  items: readonly NamedPoint[],
  getName: (item: NamedPoint, index: number) => string
): NamedPoint[] {
  return [...groupByKey(items, item => item.name.toLowerCase()).values()].flatMap(group =>
    group.length === 1
      ? group
      : group
          .sort((first, second) => first.x - second.x || first.y - second.y)
          .map((item, index) => ({ ...item, name: getName(item, index) }))
  )
}

/** Tells equal names apart by their region of the map, and within one region by a number. */
function createDistinctNames(items: readonly NamedPoint[]): NamesById {
  const { formatQualifiedName, formatNumberedName } = strings.rooms
  const qualifiedItems = renameDuplicates(items, item =>
    formatQualifiedName(item.name, getRegionName(item))
  )
  const numberedItems = renameDuplicates(qualifiedItems, (item, index) =>
    formatNumberedName(item.name, index + 1)
  )
  return new Map(numberedItems.map(({ id, name }) => [id, name]))
}

function listNamedPoints(shapes: readonly Shape[]): NamedPoint[] {
  return shapes
    .filter(isNamedShape)
    .map(shape => ({ id: shape.id, name: getShapeName(shape), ...getCenter(shape) }))
}

/** Names the stamps and labeled areas. A removed one is marked when a current one has its name. */
export function createShapeNames(room: Room): NamesById {
  const items = listNamedPoints(room.shapes)
  const usedNames = new Set(items.map(item => item.name.toLowerCase()))
  const removedItems = listNamedPoints(room.removedShapes).map(item =>
    usedNames.has(item.name.toLowerCase())
      ? { ...item, name: strings.rooms.formatQualifiedName(item.name, strings.rooms.removed) }
      : item
  )
  return createDistinctNames([...items, ...removedItems])
}

export function getLogName(shapeNames: NamesById, { anchor }: RoamLog): string {
  return (anchor && shapeNames.get(anchor.shapeId)) ?? getShapeName(anchor)
}

export function getLogTitle(shapeNames: NamesById, log: RoamLog): string {
  return capitalizeName(getLogName(shapeNames, log))
}

function getFloorName(room: Room, shapeNames: NamesById, log: RoamLog): string {
  const { formatFloorNear, formatFloorIn, floor } = strings.rooms
  const stamp = findNearbyStamp(room.shapes, log)
  if (stamp) return formatFloorNear(getShapeName(stamp), stamp.label !== null)
  return log.anchor ? formatFloorIn(getLogName(shapeNames, log)) : floor
}

export function createSpotTitles(room: Room, spots: readonly Spot[]): NamesById {
  const shapeNames = createShapeNames(room)
  return createDistinctNames(
    spots.map(({ key, furnitureId, lastLog }) => ({
      id: key,
      name:
        furnitureId === null
          ? getFloorName(room, shapeNames, lastLog)
          : getLogTitle(shapeNames, lastLog),
      x: lastLog.x,
      y: lastLog.y,
    }))
  )
}

/** Returns `preferredName`, or the first default name, that none of `rooms` has. */
export function getUnusedRoomName(rooms: readonly Room[], preferredName?: string): string {
  const { formatDefaultName } = strings.rooms.editor
  const usedNames = new Set(rooms.map(room => room.name.toLowerCase()))
  let roomNumber = rooms.length
  let name = preferredName ?? formatDefaultName(++roomNumber)
  while (usedNames.has(name.toLowerCase())) name = formatDefaultName(++roomNumber)
  return name
}
