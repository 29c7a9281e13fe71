import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import type { BookPage } from '@/rendering/book-pages'
import { BOOK_COLORS } from '@/theme/book-themes'
import { shadows } from '@/theme/tokens'

import { BookPageImage } from './BookPageImage'

const SPINE_WIDTH = 7

/** A closed book: its cover page with a spine. `width` includes the spine. */
export function BookCover({ page, width }: { page: BookPage; width: number }): JSX.Element {
  return (
    <View style={styles.book}>
      <View style={[styles.spine, { backgroundColor: BOOK_COLORS[page.theme].spine }]} />
      <BookPageImage page={page} width={width - SPINE_WIDTH} />
    </View>
  )
}

const styles = StyleSheet.create({
  book: { flexDirection: 'row' },
  spine: {
    width: SPINE_WIDTH,
    borderTopLeftRadius: 4,
    borderBottomLeftRadius: 4,
    boxShadow: shadows.print,
  },
})
