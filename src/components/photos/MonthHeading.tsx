import { memo, type JSX } from 'react'
import { StyleSheet } from 'react-native'

import { formatElapsedTime } from '@/i18n/captions'
import { formatMonth } from '@/i18n/formats'
import { spacing } from '@/theme/tokens'

import { AppText } from '../ui/AppText'

interface MonthHeadingProps {
  takenAt: string
  dayOneDate: string
}

export const MonthHeading = memo(function MonthHeading(props: MonthHeadingProps): JSX.Element {
  const elapsedTime = formatElapsedTime(props.dayOneDate, props.takenAt)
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
