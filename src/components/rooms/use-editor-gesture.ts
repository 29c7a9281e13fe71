import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import { useSharedValue, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Bounds } from '@/domain/room-bounds'
import { canAddShape } from '@/domain/room-draft'
import { getDragBounds } from '@/domain/room-drag'
import { beginShapeDrag, findTouchedShape, type Drag } from '@/domain/room-hit-testing'
import { sizes } from '@/theme/tokens'

import type { RoomEditor } from './use-room-editor'

/**
 * The bounds under the finger. It outlives the drag and applies only to the draft revision that it
 * started on, so the shape stays where it was dropped until React has rendered the edit.
 */
export interface DragPreview {
  revision: number
  /** Null for new walls. */
  shapeId: string | null
  bounds: Bounds
}

interface EditorGesture {
  gesture: PanGesture
  preview: SharedValue<DragPreview | null>
}

/** A touch that travels fewer points only selects. */
const MIN_DRAG_DISTANCE = 5

/** Tracks drags on the UI thread. React receives only the selection and the final bounds. */
export function useEditorGesture(editor: RoomEditor, scale: number): EditorGesture {
  const { draft, selectedShape, mode, dispatch, addWalls } = editor
  const { shapes, revision } = draft
  const isFull = !canAddShape(draft)
  const touchSize = sizes.touchTarget / scale
  const activeDrag = useSharedValue<Drag | null>(null)
  const preview = useSharedValue<DragPreview | null>(null)

  const selectShape = (shapeId: string | null): void => dispatch({ type: 'select', shapeId })
  const setShapeBounds = (shapeId: string, changes: Bounds): void =>
    dispatch({ type: 'update', shapeId, changes })

  const gesture = Gesture.Pan()
    .withTestId('editor-canvas')
    .minDistance(MIN_DRAG_DISTANCE)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      'worklet'
      const start = { x: x / scale, y: y / scale }
      if (mode === 'draw') {
        activeDrag.set({ type: 'draw', start })
        return
      }
      const drag = beginShapeDrag(shapes, selectedShape, start, touchSize)
      activeDrag.set(drag)
      const shape = drag?.shape ?? findTouchedShape(shapes, start, touchSize)
      scheduleOnRN(selectShape, shape?.id ?? null)
    })
    .onUpdate(({ x, y }) => {
      'worklet'
      const drag = activeDrag.get()
      if (!drag) return
      const bounds = getDragBounds(drag, { x: x / scale, y: y / scale })
      const shapeId = drag.type === 'draw' ? null : drag.shape.id
      preview.set(bounds && { revision, shapeId, bounds })
    })
    .onEnd(({ x, y }, isSuccessful) => {
      'worklet'
      const drag = activeDrag.get()
      const bounds = drag && getDragBounds(drag, { x: x / scale, y: y / scale })
      if (!drag || !bounds || !isSuccessful) {
        preview.set(null)
      } else if (drag.type === 'draw') {
        if (isFull) preview.set(null)
        scheduleOnRN(addWalls, bounds)
      } else {
        preview.set({ revision, shapeId: drag.shape.id, bounds })
        scheduleOnRN(setShapeBounds, drag.shape.id, bounds)
      }
    })

  return { gesture, preview }
}
