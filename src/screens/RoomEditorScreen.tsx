import { useState, type JSX } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'

import { EditorCanvas } from '@/components/rooms/EditorCanvas'
import { EditorToolbar } from '@/components/rooms/EditorToolbar'
import { RoomNameButton } from '@/components/rooms/RoomNameButton'
import { StampPalette } from '@/components/rooms/StampPalette'
import { useRoomDeletion } from '@/components/rooms/use-room-deletion'
import { useRoomEditor } from '@/components/rooms/use-room-editor'
import { useRoomLimit } from '@/components/rooms/use-room-limit'
import { Button } from '@/components/ui/Button'
import { Screen } from '@/components/ui/Screen'
import { HeaderTextButton, ScreenHeader } from '@/components/ui/ScreenHeader'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { useDiscardGuard } from '@/components/ui/use-discard-guard'
import { getCatRooms } from '@/domain/library'
import type { Shape } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { useLayoutSize } from '@/hooks/use-layout-size'
import { strings } from '@/i18n/strings'
import type { RootScreenProps } from '@/navigation/types'
import { addRoom, requireRoom, updateRoom } from '@/store/room-actions'
import { spacing } from '@/theme/tokens'

const NO_SHAPES: readonly Shape[] = []
/** The canvas stays outside the scroll view, so on a short phone it leaves space for the tools. */
const MAX_CANVAS_HEIGHT_RATIO = 0.46
const MODE_OPTIONS = (['move', 'draw'] as const).map(value => ({
  value,
  label: strings.rooms.editor.modes[value],
}))

export function RoomEditorScreen(props: RootScreenProps<'RoomEditor'>): JSX.Element {
  const { navigation, route } = props
  const { catId, roomId } = route.params
  const context = useAppContext()
  const [library] = useState(context.store.getState().library)
  const room = roomId === undefined ? undefined : requireRoom(library, roomId)
  const roomCount = getCatRooms(library, catId).length
  const initialName = room?.name ?? strings.rooms.editor.formatDefaultName(roomCount + 1)
  const initialShapes = room?.shapes ?? NO_SHAPES
  const [name, setName] = useState(initialName)
  const editor = useRoomEditor(initialShapes)
  const { shapes } = editor.draft
  const hasEdits = name !== initialName || shapes !== initialShapes
  const liftGuard = useDiscardGuard(hasEdits)
  const checkRoomLimit = useRoomLimit()
  const confirmAndDeleteRoom = useRoomDeletion()
  const { size, onLayout } = useLayoutSize()
  const maxCanvasSide = useWindowDimensions().height * MAX_CANVAS_HEIGHT_RATIO
  const canvasSide = Math.floor(Math.min(size.width - 2 * spacing.lg, maxCanvasSide))

  const save = useAsyncAction(async () => {
    if (!navigation.isFocused()) return
    if (room) {
      if (hasEdits) await updateRoom(context, room.id, { name, shapes })
      liftGuard()
      navigation.goBack()
    } else if (await checkRoomLimit()) {
      const { id } = await addRoom(context, catId, { name, shapes })
      liftGuard()
      navigation.replace('Room', { catId, roomId: id })
    }
  })

  const deletion = useAsyncAction(async () => {
    if (!room || !(await confirmAndDeleteRoom(room))) return
    liftGuard()
    navigation.popTo('CatDetail', { catId })
  })

  return (
    <Screen>
      <ScreenHeader
        leading="close"
        title={<RoomNameButton name={name} onChange={setName} />}
        trailing={<HeaderTextButton label={strings.common.save} onPress={save.run} />}
      />
      <EditorCanvas editor={editor} side={canvasSide} />
      <ScrollView
        onLayout={onLayout}
        style={styles.scrollView}
        contentContainerStyle={styles.tools}
      >
        <EditorToolbar editor={editor} />
        <SegmentedControl
          label={strings.rooms.editor.mode}
          options={MODE_OPTIONS}
          value={editor.mode}
          onChange={editor.setMode}
        />
        <StampPalette onSelect={editor.addStamp} />
        {room && (
          <Button
            variant="destructiveText"
            label={strings.rooms.editor.deleteRoom}
            onPress={deletion.run}
          />
        )}
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  scrollView: { marginTop: spacing.xs },
  tools: { gap: spacing.sm + 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
})
