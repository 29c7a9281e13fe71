export const settings = {
  title: 'Settings',
  photosHeading: 'Photos',
  dataHeading: 'Your data',
  storageTitle: 'Stored only on this phone',
  storageMessage:
    'No account, no ads, no location. If you delete the app or change phones without a backup, your photos are gone for good.',
  systemBackupTitle: 'Part of your iPhone’s backup',
  systemBackupMessage:
    'If you back up this iPhone to iCloud or a computer, your journal is included. Keep a backup file of your own as well.',
  problemReport: {
    title: 'Share a problem report',
    detail: 'No photos, names or notes in it',
    fileName: 'Purrlapse problem report',
  },
  formatVersion: (version: string): string => `Purrlapse ${version}`,
}

export const unlock = {
  freeTitle: 'Free version',
  freeMessage: 'Whole books, no watermark and more rooms with one purchase',
  unlockedTitle: 'Full version unlocked',
  unlockedMessage: 'Whole books, no watermark and unlimited rooms. Thank you!',
  thanks: 'Thank you for supporting Purrlapse.',
  open: 'Unlock full version',
  title: 'Unlock the full version',
  subtitle: 'Pay once. No subscription.',
  reasons: {
    settings: 'You’re using the free version',
    formatRoom: (catName: string): string => `${catName}’s home is your free room`,
    formatBook: (pageCount: number, freePageCount: number): string =>
      `This book has ${pageCount} pages; the free version exports ${freePageCount}`,
  },
  benefits: {
    books: { title: 'Full book export', detail: 'Every page, ready to print' },
    watermark: { title: 'No watermark', detail: 'On videos, prints, book pages and GIFs' },
    rooms: { title: 'Unlimited rooms', detail: 'Map the whole home' },
  },
  loadingPrice: 'Getting the price…',
  formatBuy: (price: string): string => `Unlock for ${price}`,
  buying: 'Waiting for the store…',
  pending: {
    message: 'Waiting for approval',
    detail: 'The full version unlocks by itself once the store confirms the purchase.',
  },
  reportDeclined: 'My request was declined',
  refused: {
    message: 'The store declined the purchase',
    detail: 'Check your payment method in the store, then try again.',
  },
  notStored: {
    message: 'Not enough storage',
    detail: 'Your purchase is safe. Free up some space, then tap Restore purchase.',
  },
  restore: 'Restore purchase',
  nothingToRestore: {
    message: 'Nothing to restore',
    detail: 'This store account hasn’t bought the full version.',
  },
}
