import { useState, type JSX } from 'react'

import { strings } from '@/i18n/strings'

import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'

const COLLAPSED_NAME_COUNT = 3

interface PhotoNamesBannerProps {
  names: readonly string[]
  formatTitle: (count: number) => string
}

/** Names the photos that a backup or a restore skipped. */
export function PhotoNamesBanner({
  names,
  formatTitle,
}: PhotoNamesBannerProps): JSX.Element | null {
  const [isExpanded, setIsExpanded] = useState(false)
  if (names.length === 0) return null
  const visibleNames = isExpanded ? names : names.slice(0, COLLAPSED_NAME_COUNT)
  return (
    <>
      <Banner
        icon="image-broken-variant"
        title={formatTitle(names.length)}
        message={visibleNames.map(name => `•\u00a0${name}`).join('\n')}
      />
      {visibleNames.length < names.length && (
        <Button
          variant="text"
          label={strings.backup.formatShowAll(names.length)}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  )
}
