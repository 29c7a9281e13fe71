import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/**
 * Has screen readers speak `text` when it appears or changes. It replaces `aria-live`: iOS has no
 * live regions, and Android flattens a live view, which moves its text out of it.
 */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text)
  }, [text])
}
