import { useReducer, useState, type Dispatch } from 'react'

import type { Bounds } from '@/domain/room-bounds'
import {
  canAddShape,
  createRoomDraft,
  getSelectedShape,
  reduceRoomDraft,
  type DraftAction,
  type RoomDraft,
} from '@/domain/room-draft'
import { createRectShape, createStampShape, MAX_SHAPE_COUNT } from '@/domain/room-shapes'
import type { Shape, StampType } from '@/domain/schemas'
import { useServices } from '@/hooks/use-app-context'
import { useOverlays } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'

type EditorMode = 'move' | 'draw'

export interface RoomEditor {
  draft: RoomDraft
  selectedShape: Shape | undefined
  mode: EditorMode
  setMode: (mode: EditorMode) => void
  dispatch: Dispatch<DraftAction>
  addWalls: (bounds: Bounds) => void
  addStamp: (stampType: StampType) => void
}

/** `savedShapes` is the first undo step when `initialShapes` come from a stored draft. */
export function useRoomEditor(
  initialShapes: readonly Shape[],
  savedShapes: readonly Shape[]
): RoomEditor {
  const { device, haptics } = useServices()
  const { showToast } = useOverlays()
  const [draft, dispatch] = useReducer(reduceRoomDraft, {
    ...createRoomDraft(initialShapes),
    undoStack: initialShapes === savedShapes ? [] : [savedShapes],
  })
  const [mode, setMode] = useState<EditorMode>(initialShapes.length === 0 ? 'draw' : 'move')

  function addShape(shape: Shape): void {
    if (canAddShape(draft)) {
      haptics.play('impact')
      dispatch({ type: 'add', shape })
    } else {
      showToast({
        message: strings.rooms.editor.formatShapeLimit(MAX_SHAPE_COUNT),
        detail: strings.rooms.editor.shapeLimitDetail,
        tone: 'error',
      })
    }
  }

  return {
    draft,
    selectedShape: getSelectedShape(draft),
    mode,
    setMode,
    dispatch,
    addWalls: bounds => addShape(createRectShape(device.createUuid(), bounds)),
    addStamp: stampType => {
      addShape(createStampShape(device.createUuid(), stampType, draft.shapes))
      setMode('move')
    },
  }
}
