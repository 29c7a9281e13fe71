import { use, useEffect, useRef, useState } from 'react'

import { StorageFullError } from '@/domain/errors'
import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction, type AsyncAction } from '@/hooks/use-async-action'
import { useOverlays, type ToastMessage } from '@/hooks/use-overlays'
import { getErrorMessage, type ErrorMessage } from '@/i18n/error-messages'
import { strings } from '@/i18n/strings'
import { purchaseUnlock } from '@/store/purchase-actions'

import { SheetStateContext } from '../ui/sheet-context'

type Price = { status: 'loading' } | { status: 'failed' } | { status: 'ready'; text: string }

export interface PurchaseFlow {
  price: Price
  reloadPrice: () => void
  purchase: AsyncAction<[]>
  /** Why the app is still locked after the last attempt. */
  notice: ErrorMessage | null
}

export function usePurchaseFlow(): PurchaseFlow {
  const context = useAppContext()
  const { showToast } = useOverlays()
  const { isClosing } = use(SheetStateContext)
  const isSheetOpenRef = useRef(true)
  const [price, setPrice] = useState<Price>({ status: 'loading' })
  const [notice, setNotice] = useState<ErrorMessage | null>(null)

  useEffect(() => {
    if (price.status !== 'loading') return
    context.services.billing.getProduct().then(
      text => setPrice({ status: 'ready', text }),
      (error: unknown) => {
        context.services.logger.logError('getProduct', error)
        setPrice({ status: 'failed' })
      }
    )
  }, [context, price])

  useEffect(() => {
    isSheetOpenRef.current = !isClosing
    return () => {
      isSheetOpenRef.current = false
    }
  }, [isClosing])

  /** The store can answer while the sheet closes or afterwards, when only a toast stays visible. */
  function reportLateOutcome(toast: ToastMessage): void {
    if (!isSheetOpenRef.current) showToast(toast)
  }

  function reportFailure(message: ErrorMessage): void {
    setNotice(message)
    reportLateOutcome({ ...message, tone: 'error' })
  }

  const purchase = useAsyncAction(async () => {
    setNotice(null)
    try {
      const status = await purchaseUnlock(context)
      if (status === 'refused') reportFailure(strings.unlock.refused)
      if (status === 'pending') reportLateOutcome({ ...strings.unlock.pending, tone: 'info' })
      if (status === 'purchased') {
        context.services.haptics.play('success')
        reportLateOutcome({ message: strings.unlock.unlockedTitle })
      }
    } catch (error) {
      context.services.logger.logError('purchaseUnlock', error)
      const isPaid = error instanceof StorageFullError
      reportFailure(isPaid ? strings.unlock.notStored : getErrorMessage(error))
    }
  })

  return {
    price,
    reloadPrice: () => setPrice({ status: 'loading' }),
    purchase,
    notice: price.status === 'failed' ? strings.errors.storeUnreachable : notice,
  }
}
