import { printAsync, printToFileAsync } from 'expo-print'

import { getErrorCode } from '../error-code'
import type { Printer } from '../outputs'

const A4_SIZE_POINTS = { width: 595, height: 842 }
const IOS_CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE'

export const printer: Printer = {
  async renderPdf(html) {
    const result = await printToFileAsync({ html, ...A4_SIZE_POINTS })
    return result.uri
  },

  async printPdf(uri) {
    try {
      await printAsync({ uri })
    } catch (error) {
      if (getErrorCode(error) !== IOS_CANCELLATION_CODE) throw error
    }
  },
}
