import { useState, type JSX } from 'react'
import { StyleSheet } from 'react-native'

import { ActionBar } from '@/components/ui/ActionBar'
import { AppText } from '@/components/ui/AppText'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { MeasuredView } from '@/components/ui/MeasuredView'
import { Screen } from '@/components/ui/Screen'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { useDiscardGuard } from '@/components/ui/use-discard-guard'
import { CropMask } from '@/components/viewer/CropMask'
import { usePhoto } from '@/components/viewer/use-photo'
import { ZoomablePhoto } from '@/components/viewer/ZoomablePhoto'
import { CENTER_CROP, getPrintFraming, type Framing } from '@/domain/crop'
import { addQuarterTurn, type Size } from '@/domain/geometry'
import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { strings } from '@/i18n/strings'
import type { RootScreenProps } from '@/navigation/types'
import { cropPhoto } from '@/store/photo-edit-actions'
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '@/theme/tokens'

export function PhotoCropScreen({ navigation, route }: RootScreenProps<'PhotoCrop'>): JSX.Element {
  const context = useAppContext()
  const photo = usePhoto(route.params.catId, route.params.photoId)
  // Fixed at mount, because automatic alignment can change the stored photo meanwhile.
  const [initialFraming] = useState(() => getPrintFraming(photo))
  const [editedFraming, setEditedFraming] = useState<Framing | null>(null)
  const [resetCount, setResetCount] = useState(0)
  const framing = editedFraming ?? initialFraming
  const { rotationDegrees } = framing
  const disableDiscardGuard = useDiscardGuard(editedFraming !== null)
  const cropStrings = strings.viewer.crop

  const saveCrop = useAsyncAction(async () => {
    await cropPhoto(context, photo, framing)
    disableDiscardGuard()
    if (navigation.isFocused()) navigation.goBack()
  })

  function resetCrop(): void {
    setEditedFraming({ rotationDegrees, crop: CENTER_CROP })
    setResetCount(count => count + 1)
  }

  function rotateFraming(): void {
    setEditedFraming({ ...framing, rotationDegrees: addQuarterTurn(rotationDegrees) })
  }

  function renderStage(size: Size): JSX.Element {
    const side = Math.min(size.width, size.height) - 2 * spacing.lg
    return (
      <ZoomablePhoto
        key={`${side} ${rotationDegrees} ${resetCount}`}
        photo={photo}
        framing={framing}
        stageSize={size}
        viewSize={{ width: side, height: side }}
        fit="cover"
        label={cropStrings.label}
        onCropChange={crop => setEditedFraming({ rotationDegrees, crop })}
      >
        <CropMask stageSize={size} side={side} />
      </ZoomablePhoto>
    )
  }

  const buttonProps = { variant: 'tonal', size: sizes.control } as const
  return (
    <Screen>
      <ScreenHeader leading="close" title={cropStrings.title} />
      <MeasuredView>{renderStage}</MeasuredView>
      <AppText
        variant="detail"
        color="onSurfaceVariant"
        isCentered
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.hint}
      >
        {photo.alignment ? cropStrings.alignedHint : cropStrings.hint}
      </AppText>
      <ActionBar direction="row">
        <IconButton
          {...buttonProps}
          icon="rotate-right"
          label={strings.viewer.rotate}
          onPress={rotateFraming}
        />
        <Button
          variant="secondary"
          label={cropStrings.reset}
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={resetCrop}
        />
        <Button
          label={strings.common.save}
          maxFontScale={MAX_BAR_FONT_SCALE}
          isBusy={saveCrop.isRunning}
          onPress={saveCrop.run}
          style={styles.save}
        />
      </ActionBar>
    </Screen>
  )
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  save: { flex: 1 },
})
