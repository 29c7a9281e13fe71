import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { strings } from '@/i18n/strings'
import { useTheme } from '@/theme/ThemeProvider'
import { radii, sizes, spacing } from '@/theme/tokens'

import { AlertText } from './AlertText'
import { AppText } from './AppText'

export interface FieldProps {
  label: string
  /** The label then reaches only screen readers. */
  isLabelHidden?: boolean
  isOptional?: boolean
  hint?: string
  error?: string | null
}

interface FieldFrameProps extends FieldProps {
  isActive: boolean
  children: ReactNode
}

/** The label, outline and message that every field shares. */
export function FieldFrame(props: FieldFrameProps): JSX.Element {
  const { label, isLabelHidden, isOptional, hint, error, isActive, children } = props
  const theme = useTheme()
  const accentColor = error ? theme.error : theme.primary
  const isEmphasized = isActive || Boolean(error)
  const outline = {
    backgroundColor: theme.surface,
    borderColor: isEmphasized ? accentColor : theme.outline,
    boxShadow: isEmphasized ? `0 0 0 1px ${accentColor}` : undefined,
  }

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="detailStrong">
          {label}
          {isOptional && (
            <AppText variant="detail" color="onSurfaceVariant">
              {` ${strings.common.optional}`}
            </AppText>
          )}
        </AppText>
      )}
      <View style={[styles.outline, outline]}>{children}</View>
      {error ? (
        <AlertText color="error">{error}</AlertText>
      ) : (
        hint !== undefined && (
          <AppText variant="detail" color="onSurfaceVariant">
            {hint}
          </AppText>
        )
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  outline: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
})
