import type { JSX } from 'react'
import { useWindowDimensions } from 'react-native'

import type { Photo } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { usePhotoImage } from '@/hooks/use-photo-image'
import { formatPhotoDay, formatPhotoLabel } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import { saveAlignment } from '@/store/alignment-actions'
import { updatePhoto } from '@/store/photo-actions'
import { setViewPreferences } from '@/store/settings-actions'

import { AlignmentActions } from './AlignmentActions'
import { AlignmentPanel } from './AlignmentPanel'
import { AlignmentPreview } from './AlignmentPreview'
import { EyePointEditor } from './EyePointEditor'
import { useAlignmentDraft } from './use-alignment-draft'
import { ErrorState } from '../ui/ErrorState'
import { IconButton } from '../ui/IconButton'
import { HeaderTextButton, ScreenHeader } from '../ui/ScreenHeader'
import { useConfirmation } from '../ui/use-confirmation'
import { useDiscardGuard } from '../ui/use-discard-guard'

const MAX_COMPACT_WINDOW_HEIGHT = 700
const COMPACT_PREVIEW_WIDTH = 92
const REGULAR_PREVIEW_WIDTH = 120

/** `unchanged` covers a photo that was skipped, only rotated, or kept as it is. */
export type StepOutcome = 'aligned' | 'removed' | 'unchanged'

interface AlignmentStepProps {
  photo: Photo
  dayOneDate: string
  stepIndex: number
  stepCount: number
  /** Disables the controls that go to another photo. */
  isLocked: boolean
  onFinished: (outcome: StepOutcome) => void
  onPrevious: () => void
}

/** Aligns one photo of a sequence. It stays mounted for the next, which reuses its Skia canvas. */
export function AlignmentStep(props: AlignmentStepProps): JSX.Element {
  const { photo, dayOneDate, stepIndex, stepCount, isLocked, onFinished, onPrevious } = props
  const context = useAppContext()
  const draft = useAlignmentDraft(photo)
  const { image, isUnreadable } = usePhotoImage(photo.id)
  const disableDiscardGuard = useDiscardGuard(draft.isEdited)
  const requestConfirmation = useConfirmation()
  const isCompact = useWindowDimensions().height <= MAX_COMPACT_WINDOW_HEIGHT
  const isSequence = stepCount > 1
  const hasNextPhoto = stepIndex + 1 < stepCount

  function finishStep(outcome: StepOutcome): void {
    if (!hasNextPhoto) disableDiscardGuard()
    onFinished(outcome)
  }

  const save = useAsyncAction(async () => {
    const { result, status, isScaleMatched, isScaleMatchingEdited } = draft
    const { alignment, rotationDegrees } = result
    if (status === 'empty') await updatePhoto(context, photo, () => ({ rotationDegrees }))
    else await saveAlignment(context, photo, result)
    if (alignment === null) return finishStep(status === 'cleared' ? 'removed' : 'unchanged')
    if (isScaleMatchingEdited) setViewPreferences(context, { isScaleMatched })
    finishStep('aligned')
  })

  const goToPrevious = useAsyncAction(async () => {
    const confirmation = { ...strings.common.discard, isDestructive: true }
    if (!draft.isEdited || (await requestConfirmation(confirmation))) onPrevious()
  })

  const sequenceButtons = (
    <>
      {stepIndex > 0 && (
        <IconButton
          icon="skip-previous"
          label={strings.alignment.previous}
          isDisabled={isLocked || save.isRunning}
          onPress={goToPrevious.run}
        />
      )}
      <HeaderTextButton
        label={strings.alignment.skip}
        isDisabled={isLocked || save.isRunning}
        onPress={() => finishStep('unchanged')}
      />
    </>
  )
  const preview = (
    <AlignmentPreview
      image={image}
      photo={photo}
      title={formatPhotoDay(dayOneDate, photo.takenAt)}
      width={isCompact ? COMPACT_PREVIEW_WIDTH : REGULAR_PREVIEW_WIDTH}
      draft={draft}
    />
  )
  const { message, detail } = strings.errors.unreadablePhoto

  return (
    <>
      <ScreenHeader
        leading="close"
        title={strings.alignment.title}
        subtitle={isSequence ? strings.alignment.formatPosition(stepIndex + 1, stepCount) : null}
        trailing={isSequence && sequenceButtons}
      />
      {isUnreadable ? (
        <ErrorState icon="image-broken-variant" title={message} message={detail} />
      ) : (
        <>
          <EyePointEditor
            photo={photo}
            label={formatPhotoLabel(dayOneDate, photo.takenAt)}
            draft={draft}
          />
          <AlignmentPanel draft={draft} preview={preview} />
          <AlignmentActions
            draft={draft}
            hasNextPhoto={hasNextPhoto}
            isLocked={isLocked}
            isSaving={save.isRunning}
            onSave={save.run}
          />
        </>
      )}
    </>
  )
}
