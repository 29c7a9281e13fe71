import type { JSX, ReactNode } from 'react'

import { strings } from '@/i18n/strings'

import { EmptyState } from './EmptyState'
import { IconBadge, type IconName } from './Icon'

export const STATE_ICON_SIZE = 96

interface ErrorStateProps {
  icon?: IconName
  title: string
  message: string
  onRetry?: () => void
  children?: ReactNode
}

export function ErrorState(props: ErrorStateProps): JSX.Element {
  const { icon = 'alert-circle-outline', title, message, onRetry, children } = props
  return (
    <EmptyState
      illustration={<IconBadge name={icon} size={STATE_ICON_SIZE} />}
      title={title}
      message={message}
      action={onRetry && { label: strings.common.tryAgain, onPress: onRetry }}
    >
      {children}
    </EmptyState>
  )
}
