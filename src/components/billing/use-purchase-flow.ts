import { useEffect, useState } from 'react'

import { StorageFullError } from '@/domain/errors'
import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction, type AsyncAction } from '@/hooks/use-async-action'
import { getErrorMessage, type ErrorMessage } from '@/i18n/error-messages'
import { strings } from '@/i18n/strings'
import { purchaseUnlock } from '@/store/purchase-actions'

type Price = { status: 'loading' } | { status: 'failed' } | { status: 'ready'; text: string }

interface PurchaseFlow {
  price: Price
  reloadPrice: () => void
  purchase: AsyncAction<[]>
  /** Why the app is still locked after the last attempt. */
  notice: ErrorMessage | null
}

export function usePurchaseFlow(): PurchaseFlow {
  const context = useAppContext()
  const [price, setPrice] = useState<Price>({ status: 'loading' })
  const [notice, setNotice] = useState<ErrorMessage | null>(null)

  useEffect(() => {
    if (price.status !== 'loading') return
    context.services.billing.getProduct().then(
      text => setPrice({ status: 'ready', text }),
      () => setPrice({ status: 'failed' })
    )
  }, [context, price])

  const purchase = useAsyncAction(async () => {
    setNotice(null)
    try {
      const status = await purchaseUnlock(context)
      if (status === 'purchased') context.services.haptics.play('success')
      if (status === 'pending' || status === 'refused') setNotice(strings.unlock[status])
    } catch (error) {
      const isPaid = error instanceof StorageFullError
      setNotice(isPaid ? strings.unlock.notStored : getErrorMessage(error))
    }
  })

  return {
    price,
    reloadPrice: () => setPrice({ status: 'loading' }),
    purchase,
    notice: price.status === 'failed' ? strings.errors.storeUnreachable : notice,
  }
}
