import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { sizes, spacing } from '@/theme/tokens'

import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { ScalingPressable } from './ScalingPressable'

export interface ListRowProps {
  title: string
  detail?: string
  /** Shown at the trailing edge, or under the title when both do not fit on one line. */
  value?: string
  icon?: IconName
  /** Shown after the text, such as a switch. */
  trailing?: ReactNode
  onPress?: () => void
  hasChevron?: boolean
  isDestructive?: boolean
}

export function ListRow({
  title,
  detail,
  value,
  icon,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  isDestructive = false,
}: ListRowProps): JSX.Element {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'error' : 'onSurfaceVariant'} />}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText color={isDestructive ? 'error' : 'onSurface'} style={styles.shrinkable}>
            {title}
          </AppText>
          {value !== undefined && (
            <AppText color="onSurfaceVariant" numberOfLines={1} style={styles.shrinkable}>
              {value}
            </AppText>
          )}
        </View>
        {detail !== undefined && (
          <AppText variant="detail" color="onSurfaceVariant">
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={22} color="onSurfaceVariant" />}
    </>
  )
  if (!onPress) return <View style={styles.row}>{content}</View>
  const label = [title, detail, value].filter(text => text !== undefined).join(', ')
  return (
    <ScalingPressable aria-label={label} onPress={onPress} style={styles.row}>
      {content}
    </ScalingPressable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrinkable: { flexShrink: 1 },
})
