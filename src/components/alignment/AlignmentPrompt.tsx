import { useMemo, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { listPromptedPhotos } from '@/domain/auto-alignment'
import type { Photo } from '@/domain/schemas'
import { useAppContext, useAppState } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { strings } from '@/i18n/strings'
import { dismissAlignmentPrompt } from '@/store/alignment-actions'
import { spacing } from '@/theme/tokens'

import { useAlignmentLauncher } from './use-alignment-launcher'
import { IconButton } from '../ui/IconButton'
import { ListGroup } from '../ui/ListGroup'
import { ListRow } from '../ui/ListRow'

interface AlignmentPromptProps {
  catId: string
  /** Oldest first. */
  photos: readonly Photo[]
}

function formatTitle(photos: readonly Photo[]): string {
  const queuedCount = photos.filter(photo => photo.alignmentStatus === 'queued').length
  if (queuedCount > 0) return strings.alignment.prompt.formatQueued(queuedCount)
  return photos.every(photo => photo.alignmentStatus === 'unsure')
    ? strings.alignment.prompt.formatUnsure(photos.length)
    : strings.alignment.prompt.formatOffer(photos.length)
}

/** Offers to align the imported photos. Captures are already framed by the camera's overlay. */
export function AlignmentPrompt({ catId, photos }: AlignmentPromptProps): JSX.Element | null {
  const context = useAppContext()
  const openAlignment = useAlignmentLauncher(catId)
  const dismissedAt = useAppState(state => state.settings.alignmentPromptDismissals[catId])
  const promptedPhotos = useMemo(
    () => listPromptedPhotos(photos, dismissedAt),
    [photos, dismissedAt]
  )
  const dismiss = useAsyncAction(() => dismissAlignmentPrompt(context, catId, promptedPhotos))
  if (promptedPhotos.length === 0) return null
  return (
    <View style={styles.prompt}>
      <ListGroup>
        <View style={styles.row}>
          <View style={styles.offer}>
            <ListRow
              icon="image-filter-center-focus"
              title={formatTitle(promptedPhotos)}
              hasChevron={false}
              onPress={() => openAlignment(promptedPhotos)}
            />
          </View>
          <IconButton icon="close" label={strings.alignment.prompt.dismiss} onPress={dismiss.run} />
        </View>
      </ListGroup>
    </View>
  )
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  offer: { flex: 1 },
})
