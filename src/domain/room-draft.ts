import { MAX_SHAPE_COUNT, rotateShape } from './room-shapes'
import type { Shape } from './schemas'

/** The shapes in the editor, with their undo history. */
export interface RoomDraft {
  shapes: readonly Shape[]
  undoStack: readonly (readonly Shape[])[]
  redoStack: readonly (readonly Shape[])[]
  selectedShapeId: string | null
  /** For each result of a turn, the shape before that run of turns. */
  rotationOrigins: ReadonlyMap<Shape, Shape>
  /** Increases whenever `shapes` changes, also by undo and redo. */
  revision: number
}

export type DraftAction =
  | { type: 'select'; shapeId: string | null }
  | { type: 'add'; shape: Shape }
  | { type: 'update'; shapeId: string; changes: Partial<Shape> }
  | { type: 'rotate'; shapeId: string }
  | { type: 'delete'; shapeId: string }
  | { type: 'undo' }
  | { type: 'redo' }

export function createRoomDraft(shapes: readonly Shape[]): RoomDraft {
  return {
    shapes,
    undoStack: [],
    redoStack: [],
    selectedShapeId: null,
    rotationOrigins: new Map(),
    revision: 0,
  }
}

export function getSelectedShape(draft: RoomDraft): Shape | undefined {
  return draft.shapes.find(shape => shape.id === draft.selectedShapeId)
}

export function canAddShape(draft: RoomDraft): boolean {
  return draft.shapes.length < MAX_SHAPE_COUNT
}

function commitShapes(draft: RoomDraft, shapes: readonly Shape[]): RoomDraft {
  const undoStack = [...draft.undoStack, draft.shapes]
  return { ...draft, shapes, undoStack, redoStack: [], revision: draft.revision + 1 }
}

function updateShape(draft: RoomDraft, shapeId: string, changes: Partial<Shape>): RoomDraft {
  const shape = draft.shapes.find(({ id }) => id === shapeId)
  const changedKeys = Object.keys(changes) as (keyof Shape)[]
  if (!shape || changedKeys.every(key => changes[key] === shape[key])) return draft
  return commitShapes(
    draft,
    draft.shapes.map(other => (other === shape ? { ...shape, ...changes } : other))
  )
}

function rotateDraftShape(draft: RoomDraft, shapeId: string): RoomDraft {
  const shape = draft.shapes.find(({ id }) => id === shapeId)
  if (!shape) return draft
  const origin = draft.rotationOrigins.get(shape) ?? shape
  const rotatedShape = rotateShape(shape, origin)
  const shapes = draft.shapes.map(other => (other === shape ? rotatedShape : other))
  const rotationOrigins = new Map(draft.rotationOrigins).set(rotatedShape, origin)
  return { ...commitShapes(draft, shapes), rotationOrigins }
}

function deleteShape(draft: RoomDraft, shapeId: string): RoomDraft {
  const shapes = draft.shapes.filter(({ id }) => id !== shapeId)
  return shapes.length === draft.shapes.length ? draft : commitShapes(draft, shapes)
}

function undoEdit(draft: RoomDraft): RoomDraft {
  const shapes = draft.undoStack.at(-1)
  if (!shapes) return draft
  const undoStack = draft.undoStack.slice(0, -1)
  const redoStack = [...draft.redoStack, draft.shapes]
  return { ...draft, shapes, undoStack, redoStack, revision: draft.revision + 1 }
}

function redoEdit(draft: RoomDraft): RoomDraft {
  const shapes = draft.redoStack.at(-1)
  if (!shapes) return draft
  return { ...commitShapes(draft, shapes), redoStack: draft.redoStack.slice(0, -1) }
}

/** An action that changes no shape adds no undo step. Unchanged shapes keep their identity. */
export function reduceRoomDraft(draft: RoomDraft, action: DraftAction): RoomDraft {
  switch (action.type) {
    case 'select':
      if (action.shapeId === draft.selectedShapeId) return draft
      return { ...draft, selectedShapeId: action.shapeId }
    case 'add':
      if (!canAddShape(draft)) return draft
      return {
        ...commitShapes(draft, [...draft.shapes, action.shape]),
        selectedShapeId: action.shape.id,
      }
    case 'update':
      return updateShape(draft, action.shapeId, action.changes)
    case 'rotate':
      return rotateDraftShape(draft, action.shapeId)
    case 'delete':
      return deleteShape(draft, action.shapeId)
    case 'undo':
      return undoEdit(draft)
    case 'redo':
      return redoEdit(draft)
  }
}
