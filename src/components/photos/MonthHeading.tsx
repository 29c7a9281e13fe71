import { memo, type JSX } from 'react'
import { StyleSheet } from 'react-native'

import type { Cat } from '@/domain/schemas'
import { formatAge } from '@/i18n/ages'
import { formatMonth } from '@/i18n/formats'
import { spacing } from '@/theme/tokens'

import { AppText } from '../ui/AppText'

interface MonthHeadingProps {
  cat: Cat
  takenAt: string
  dayOneDate: string
}

export const MonthHeading = memo(function MonthHeading(props: MonthHeadingProps): JSX.Element {
  const elapsedTime = formatAge(props, props.takenAt)
  return (
    <AppText role="heading" variant="detailStrong" style={styles.heading}>
      {formatMonth(props.takenAt)}
      {elapsedTime !== null && (
        <AppText variant="detail" color="onSurfaceVariant">
          {` · ${elapsedTime}`}
        </AppText>
      )}
    </AppText>
  )
})

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
})
