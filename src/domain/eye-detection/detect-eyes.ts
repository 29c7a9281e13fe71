import { getMidpoint } from '../geometry'
import type { Steps } from '../steps'
import { refineEyes, type RefinedEyes } from './eye-refinement'
import { findFaceCandidates, type DetectorInput, type FaceCandidate } from './face-candidates'
import type { ImagePyramid, RgbaImage } from './image-pyramid'
import { loadEyeModel, type Network } from './network'

/** The longest side, in pixels, of the images that the networks are trained on. */
export const MAX_DETECTION_SIZE = 640

const MIN_CONFIDENCE = 0.9
const MIN_SCORE = 0.3
const MIN_FIRST_PASS_CONFIDENCE = 0.1
/** Tried in order. The larger size finds small faces. */
const DETECTOR_INPUTS: readonly DetectorInput[] = [
  { size: 128, quarterTurns: 0 },
  { size: 128, quarterTurns: 2 },
  { size: 320, quarterTurns: 0 },
]

export interface EyeDetection extends FaceCandidate, RefinedEyes {
  /** When false, the points can be anywhere, even outside the image. */
  isConfident: boolean
}

/** Refines once and, unless the confidence is low, averages a further plain and a mirrored pass. */
function* verifyCandidate(
  refiner: Network,
  pyramid: ImagePyramid,
  candidate: FaceCandidate
): Steps<EyeDetection> {
  const { score } = candidate
  const first = yield* refineEyes(refiner, pyramid, candidate, { isMirrored: false })
  if (first.confidence <= MIN_FIRST_PASS_CONFIDENCE) return { ...first, score, isConfident: false }
  const plain = yield* refineEyes(refiner, pyramid, first, { isMirrored: false })
  const mirrored = yield* refineEyes(refiner, pyramid, plain, { isMirrored: true })
  const confidence = (plain.confidence + mirrored.confidence) / 2
  return {
    leftEye: getMidpoint(plain.leftEye, mirrored.leftEye),
    rightEye: getMidpoint(plain.rightEye, mirrored.rightEye),
    confidence,
    score,
    isConfident: confidence > MIN_CONFIDENCE && score > MIN_SCORE,
  }
}

function getRank({ confidence, score }: EyeDetection): number {
  return confidence * Math.sqrt(score)
}

/**
 * Returns the first confident detection or, if there is none, the highest-ranked one. Reduce `image`
 * to `MAX_DETECTION_SIZE` first, with area averaging. The center of its first pixel is (0.5, 0.5).
 */
export function* detectEyes(image: RgbaImage): Steps<EyeDetection> {
  const { pixels, width, height } = image
  if (!(width > 0 && height > 0 && pixels.length === width * height * 4)) {
    throw new RangeError(
      `image is not RGBA: width=${width} height=${height} pixels.length=${pixels.length}`
    )
  }
  const { detector, refiner } = yield* loadEyeModel()
  const pyramid: ImagePyramid = [image]
  const detections: EyeDetection[] = []
  for (const input of DETECTOR_INPUTS) {
    for (const candidate of yield* findFaceCandidates(detector, pyramid, input)) {
      const detection = yield* verifyCandidate(refiner, pyramid, candidate)
      if (detection.isConfident) return detection
      detections.push(detection)
    }
  }
  return detections.reduce((best, next) => (getRank(next) > getRank(best) ? next : best))
}
