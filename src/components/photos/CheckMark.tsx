import type { JSX } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'
import { radii } from '@/theme/tokens'

import { Icon } from '../ui/Icon'

interface CheckMarkProps {
  isChecked: boolean
  style?: StyleProp<ViewStyle>
}

/** Shows whether a photo is selected. Its parent is the checkbox. */
export function CheckMark({ isChecked, style }: CheckMarkProps): JSX.Element {
  const { primary } = useTheme()
  const checkedColors = { backgroundColor: primary, borderColor: primary }
  return (
    <View style={[styles.circle, style, isChecked && checkedColors]}>
      {isChecked && <Icon name="check-bold" size={15} color="onPrimary" />}
    </View>
  )
}

const styles = StyleSheet.create({
  circle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: '#948C82',
  },
})
