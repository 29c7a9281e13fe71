import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { isAwaitingAlignment } from '@/domain/auto-alignment'
import type { Photo } from '@/domain/schemas'
import { useCatTimeline } from '@/hooks/use-records'
import { useScrollOverflow } from '@/hooks/use-scroll-overflow'
import { strings } from '@/i18n/strings'
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens'

import { PrintStrip } from './PrintStrip'
import { ResultPlayer } from './ResultPlayer'
import { MascotPrints } from '../cats/MascotPrints'
import { ActionBar } from '../ui/ActionBar'
import { Button } from '../ui/Button'
import { ScreenHeader } from '../ui/ScreenHeader'

const MIN_STAGE_HEIGHT = 220
const resultStrings = strings.alignment.automatic

interface AlignmentResultProps {
  catId: string
  /** The photos that were to be aligned, oldest first. */
  photos: readonly Photo[]
}

/** Plays the aligned photos, and lists those whose status is `unsure`. */
export function AlignmentResult({ catId, photos }: AlignmentResultProps): JSX.Element {
  const navigation = useNavigation()
  const { dayOneDate, photos: catPhotos } = useCatTimeline(catId)
  const { isOverflowing, scrollProps } = useScrollOverflow()
  const finishedPhotos = photos.filter(photo => !isAwaitingAlignment(photo))
  const unsurePhotos = photos.filter(photo => photo.alignmentStatus === 'unsure')
  const alignedCount = photos.filter(photo => photo.alignment !== null).length
  const hasResult = finishedPhotos.length > 0

  function openAlignment(selectedPhotos: readonly Photo[]): void {
    navigation.navigate('Alignment', { catId, photoIds: selectedPhotos.map(({ id }) => id) })
  }

  function openUnsurePhotos(firstPhoto: Photo): void {
    openAlignment([firstPhoto, ...unsurePhotos.filter(photo => photo !== firstPhoto)])
  }

  /** The video has the cat's earlier photos too, but none that this screen left unaligned. */
  function openVideo(): void {
    const excludedPhotos = new Set(photos.filter(isAwaitingAlignment))
    const photoIds = catPhotos.filter(photo => !excludedPhotos.has(photo)).map(({ id }) => id)
    navigation.navigate('Video', { catId, photoIds })
  }

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack()
  }

  return (
    <>
      <ScreenHeader
        leading="close"
        title={alignedCount > 0 ? resultStrings.title : resultStrings.emptyTitle}
        subtitle={resultStrings.formatCounts(alignedCount, photos.length)}
      />
      <ScrollView {...scrollProps} contentContainerStyle={styles.content}>
        <View style={styles.stage}>
          {hasResult ? (
            <ResultPlayer
              key={finishedPhotos.length}
              photos={finishedPhotos}
              dayOneDate={dayOneDate}
            />
          ) : (
            <View style={styles.illustration}>
              <MascotPrints />
            </View>
          )}
        </View>
        {unsurePhotos.length > 0 && (
          <PrintStrip
            heading={resultStrings.formatUnsure(unsurePhotos.length)}
            hint={resultStrings.unsureHint}
            photos={unsurePhotos}
            dayOneDate={dayOneDate}
            onPress={openUnsurePhotos}
          />
        )}
        {hasResult && (
          <PrintStrip
            heading={resultStrings.adjustHeading}
            photos={finishedPhotos}
            dayOneDate={dayOneDate}
            onPress={photo => openAlignment([photo])}
          />
        )}
      </ScrollView>
      <ActionBar direction="row" hasDivider={isOverflowing}>
        <Button
          variant="secondary"
          label={strings.common.done}
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={closeScreen}
        />
        <Button
          icon={hasResult ? 'movie-open-outline' : 'gesture-tap'}
          label={hasResult ? resultStrings.makeVideo : resultStrings.alignManually}
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={hasResult ? openVideo : () => openAlignment(photos)}
          style={styles.mainAction}
        />
      </ActionBar>
    </>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.sm },
  stage: { flex: 1, minHeight: MIN_STAGE_HEIGHT, justifyContent: 'center' },
  illustration: { alignItems: 'center' },

  mainAction: { flex: 1, paddingHorizontal: spacing.sm },
})
