import type { JSX } from 'react'

import { joinDetails } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import { getPageHeight } from '@/rendering/book-layout'
import { countBookPages, getBookPage, getPageKind, type BookContent } from '@/rendering/book-pages'
import { spacing } from '@/theme/tokens'

import { BookPageImage } from './BookPageImage'
import { Pager } from '../ui/Pager'
import { ScalingPressable } from '../ui/ScalingPressable'

interface CurrentPage {
  content: BookContent
  pageIndex: number
}

interface BookPagerProps extends CurrentPage {
  pageWidth: number
  /** The space between two pages. */
  pageGap: number
  onIndexChange: (pageIndex: number) => void
  /** Makes each page a button. Without it, the pager is one adjustable control. */
  onPagePress?: (pageIndex: number) => void
}

function formatPageName({ content, pageIndex }: CurrentPage): string {
  const { cover, closingPage, formatPage } = strings.books.preview
  const names = { cover, inner: formatPage(pageIndex), closing: closingPage }
  return names[getPageKind(content, pageIndex)]
}

function formatPosition({ content, pageIndex }: CurrentPage): string {
  return strings.books.preview.formatPosition(pageIndex + 1, countBookPages(content))
}

export function BookPager(props: BookPagerProps): JSX.Element {
  const { content, pageWidth, pageGap, onIndexChange, onPagePress } = props

  function renderPage(pageIndex: number): JSX.Element {
    const image = <BookPageImage page={getBookPage(content, pageIndex)} width={pageWidth} />
    if (!onPagePress) return image
    return (
      <ScalingPressable
        aria-label={formatPageName({ content, pageIndex })}
        accessibilityHint={strings.books.preview.openHint}
        onPress={() => onPagePress(pageIndex)}
      >
        {image}
      </ScalingPressable>
    )
  }

  return (
    <Pager
      index={props.pageIndex}
      pageCount={countBookPages(content)}
      pageWidth={pageWidth + pageGap}
      height={getPageHeight(pageWidth) + 2 * spacing.md}
      renderPage={renderPage}
      onIndexChange={onIndexChange}
      accessibility={
        onPagePress ? undefined : { label: formatPageName(props), valueText: formatPosition(props) }
      }
    />
  )
}

/** Formats "Cover · 1 of 4". */
export function formatCurrentPage(page: CurrentPage): string {
  return joinDetails(formatPageName(page), formatPosition(page))
}
