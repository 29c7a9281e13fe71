import { Canvas, type SkCanvas } from '@shopify/react-native-skia'
import { useCallback, type JSX } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'

import { ROOM_CANVAS_SIZE } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { strings } from '@/i18n/strings'
import { drawRoom } from '@/rendering/room'
import { paperColors } from '@/theme/colors'
import { HANDWRITING_FONT_FAMILY, MAX_BAR_FONT_SCALE } from '@/theme/tokens'

import { DragLayer } from './DragLayer'
import { getCanvasAccessibilityProps } from './editor-accessibility'
import { RoomPaper } from './RoomPaper'
import { useEditorGesture } from './use-editor-gesture'
import type { RoomEditor } from './use-room-editor'
import { SkiaPicture } from '../ui/SkiaPicture'

/** The unselected shapes have a surface of their own, so a frame of a drag redraws only one shape. */
export function EditorCanvas({ editor, side }: { editor: RoomEditor; side: number }): JSX.Element {
  const { draft, selectedShape, mode } = editor
  const { fonts } = useAppContext()
  const scale = side / ROOM_CANVAS_SIZE
  const { gesture, preview } = useEditorGesture(editor, scale)
  const drawUnselectedShapes = useCallback(
    (canvas: SkCanvas) => drawRoom(canvas, fonts, draft.shapes, side, selectedShape),
    [fonts, draft.shapes, side, selectedShape]
  )
  return (
    <GestureDetector gesture={gesture}>
      <RoomPaper side={side} {...getCanvasAccessibilityProps(editor)}>
        <SkiaPicture width={side} height={side} draw={drawUnselectedShapes} />
        <View style={styles.layer}>
          <Canvas style={{ width: side, height: side }}>
            <DragLayer
              fonts={fonts}
              shapes={draft.shapes}
              selectedShape={selectedShape}
              hasHandles={mode === 'move'}
              revision={draft.revision}
              preview={preview}
              scale={scale}
            />
          </Canvas>
        </View>
        {draft.shapes.length === 0 && (
          <View style={styles.layer}>
            <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.hint}>
              {strings.rooms.editor.hints[mode]}
            </Text>
          </View>
        )}
      </RoomPaper>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, justifyContent: 'center', pointerEvents: 'none' },
  hint: {
    fontFamily: HANDWRITING_FONT_FAMILY,
    fontSize: 24,
    textAlign: 'center',
    color: paperColors.inkVariant,
  },
})
