import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { getDayOneDate } from '@/domain/day-count'
import { getCatPhotos, getCats } from '@/domain/library'
import { sampleEvenly } from '@/domain/record-lists'
import { useAppState } from '@/hooks/use-app-context'
import { formatPhotoDay } from '@/i18n/captions'

import { MascotPrints } from '../cats/MascotPrints'
import { SmallPrint } from '../photos/SmallPrint'

const PRINT_COUNT = 3

/** Three of the user's own prints, or the mascot's until a cat has that many. */
export function UnlockArtwork(): JSX.Element {
  const library = useAppState(state => state.library)
  const cat = getCats(library).find(({ id }) => getCatPhotos(library, id).length >= PRINT_COUNT)
  const photos = cat ? getCatPhotos(library, cat.id) : []
  const dayOneDate = cat ? getDayOneDate(cat, photos) : null
  return (
    <View aria-hidden style={styles.row}>
      {dayOneDate === null ? (
        <MascotPrints maxWidth={240} />
      ) : (
        sampleEvenly(photos, PRINT_COUNT).map((photo, index) => (
          <View key={photo.id} style={[styles.first, styles.middle, styles.last][index]}>
            <SmallPrint
              photo={photo}
              title={index === 1 ? formatPhotoDay(dayOneDate, photo.takenAt) : ''}
              width={index === 1 ? 106 : 94}
            />
          </View>
        ))
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  first: { transform: [{ rotate: '-9deg' }] },
  middle: { zIndex: 1, marginHorizontal: -18, marginBottom: 4 },
  last: { transform: [{ rotate: '9deg' }] },
})
