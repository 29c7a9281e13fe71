import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import type { CloseSheet } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import { useTheme } from '@/theme/ThemeProvider'
import { radii, spacing } from '@/theme/tokens'

import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { SheetContent } from '../ui/SheetContent'

const MAX_LISTED_NAME_COUNT = 3

interface ImportResultSheetProps {
  importedCount: number
  unreadableNames: readonly string[]
  isAlignmentAutomatic: boolean
  /** Receives true when the user chooses to align the photos. */
  close: CloseSheet<boolean>
}

/** Its height is bounded, whatever the number and the length of `names`. */
function UnreadableNames({ names }: { names: readonly string[] }): JSX.Element {
  const { warningContainer } = useTheme()
  const { formatUnreadable, formatMore } = strings.photoImport.result
  const unlistedCount = names.length - MAX_LISTED_NAME_COUNT
  return (
    <View style={[styles.names, { backgroundColor: warningContainer }]}>
      <AppText variant="detailStrong">{formatUnreadable(names.length)}</AppText>
      {names.slice(0, MAX_LISTED_NAME_COUNT).map((name, index) => (
        <AppText key={index} variant="detail" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </AppText>
      ))}
      {unlistedCount > 0 && <AppText variant="detail">{formatMore(unlistedCount)}</AppText>}
    </View>
  )
}

export function ImportResultSheet(props: ImportResultSheetProps): JSX.Element {
  const { importedCount, unreadableNames, isAlignmentAutomatic, close } = props
  const { formatImported, result } = strings.photoImport
  const hasPhotos = importedCount > 0
  return (
    <SheetContent
      icon={hasPhotos ? 'check' : 'alert-circle-outline'}
      title={formatImported(importedCount)}
      message={hasPhotos && !isAlignmentAutomatic ? result.message : undefined}
      actions={
        <>
          {hasPhotos && <Button label={result.align} onPress={() => close(true)} />}
          <Button
            variant="secondary"
            label={hasPhotos ? result.later : strings.common.close}
            onPress={() => close(false)}
          />
        </>
      }
    >
      {unreadableNames.length > 0 && <UnreadableNames names={unreadableNames} />}
    </SheetContent>
  )
}

const styles = StyleSheet.create({
  names: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.card },
})
