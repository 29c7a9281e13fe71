import type { JSX } from 'react'

import { useAppState } from '@/hooks/use-app-context'
import { strings } from '@/i18n/strings'

import { Banner } from '../ui/Banner'

interface UnreadableRecordsBannerProps {
  onRestore: () => void
}

export function UnreadableRecordsBanner(props: UnreadableRecordsBannerProps): JSX.Element | null {
  const unreadableCount = useAppState(state => state.unreadableKeys.length)
  if (unreadableCount === 0) return null
  const { formatTitle, message, action } = strings.errors.unreadableRecords
  return (
    <Banner
      icon="alert-outline"
      title={formatTitle(unreadableCount)}
      message={message}
      action={{ label: action, onPress: props.onRestore }}
    />
  )
}
