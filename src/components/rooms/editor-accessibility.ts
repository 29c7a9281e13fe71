import type { AccessibilityProps } from 'react-native'

import { moveBounds, type Bounds } from '@/domain/room-bounds'
import { resizeShape } from '@/domain/room-drag'
import type { Shape } from '@/domain/schemas'
import { getShapeName } from '@/i18n/room-names'
import { strings } from '@/i18n/strings'

import type { RoomEditor } from './use-room-editor'

type ActionName = keyof typeof strings.rooms.editor.actions

/** How far one action moves or resizes a shape, in canvas units. */
const STEP = 50
const BOTTOM_RIGHT = { isLeft: false, isTop: false }
const DEFAULT_WALL_BOUNDS: Bounds = { x: 100, y: 100, w: 800, h: 800 }

/** Gives the editor's canvas a screen reader action for each of its gestures. */
export function getCanvasAccessibilityProps(editor: RoomEditor): AccessibilityProps {
  const { draft, selectedShape, dispatch, addWalls } = editor
  const { actions, formatCanvasLabel } = strings.rooms.editor

  function updateBounds(getBounds: (shape: Shape) => Bounds): void {
    if (!selectedShape) return
    dispatch({ type: 'update', shapeId: selectedShape.id, changes: getBounds(selectedShape) })
  }

  const handlers: Record<ActionName, () => void> = {
    selectNext: () => {
      const index = draft.shapes.findIndex(shape => shape === selectedShape)
      const nextShape = draft.shapes[index + 1] ?? draft.shapes[0]
      dispatch({ type: 'select', shapeId: nextShape?.id ?? null })
    },
    addWalls: () => addWalls(DEFAULT_WALL_BOUNDS),
    moveUp: () => updateBounds(shape => moveBounds(shape, { x: 0, y: -STEP })),
    moveDown: () => updateBounds(shape => moveBounds(shape, { x: 0, y: STEP })),
    moveLeft: () => updateBounds(shape => moveBounds(shape, { x: -STEP, y: 0 })),
    moveRight: () => updateBounds(shape => moveBounds(shape, { x: STEP, y: 0 })),
    enlarge: () => updateBounds(shape => resizeShape(shape, BOTTOM_RIGHT, { x: STEP, y: STEP })),
    shrink: () => updateBounds(shape => resizeShape(shape, BOTTOM_RIGHT, { x: -STEP, y: -STEP })),
  }

  return {
    accessible: true,
    role: 'img',
    'aria-label': formatCanvasLabel(
      draft.shapes.length,
      selectedShape ? getShapeName(selectedShape) : null
    ),
    accessibilityActions: Object.entries(actions).map(([name, label]) => ({ name, label })),
    onAccessibilityAction: event => handlers[event.nativeEvent.actionName as ActionName](),
  }
}
