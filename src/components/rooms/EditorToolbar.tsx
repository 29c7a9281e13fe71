import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Shape } from '@/domain/schemas'
import { MAX_SHAPE_LABEL_LENGTH } from '@/domain/text'
import { useAsyncAction } from '@/hooks/use-async-action'
import { strings } from '@/i18n/strings'

import type { RoomEditor } from './use-room-editor'
import { Chip } from '../ui/Chip'
import { IconButton } from '../ui/IconButton'
import { useTextPrompt } from '../ui/use-text-prompt'

export function EditorToolbar({ editor }: { editor: RoomEditor }): JSX.Element {
  const { draft, selectedShape: shape, dispatch } = editor
  const editorStrings = strings.rooms.editor
  const promptForText = useTextPrompt()

  const editLabel = useAsyncAction(async ({ id, label }: Shape) => {
    const text = await promptForText({
      label: editorStrings.label,
      initialText: label ?? '',
      maxLength: MAX_SHAPE_LABEL_LENGTH,
      placeholder: editorStrings.labelPlaceholder,
      isOptional: true,
    })
    if (text === undefined) return
    dispatch({ type: 'update', shapeId: id, changes: { label: text || null } })
  })

  return (
    <View style={styles.toolbar}>
      <View style={styles.group}>
        <IconButton
          variant="tonal"
          icon="undo"
          label={editorStrings.undo}
          isDisabled={draft.undoStack.length === 0}
          onPress={() => dispatch({ type: 'undo' })}
        />
        <IconButton
          variant="tonal"
          icon="redo"
          label={editorStrings.redo}
          isDisabled={draft.redoStack.length === 0}
          onPress={() => dispatch({ type: 'redo' })}
        />
      </View>
      <View style={styles.group}>
        <IconButton
          variant="tonal"
          icon="rotate-right"
          label={editorStrings.rotate}
          isDisabled={!shape}
          onPress={() => shape && dispatch({ type: 'rotate', shapeId: shape.id })}
        />
        <Chip
          label={editorStrings.label}
          isDisabled={!shape}
          onPress={() => shape && editLabel.run(shape)}
        />
        <IconButton
          variant="tonal"
          icon="trash-can-outline"
          label={editorStrings.deleteShape}
          isDisabled={!shape}
          onPress={() => shape && dispatch({ type: 'delete', shapeId: shape.id })}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', justifyContent: 'space-between' },
  group: { flexDirection: 'row', alignItems: 'center', gap: 6 },
})
