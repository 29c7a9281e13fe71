import type { JSX } from 'react'
import { StyleSheet } from 'react-native'

import type { Photo } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { useErrorReporter } from '@/hooks/use-async-action'
import { strings } from '@/i18n/strings'
import { toggleFavorite } from '@/store/photo-edit-actions'
import { useTheme } from '@/theme/ThemeProvider'
import { radii, sizes } from '@/theme/tokens'

import { Icon } from '../ui/Icon'
import { ScalingPressable } from '../ui/ScalingPressable'

export function FavoriteButton({ photo }: { photo: Photo }): JSX.Element {
  const context = useAppContext()
  const theme = useTheme()
  const reportError = useErrorReporter()
  const { isFavorite } = photo
  const backgroundColor = isFavorite ? theme.primaryContainer : theme.surfaceVariant

  function handlePress(): void {
    context.services.haptics.play('selection')
    toggleFavorite(context, photo).catch(reportError)
  }

  return (
    <ScalingPressable
      role="switch"
      aria-label={strings.viewer.favorite}
      aria-checked={isFavorite}
      onPress={handlePress}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon
        name={isFavorite ? 'heart' : 'heart-outline'}
        color={isFavorite ? 'link' : 'onSurface'}
      />
    </ScalingPressable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
})
