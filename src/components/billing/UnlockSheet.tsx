import type { JSX } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { useAppContext, useAppState } from '@/hooks/use-app-context'
import { strings } from '@/i18n/strings'
import { isUnlocked } from '@/store/app-context'
import { clearPendingPurchase, isAwaitingApproval } from '@/store/purchase-actions'
import { MAX_HEADING_FONT_SCALE, MAX_PINNED_FONT_SCALE, spacing } from '@/theme/tokens'

import { UnlockArtwork } from './UnlockArtwork'
import { usePurchaseFlow, type PurchaseFlow } from './use-purchase-flow'
import { usePurchaseRestore } from './use-purchase-restore'
import { AppText } from '../ui/AppText'
import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'
import { IconBadge } from '../ui/Icon'
import { SheetContent } from '../ui/SheetContent'
import { useAnnouncement } from '../ui/use-announcement'

/** The window height, at a font scale of 1, below which the artwork would displace a benefit. */
const MIN_HEIGHT_FOR_ARTWORK = 660

const BENEFITS = [
  { icon: 'book-open-page-variant-outline', ...strings.unlock.benefits.books },
  { icon: 'water-off-outline', ...strings.unlock.benefits.watermark },
  { icon: 'floor-plan', ...strings.unlock.benefits.rooms },
] as const

interface UnlockSheetProps {
  reason: string
  close: () => void
}

export function UnlockSheet({ reason, close }: UnlockSheetProps): JSX.Element {
  const hasUnlock = useAppState(isUnlocked)
  const flow = usePurchaseFlow()
  useAnnouncement(hasUnlock ? strings.unlock.unlockedTitle : null)
  const { height, fontScale } = useWindowDimensions()
  return (
    <SheetContent
      actions={
        hasUnlock ? (
          <Button label={strings.common.done} onPress={close} />
        ) : (
          <PurchaseActions flow={flow} />
        )
      }
    >
      {!hasUnlock && (
        <AppText variant="detailStrong" color="link" isCentered>
          {reason}
        </AppText>
      )}
      {height / fontScale >= MIN_HEIGHT_FOR_ARTWORK && <UnlockArtwork />}
      <View style={styles.heading}>
        <AppText
          role="heading"
          variant="headline"
          isCentered
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        >
          {hasUnlock ? strings.unlock.unlockedTitle : strings.unlock.title}
        </AppText>
        <AppText color="onSurfaceVariant" isCentered>
          {hasUnlock ? strings.unlock.thanks : strings.unlock.subtitle}
        </AppText>
      </View>
      {BENEFITS.map(({ icon, title, detail }) => (
        <View key={title} style={styles.benefit}>
          <IconBadge name={hasUnlock ? 'check' : icon} />
          <View style={styles.benefitText}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="detail" color="onSurfaceVariant">
              {detail}
            </AppText>
          </View>
        </View>
      ))}
    </SheetContent>
  )
}

function PurchaseButton({
  flow,
  isDisabled,
}: {
  flow: PurchaseFlow
  isDisabled: boolean
}): JSX.Element {
  const { price, reloadPrice, purchase } = flow
  return price.status === 'ready' ? (
    <Button
      label={purchase.isRunning ? strings.unlock.buying : strings.unlock.formatBuy(price.text)}
      isBusy={purchase.isRunning}
      isDisabled={isDisabled}
      onPress={purchase.run}
    />
  ) : (
    <Button
      label={price.status === 'loading' ? strings.unlock.loadingPrice : strings.common.tryAgain}
      isBusy={price.status === 'loading'}
      onPress={reloadPrice}
    />
  )
}

function PurchaseActions({ flow }: { flow: PurchaseFlow }): JSX.Element {
  const context = useAppContext()
  const { clock } = context.services
  const isPending = useAppState(state => isAwaitingApproval(state, clock.getCurrentTime()))
  const restore = usePurchaseRestore()
  return (
    <>
      {isPending && (
        <Banner
          maxFontScale={MAX_PINNED_FONT_SCALE}
          icon="clock-outline"
          isAnnounced
          title={strings.unlock.pending.message}
          message={strings.unlock.pending.detail}
          action={{
            label: strings.unlock.reportDeclined,
            onPress: () => void clearPendingPurchase(context),
          }}
        />
      )}
      {!isPending && flow.notice && (
        <Banner
          maxFontScale={MAX_PINNED_FONT_SCALE}
          icon="information-outline"
          isAnnounced
          title={flow.notice.message}
          message={flow.notice.detail}
        />
      )}
      {!isPending && <PurchaseButton flow={flow} isDisabled={restore.isRunning} />}
      <Button
        variant="text"
        label={strings.unlock.restore}
        isBusy={restore.isRunning}
        isDisabled={flow.purchase.isRunning}
        onPress={restore.run}
      />
    </>
  )
}

const styles = StyleSheet.create({
  heading: { marginVertical: spacing.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
})
