import type { JSX } from 'react'
import { StyleSheet } from 'react-native'

import { MAX_ROOM_NAME_LENGTH } from '@/domain/text'
import { useAsyncAction } from '@/hooks/use-async-action'
import { strings } from '@/i18n/strings'
import { MAX_BAR_FONT_SCALE, sizes } from '@/theme/tokens'

import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { ScalingPressable } from '../ui/ScalingPressable'
import { useTextPrompt } from '../ui/use-text-prompt'

interface RoomNameButtonProps {
  name: string
  onChange: (name: string) => void
}

/** The editor's title, which opens a prompt for the room's name. */
export function RoomNameButton({ name, onChange }: RoomNameButtonProps): JSX.Element {
  const promptForText = useTextPrompt()
  const editName = useAsyncAction(async () => {
    const text = await promptForText({
      label: strings.rooms.editor.name,
      initialText: name,
      maxLength: MAX_ROOM_NAME_LENGTH,
    })
    if (text !== undefined) onChange(text)
  })
  return (
    <ScalingPressable
      aria-label={strings.rooms.editor.formatRename(name)}
      onPress={() => editName.run()}
      style={styles.button}
    >
      <AppText
        variant="header"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.name}
      >
        {name}
      </AppText>
      <Icon name="pencil-outline" size={18} color="onSurfaceVariant" />
    </ScalingPressable>
  )
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
})
