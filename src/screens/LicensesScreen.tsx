import type { JSX } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { Screen } from '@/components/ui/Screen'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { strings } from '@/i18n/strings'
import { spacing } from '@/theme/tokens'

export function LicensesScreen(): JSX.Element {
  return (
    <Screen>
      <ScreenHeader title={strings.licenses.title} />
      <ScrollView contentContainerStyle={styles.content}>
        {strings.licenses.groups.map(({ heading, credits }) => (
          <ListGroup key={heading} heading={heading}>
            {credits.map(credit => (
              <ListRow key={credit.title} {...credit} />
            ))}
          </ListGroup>
        ))}
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.sm },
})
