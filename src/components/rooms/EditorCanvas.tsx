import { Canvas, Image } from '@shopify/react-native-skia'
import { useMemo, type JSX } from 'react'
import { PixelRatio, StyleSheet, Text, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'

import { ROOM_CANVAS_SIZE } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { strings } from '@/i18n/strings'
import { createRoomImage } from '@/rendering/room'
import { paperColors } from '@/theme/colors'
import { HANDWRITING_FONT_FAMILY, MAX_BAR_FONT_SCALE } from '@/theme/tokens'

import { DragLayer } from './DragLayer'
import { getCanvasAccessibilityProps } from './editor-accessibility'
import { RoomPaper } from './RoomPaper'
import { useEditorGesture } from './use-editor-gesture'
import type { RoomEditor } from './use-room-editor'

/** The unselected shapes are one bitmap, so a frame of a drag strokes the lines of only one shape. */
export function EditorCanvas({ editor, side }: { editor: RoomEditor; side: number }): JSX.Element {
  const { draft, selectedShape, mode } = editor
  const { fonts } = useAppContext()
  const scale = side / ROOM_CANVAS_SIZE
  const { gesture, preview } = useEditorGesture(editor, scale)
  const pixelSide = PixelRatio.getPixelSizeForLayoutSize(side)
  const unselectedImage = useMemo(
    () => createRoomImage(fonts, draft.shapes, pixelSide, selectedShape),
    [fonts, draft.shapes, pixelSide, selectedShape]
  )
  return (
    <GestureDetector gesture={gesture}>
      <RoomPaper side={side} {...getCanvasAccessibilityProps(editor)}>
        <View style={styles.layer}>
          <Canvas style={{ width: side, height: side }}>
            <Image image={unselectedImage} x={0} y={0} width={side} height={side} fit="fill" />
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
