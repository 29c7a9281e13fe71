import type { JSX, ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import type { Size } from '@/domain/geometry'
import { useLayoutSize } from '@/hooks/use-layout-size'

interface MeasuredViewProps {
  style?: StyleProp<ViewStyle>
  children: (size: Size) => ReactNode
}

/** Takes the remaining space, and shows its children once they are laid out for its size. */
export function MeasuredView({ style, children }: MeasuredViewProps): JSX.Element {
  const { size, isMeasured, onLayout } = useLayoutSize()
  return (
    <View onLayout={onLayout} style={[styles.view, style, !isMeasured && styles.hidden]}>
      {children(size)}
    </View>
  )
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  hidden: { opacity: 0 },
})
