import '@expo/metro-runtime'
import { Platform } from 'react-native'

import { startInBrowser } from './browser/start-in-browser'

if (Platform.OS === 'web') {
  void startInBrowser()
} else {
  // A phone registers its root component synchronously, and native modules throw in a browser.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  require('./start-on-phone')
}
