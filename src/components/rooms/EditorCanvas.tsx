import { Canvas } from '@shopify/react-native-skia'
import type { JSX } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'

import { ROOM_CANVAS_SIZE } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { strings } from '@/i18n/strings'
import { paperColors } from '@/theme/colors'
import { HANDWRITING_FONT_FAMILY, MAX_BAR_FONT_SCALE } from '@/theme/tokens'

import { getCanvasAccessibilityProps } from './editor-accessibility'
import { EditorScene } from './EditorScene'
import { RoomPaper } from './RoomPaper'
import { useEditorGesture } from './use-editor-gesture'
import type { RoomEditor } from './use-room-editor'

export function EditorCanvas({ editor, side }: { editor: RoomEditor; side: number }): JSX.Element {
  const { draft, selectedShape, mode } = editor
  const { fonts } = useAppContext()
  const scale = side / ROOM_CANVAS_SIZE
  const { gesture, preview } = useEditorGesture(editor, scale)
  return (
    <GestureDetector gesture={gesture}>
      <RoomPaper side={side} {...getCanvasAccessibilityProps(editor)}>
        <View style={styles.layer}>
          <Canvas style={{ width: side, height: side }}>
            <EditorScene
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
