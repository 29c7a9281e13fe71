import type { JSX } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { strings } from '@/i18n/strings'
import type { CoverPage } from '@/rendering/book-pages'

import { BookCover } from './BookCover'

const MAX_WIDTH = 172
const WIDTH_TO_WINDOW_HEIGHT_RATIO = 0.2

/** The illustration of the empty Books tab: a cover with the mascot and the cat's name. */
export function SampleBook({ catName }: { catName: string }): JSX.Element {
  const { height } = useWindowDimensions()
  const page: CoverPage = {
    kind: 'cover',
    title: strings.books.empty.sampleTitle,
    theme: 'blush',
    dateRange: null,
    dedication: null,
    prints: [{ photo: null, caption: { title: catName, date: null } }],
    hasWatermark: false,
  }
  return (
    <View style={styles.tilted}>
      <BookCover
        page={page}
        width={Math.round(Math.min(MAX_WIDTH, height * WIDTH_TO_WINDOW_HEIGHT_RATIO))}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  tilted: { transform: [{ rotate: '-4deg' }] },
})
