import { useNavigation } from '@react-navigation/native'

import { writeJpegExport } from '@/export/export-files'
import { yieldToEventLoop } from '@/utils/async'

import { useServices } from './use-app-context'

type ShareJpeg = (baseName: string, encodeJpeg: () => Promise<Uint8Array>) => Promise<void>

/** Returns a function that shares `<baseName>.jpg`, unless the screen loses focus while encoding. */
export function useJpegSharing(): ShareJpeg {
  const services = useServices()
  const navigation = useNavigation()
  return async (baseName, encodeJpeg) => {
    // Encoding blocks JavaScript, so the caller's busy state has to render first.
    await yieldToEventLoop()
    const uri = await writeJpegExport(services, baseName, await encodeJpeg())
    if (navigation.isFocused()) await services.sharing.shareFile(uri, 'image/jpeg')
  }
}
