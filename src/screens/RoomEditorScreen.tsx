import isEqual from 'fast-deep-equal'
import { useEffect, useMemo, useState, type JSX } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { EditorCanvas } from '@/components/rooms/EditorCanvas'
import { EditorToolbar } from '@/components/rooms/EditorToolbar'
import { RoomNameButton } from '@/components/rooms/RoomNameButton'
import { StampPalette } from '@/components/rooms/StampPalette'
import { useRoomCreation } from '@/components/rooms/use-room-creation'
import { useRoomDeletion } from '@/components/rooms/use-room-deletion'
import { useRoomEditor } from '@/components/rooms/use-room-editor'
import { useDraftStorage, useStoredDraft } from '@/components/rooms/use-stored-drafts'
import { Button } from '@/components/ui/Button'
import { Screen } from '@/components/ui/Screen'
import { HeaderTextButton, ScreenHeader } from '@/components/ui/ScreenHeader'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { useDiscardGuard } from '@/components/ui/use-discard-guard'
import { getCatRooms, type Library } from '@/domain/library'
import type { RoomContent } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { useLayoutSize } from '@/hooks/use-layout-size'
import { useOverlays } from '@/hooks/use-overlays'
import { getUnusedRoomName } from '@/i18n/room-names'
import { strings } from '@/i18n/strings'
import type { RootScreenProps } from '@/navigation/types'
import { requireRoom, updateRoom } from '@/store/room-actions'
import { deleteRoomDraft } from '@/store/room-draft-actions'
import { spacing } from '@/theme/tokens'

/** The canvas stays outside the scroll view, so on a short phone it leaves space for the tools. */
const MAX_CANVAS_HEIGHT_RATIO = 0.46
const MODE_OPTIONS = (['move', 'draw'] as const).map(value => ({
  value,
  label: strings.rooms.editor.modes[value],
}))

type RoomEditorProps = RootScreenProps<'RoomEditor'>

export function RoomEditorScreen(props: RoomEditorProps): JSX.Element {
  const { catId, roomId } = props.route.params
  const storedDraft = useStoredDraft(roomId ?? catId)
  return (
    <Screen isBottomInsetHandled>
      {storedDraft === undefined ? (
        <ScreenHeader leading="close" />
      ) : (
        <RoomEditorForm {...props} storedDraft={storedDraft} />
      )}
    </Screen>
  )
}

/** Returns the content that the editor starts from when it has no stored draft. */
function getBaseContent(library: Library, params: RoomEditorProps['route']['params']): RoomContent {
  const { catId, roomId, sourceRoomId } = params
  if (roomId !== undefined) return requireRoom(library, roomId)
  const sourceRoom = sourceRoomId === undefined ? undefined : requireRoom(library, sourceRoomId)
  const name = getUnusedRoomName(getCatRooms(library, catId), sourceRoom?.name)
  return { name, shapes: sourceRoom?.shapes ?? [] }
}

function RoomEditorForm(props: RoomEditorProps & { storedDraft: RoomContent | null }): JSX.Element {
  const { navigation, route, storedDraft } = props
  const { catId, roomId } = route.params
  const draftOwnerId = roomId ?? catId
  const context = useAppContext()
  const { showToast } = useOverlays()
  const [base] = useState(() => getBaseContent(context.store.getState().library, route.params))
  const [name, setName] = useState((storedDraft ?? base).name)
  const editor = useRoomEditor((storedDraft ?? base).shapes, base.shapes)
  const { shapes } = editor.draft
  const edits = useMemo(
    () => (name === base.name && isEqual(shapes, base.shapes) ? null : { name, shapes }),
    [base, name, shapes]
  )
  useDraftStorage(draftOwnerId, edits, storedDraft !== null)
  const deleteDraft = (): void => void deleteRoomDraft(context, draftOwnerId)
  const disableDiscardGuard = useDiscardGuard(edits !== null, deleteDraft)
  const createRoom = useRoomCreation(catId)
  const confirmAndDeleteRoom = useRoomDeletion()
  const insets = useSafeAreaInsets()
  const { size, onLayout } = useLayoutSize()
  const maxCanvasSide = useWindowDimensions().height * MAX_CANVAS_HEIGHT_RATIO
  const canvasSide = Math.floor(Math.min(size.width - 2 * spacing.lg, maxCanvasSide))

  useEffect(() => {
    if (storedDraft) showToast({ message: strings.rooms.draft.restored, tone: 'info' })
  }, [showToast, storedDraft])

  const save = useAsyncAction(async () => {
    if (!navigation.isFocused()) return
    if (roomId !== undefined && edits) await updateRoom(context, roomId, edits)
    const savedRoomId = roomId ?? (await createRoom({ name, shapes }))?.id
    if (savedRoomId === undefined) return
    deleteDraft()
    disableDiscardGuard()
    // Where the stack has no room view yet, `popTo` replaces the editor with one.
    navigation.popTo('Room', { catId, roomId: savedRoomId, savedAt: Date.now() })
  })

  const deletion = useAsyncAction(async (id: string) => {
    if (!(await confirmAndDeleteRoom(id))) return
    disableDiscardGuard()
    navigation.popTo('CatDetail', { catId })
  })

  return (
    <>
      <ScreenHeader
        leading="close"
        title={<RoomNameButton name={name} onChange={setName} />}
        trailing={<HeaderTextButton label={strings.common.save} onPress={save.run} />}
      />
      <EditorCanvas editor={editor} side={canvasSide} />
      <ScrollView
        onLayout={onLayout}
        style={styles.scrollView}
        contentContainerStyle={[styles.tools, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        <EditorToolbar editor={editor} />
        <SegmentedControl
          label={strings.rooms.editor.mode}
          options={MODE_OPTIONS}
          value={editor.mode}
          onChange={editor.setMode}
        />
        <StampPalette onSelect={editor.addStamp} />
        {roomId !== undefined && (
          <Button
            variant="destructiveText"
            label={strings.rooms.editor.deleteRoom}
            onPress={() => deletion.run(roomId)}
          />
        )}
      </ScrollView>
    </>
  )
}

const styles = StyleSheet.create({
  scrollView: { marginTop: spacing.xs },
  tools: { gap: spacing.sm + 2, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
})
