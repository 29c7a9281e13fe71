import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { strings } from '@/i18n/strings'
import type { CoverPage } from '@/rendering/book-pages'
import { spacing } from '@/theme/tokens'

import { BookCover } from './BookCover'

const WIDTH = 172

/** The illustration of the empty Books tab: a cover with the mascot and the cat's name. */
export function SampleBook({ catName }: { catName: string }): JSX.Element {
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
      <BookCover page={page} width={WIDTH} />
    </View>
  )
}

const styles = StyleSheet.create({
  tilted: { marginVertical: spacing.sm, transform: [{ rotate: '-4deg' }] },
})
