/** One mounted image. A looping playback can mount a frame twice, under different keys. */
export interface FrameLayer {
  key: number
  index: number
  /** True once the image is decoded, or known to be unreadable. */
  isReady: boolean
}

export interface PlaybackState {
  frameCount: number
  status: 'playing' | 'paused' | 'ended'
  isLooping: boolean
  /** The frame to display. `currentLayer` lags behind it until that frame's layer is ready. */
  targetIndex: number
  /** The slider's value during a drag, and null otherwise. */
  scrubIndex: number | null
  /** Stays opaque beneath `currentLayer`, which fades in over it. */
  previousLayer: FrameLayer | null
  currentLayer: FrameLayer | null
  /** Transparent layers that load the next frames, in display order. */
  queuedLayers: FrameLayer[]
  nextLayerKey: number
}

export type PlaybackAction =
  | { type: 'play' | 'pause' | 'toggleLoop' | 'endFrame' }
  | { type: 'scrub' | 'seek'; index: number }
  | { type: 'markReady'; key: number }

/** With the previous and current layers, this makes at most four mounted images. */
const QUEUED_LAYER_COUNT = 2

export function isTargetDisplayed(state: PlaybackState): boolean {
  return state.currentLayer?.index === state.targetIndex
}

function applyAction(state: PlaybackState, action: PlaybackAction): PlaybackState {
  const { status, targetIndex, frameCount, isLooping } = state
  const statusAfterSeek = status === 'ended' ? 'paused' : status
  switch (action.type) {
    case 'play':
      return { ...state, status: 'playing', targetIndex: status === 'ended' ? 0 : targetIndex }
    case 'pause':
      return status === 'playing' ? { ...state, status: 'paused' } : state
    case 'toggleLoop':
      return { ...state, isLooping: !isLooping }
    case 'endFrame':
      if (status !== 'playing') return state
      if (targetIndex === frameCount - 1 && !isLooping) return { ...state, status: 'ended' }
      return { ...state, targetIndex: (targetIndex + 1) % frameCount }
    case 'scrub':
      return { ...state, status: statusAfterSeek, scrubIndex: action.index }
    case 'seek':
      return { ...state, status: statusAfterSeek, scrubIndex: null, targetIndex: action.index }
    case 'markReady':
      return {
        ...state,
        queuedLayers: state.queuedLayers.map(layer =>
          layer.key === action.key ? { ...layer, isReady: true } : layer
        ),
      }
  }
}

function displayTargetIfReady(state: PlaybackState): PlaybackState {
  const layer = state.queuedLayers.find(({ index }) => index === state.targetIndex)
  if (isTargetDisplayed(state) || !layer?.isReady) return state
  return {
    ...state,
    previousLayer: state.currentLayer,
    currentLayer: layer,
    queuedLayers: state.queuedLayers.filter(({ key }) => key > layer.key),
  }
}

/** A drag is faster than decoding, so each load finishes before the slider's latest value is requested. */
function applyScrubIndex(state: PlaybackState): PlaybackState {
  if (state.scrubIndex === null || !isTargetDisplayed(state)) return state
  return displayTargetIfReady({ ...state, targetIndex: state.scrubIndex })
}

function listIndexesToLoad(state: PlaybackState): number[] {
  const { targetIndex, frameCount, scrubIndex } = state
  if (scrubIndex !== null) return isTargetDisplayed(state) ? [] : [targetIndex]
  const firstIndex = isTargetDisplayed(state) ? targetIndex + 1 : targetIndex
  const length = Math.min(QUEUED_LAYER_COUNT, frameCount)
  return Array.from({ length }, (_, offset) => (firstIndex + offset) % frameCount)
}

/** Keeps keys ascending, so that a layer always lies above the one that it replaces. */
function updateQueue(state: PlaybackState): PlaybackState {
  let { nextLayerKey } = state
  const queuedLayers: FrameLayer[] = []
  for (const index of listIndexesToLoad(state)) {
    const lastKey = queuedLayers.at(-1)?.key ?? -1
    const mountedLayer = state.queuedLayers.find(
      layer => layer.index === index && layer.key > lastKey
    )
    queuedLayers.push(mountedLayer ?? { key: nextLayerKey++, index, isReady: false })
  }
  return { ...state, queuedLayers, nextLayerKey }
}

/** `frameCount` must be at least 1. A single frame does not loop. */
export function createPlaybackState(frameCount: number, isLooping = false): PlaybackState {
  return updateQueue({
    frameCount,
    status: 'playing',
    isLooping: isLooping && frameCount > 1,
    targetIndex: 0,
    scrubIndex: null,
    previousLayer: null,
    currentLayer: null,
    queuedLayers: [],
    nextLayerKey: 0,
  })
}

export function reducePlayback(state: PlaybackState, action: PlaybackAction): PlaybackState {
  return updateQueue(applyScrubIndex(displayTargetIfReady(applyAction(state, action))))
}

/** Lists the layers to mount, from bottom to top. */
export function listLayers(state: PlaybackState): FrameLayer[] {
  const { previousLayer, currentLayer, queuedLayers } = state
  return [previousLayer, currentLayer, ...queuedLayers].filter(layer => layer !== null)
}

/**
 * Returns the time at which a frame displayed at `nowMs` ends. It counts from the previous
 * deadline, so timer latency does not accumulate. A frame that is more than half of `durationMs`
 * late starts a new schedule instead, so no photo is cut short to catch up.
 */
export function getFrameDeadlineMs(
  previousDeadlineMs: number | null,
  nowMs: number,
  durationMs: number
): number {
  const isOnSchedule = previousDeadlineMs !== null && nowMs - previousDeadlineMs <= durationMs / 2
  return (isOnSchedule ? previousDeadlineMs : nowMs) + durationMs
}
