// Copies Skia's WebAssembly build to the directory that the dev server serves as static files.
import { copyFileSync } from 'node:fs'
import { createRequire } from 'node:module'

const skiaPath = createRequire(import.meta.url).resolve('@shopify/react-native-skia')
const requireFromSkia = createRequire(skiaPath)

for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
  copyFileSync(
    requireFromSkia.resolve(`canvaskit-wasm/bin/full/${fileName}`),
    new URL(`../public/${fileName}`, import.meta.url)
  )
}
