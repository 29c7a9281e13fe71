import type { ComponentProps, JSX } from 'react'

import { AppText } from './AppText'
import { useAnnouncement } from './use-announcement'

interface AlertTextProps extends ComponentProps<typeof AppText> {
  children: string
}

/** A message that screen readers speak when it appears. On a phone the role alone is silent. */
export function AlertText(props: AlertTextProps): JSX.Element {
  useAnnouncement(props.children)
  // eslint-disable-next-line no-restricted-syntax -- The line above announces it.
  return <AppText role="alert" variant="detail" {...props} />
}
