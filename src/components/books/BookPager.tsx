import { useEffect, useEffectEvent, useMemo, useRef, useState, type JSX } from 'react'
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native'

import { getPageCount } from '@/domain/book'
import { clampValue } from '@/domain/geometry'
import { joinDetails } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import { getBookPage, type BookContent } from '@/rendering/book-pages'
import { spacing } from '@/theme/tokens'

import { BookPageImage } from './BookPageImage'
import { AppText } from '../ui/AppText'
import { IconButton } from '../ui/IconButton'
import { ScalingPressable } from '../ui/ScalingPressable'

interface BookPagerProps {
  content: BookContent
  pageWidth: number
  /** The space between two pages. */
  pageGap: number
  initialPageIndex?: number
  /** Makes each page a button. Without it, the pager has previous and next buttons. */
  onPagePress?: (pageIndex: number) => void
}

function formatPageName(pageIndex: number): string {
  const { cover, formatPage } = strings.books.preview
  return pageIndex === 0 ? cover : formatPage(pageIndex)
}

/** A row of pages across the window, which snaps to center one of them. */
export function BookPager(props: BookPagerProps): JSX.Element {
  const { content, pageWidth, pageGap, initialPageIndex = 0, onPagePress } = props
  const listRef = useRef<FlatList<number>>(null)
  const [scrolledIndex, setScrolledIndex] = useState(initialPageIndex)
  const pageCount = getPageCount(content.photos.length)
  const pageIndices = useMemo(
    () => Array.from({ length: pageCount }, (_, index) => index),
    [pageCount]
  )
  const currentIndex = clampValue(scrolledIndex, 0, pageCount - 1)
  const itemWidth = pageWidth + pageGap
  const sidePadding = (useWindowDimensions().width - itemWidth) / 2
  const text = strings.books.preview

  // A resized window changes every page's offset.
  const centerCurrentPage = useEffectEvent(() =>
    listRef.current?.scrollToIndex({ index: currentIndex, animated: false })
  )
  useEffect(() => centerCurrentPage(), [itemWidth])

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setScrolledIndex(Math.round(nativeEvent.contentOffset.x / itemWidth))
  }

  function scrollToPage(index: number): void {
    listRef.current?.scrollToIndex({ index })
  }

  function renderPage({ item: pageIndex }: { item: number }): JSX.Element {
    const image = <BookPageImage page={getBookPage(content, pageIndex)} width={pageWidth} />
    const itemProps = {
      'aria-label': formatPageName(pageIndex),
      style: [styles.item, { width: itemWidth }],
    }
    return onPagePress ? (
      <ScalingPressable
        {...itemProps}
        accessibilityHint={text.openHint}
        onPress={() => onPagePress(pageIndex)}
      >
        {image}
      </ScalingPressable>
    ) : (
      <View {...itemProps} accessible role="img" tabIndex={0}>
        {image}
      </View>
    )
  }

  const position = (
    <AppText
      variant={onPagePress ? 'caption' : 'detail'}
      color="onSurfaceVariant"
      isCentered
      style={styles.position}
    >
      {joinDetails(formatPageName(currentIndex), text.formatPosition(currentIndex + 1, pageCount))}
    </AppText>
  )

  return (
    <View>
      <FlatList
        ref={listRef}
        horizontal
        data={pageIndices}
        keyExtractor={String}
        renderItem={renderPage}
        getItemLayout={(_, index) => ({ index, length: itemWidth, offset: index * itemWidth })}
        initialScrollIndex={initialPageIndex}
        initialNumToRender={onPagePress ? 4 : 1}
        windowSize={3}
        snapToInterval={itemWidth}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        onScroll={trackScroll}
        scrollEventThrottle={32}
        contentContainerStyle={{ paddingHorizontal: sidePadding }}
      />
      {onPagePress ? (
        position
      ) : (
        <View style={styles.controls}>
          <IconButton
            icon="chevron-left"
            variant="tonal"
            label={text.previousPage}
            isDisabled={currentIndex === 0}
            onPress={() => scrollToPage(currentIndex - 1)}
          />
          {position}
          <IconButton
            icon="chevron-right"
            variant="tonal"
            label={text.nextPage}
            isDisabled={currentIndex === pageCount - 1}
            onPress={() => scrollToPage(currentIndex + 1)}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  item: { alignItems: 'center', paddingVertical: spacing.md - 2 },
  position: { flexShrink: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
})
