import type { JSX } from 'react'
import { useWindowDimensions } from 'react-native'

import type { Photo } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { usePhotoImage } from '@/hooks/use-photo-image'
import { formatPhotoDay, formatPhotoLabel } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import { updatePhoto } from '@/store/photo-actions'

import { AlignmentActions } from './AlignmentActions'
import { AlignmentPanel } from './AlignmentPanel'
import { AlignmentPreview } from './AlignmentPreview'
import { EyePointEditor } from './EyePointEditor'
import { useAlignmentDraft } from './use-alignment-draft'
import { ErrorState } from '../ui/ErrorState'
import { HeaderTextButton, ScreenHeader } from '../ui/ScreenHeader'
import { useDiscardGuard } from '../ui/use-discard-guard'

const MAX_COMPACT_WINDOW_HEIGHT = 700
const COMPACT_PREVIEW_WIDTH = 92
const REGULAR_PREVIEW_WIDTH = 120

/** `unchanged` covers a skipped photo and one that was only rotated. */
export type StepOutcome = 'aligned' | 'removed' | 'unchanged'

interface AlignmentStepProps {
  photo: Photo
  dayOneDate: string
  stepIndex: number
  stepCount: number
  onFinished: (outcome: StepOutcome) => void
}

/** Aligns one photo of a sequence. It stays mounted for the next, which reuses its Skia canvas. */
export function AlignmentStep(props: AlignmentStepProps): JSX.Element {
  const { photo, dayOneDate, stepIndex, stepCount, onFinished } = props
  const context = useAppContext()
  const draft = useAlignmentDraft(photo)
  const { image, isUnreadable } = usePhotoImage(photo.id)
  const liftDiscardGuard = useDiscardGuard(draft.isEdited)
  const isCompact = useWindowDimensions().height <= MAX_COMPACT_WINDOW_HEIGHT
  const isSequence = stepCount > 1
  const hasNextPhoto = stepIndex + 1 < stepCount

  function finishStep(outcome: StepOutcome): void {
    if (!hasNextPhoto) liftDiscardGuard()
    onFinished(outcome)
  }

  const save = useAsyncAction(async () => {
    const { alignment, rotationDegrees, status } = draft
    await updatePhoto(context, photo, () => ({ alignment, rotationDegrees }))
    if (alignment !== null) finishStep('aligned')
    else finishStep(status === 'cleared' ? 'removed' : 'unchanged')
  })

  const skipButton = (
    <HeaderTextButton
      label={strings.alignment.skip}
      isDisabled={save.isRunning}
      onPress={() => finishStep('unchanged')}
    />
  )
  const preview = (
    <AlignmentPreview
      image={image}
      imageSize={photo}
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
        trailing={isSequence && skipButton}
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
            isSaving={save.isRunning}
            onSave={save.run}
          />
        </>
      )}
    </>
  )
}
