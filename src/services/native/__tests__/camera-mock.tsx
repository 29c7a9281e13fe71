import { Component } from 'react'

import { writeCacheFile } from './file-system-mock'
import { createSolidFrame } from '../../../../dev/camera.fake'

/** Android's camera provider, which all views share. */
export const cameraProvider = { boundView: null }

const FRAME_SIZES = { back: { width: 96, height: 128 }, front: { width: 48, height: 64 } }
const NATIVE_TRANSACTION_DELAY_MS = 16

export const Camera = {
  getCameraPermissionsAsync: async () => ({ status: 'granted' }),
  requestCameraPermissionsAsync: async () => ({ status: 'granted' }),
}

/** Follows ExpoCameraView.kt: a destroyed view unbinds every camera, also one bound in that frame. */
export class CameraView extends Component {
  componentDidMount() {
    cameraProvider.boundView = this
    this.timer = setTimeout(() => {
      if (cameraProvider.boundView === this) this.props.onCameraReady()
    }, 2 * NATIVE_TRANSACTION_DELAY_MS)
  }

  componentWillUnmount() {
    clearTimeout(this.timer)
    setTimeout(() => (cameraProvider.boundView = null), NATIVE_TRANSACTION_DELAY_MS)
  }

  async takePictureAsync() {
    if (cameraProvider.boundView !== this) return new Promise(() => undefined)
    const { bytes, width, height } = createSolidFrame(0, FRAME_SIZES[this.props.facing])
    return { uri: writeCacheFile('Camera', 'jpg', bytes), width, height }
  }

  render() {
    return null
  }
}
