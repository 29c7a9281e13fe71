import { createLogAnchor } from '@/domain/log-anchors'

import { createId, createLog } from './library'

/** Returns a sofa that covers the canvas from (100, 100) to (400, 240). */
export function createShape(fields = {}) {
  const bounds = { x: 100, y: 100, w: 300, h: 140 }
  const defaults = { kind: 'stamp', stampType: 'sofa', rotationDegrees: 0, label: null }
  return { id: createId(), ...defaults, ...bounds, ...fields }
}

/** Returns a log that is anchored to `shape` at the `x` and `y` of `fields`. */
export function createLogOnShape(shape, fields) {
  return createLog({ ...fields, anchor: createLogAnchor(shape, fields) })
}
