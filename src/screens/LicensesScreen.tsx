import { FlashList } from '@shopify/flash-list'
import { useState, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { loadLicenseNotices, type LicenseNotice } from '@/components/settings/license-notices'
import { AppText } from '@/components/ui/AppText'
import { Button } from '@/components/ui/Button'
import { ListGroup } from '@/components/ui/ListGroup'
import { ListGroupCell } from '@/components/ui/ListGroupCell'
import { ListRow } from '@/components/ui/ListRow'
import { Screen } from '@/components/ui/Screen'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { SheetContent } from '@/components/ui/SheetContent'
import { useAsyncAction } from '@/hooks/use-async-action'
import { useOverlays } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import { spacing } from '@/theme/tokens'

function Credits(): JSX.Element {
  return (
    <View style={styles.credits}>
      {strings.licenses.groups.map(({ heading, credits }) => (
        <ListGroup key={heading} heading={heading}>
          {credits.map(credit => (
            <ListRow key={credit.title} {...credit} />
          ))}
        </ListGroup>
      ))}
      <AppText role="heading" variant="detailStrong">
        {strings.licenses.librariesHeading}
      </AppText>
    </View>
  )
}

export function LicensesScreen(): JSX.Element {
  const insets = useSafeAreaInsets()
  const { showSheet } = useOverlays()
  const [notices] = useState(loadLicenseNotices)
  const showNotice = useAsyncAction(({ name, license, text }: LicenseNotice) =>
    showSheet(close => (
      <SheetContent
        title={name}
        message={license}
        actions={
          <Button variant="secondary" label={strings.common.close} onPress={() => close()} />
        }
      >
        <AppText variant="detail">{text}</AppText>
      </SheetContent>
    ))
  )

  return (
    <Screen isBottomInsetHandled>
      <ScreenHeader title={strings.licenses.title} />
      <FlashList
        data={notices}
        renderItem={({ item, index }) => (
          <ListGroupCell isFirst={index === 0} isLast={index === notices.length - 1}>
            <ListRow title={item.name} detail={item.license} onPress={() => showNotice.run(item)} />
          </ListGroupCell>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={Credits}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  credits: { gap: spacing.lg + 4, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
})
