import { Children, Fragment, type JSX, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'
import { radii, spacing } from '@/theme/tokens'

import { AppText } from './AppText'

interface ListGroupProps {
  heading?: string
  /** `ListRow` elements. */
  children: ReactNode
}

export function ListGroup({ heading, children }: ListGroupProps): JSX.Element {
  const { surface, outline } = useTheme()
  return (
    <View style={styles.section}>
      {heading !== undefined && (
        <AppText role="heading" variant="detailStrong">
          {heading}
        </AppText>
      )}
      <View style={[styles.group, { backgroundColor: surface, borderColor: outline }]}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={[styles.separator, { backgroundColor: outline }]} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  group: { borderWidth: 1, borderRadius: radii.card, overflow: 'hidden' },
  separator: { height: 1 },
})
