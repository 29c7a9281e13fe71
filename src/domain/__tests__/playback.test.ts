import fc from 'fast-check'

import { createPlaybackState, getFrameDeadlineMs, listLayers, reducePlayback } from '../playback'

function applyActions(state, ...actions) {
  return actions.reduce(reducePlayback, state)
}

function loadQueuedLayers(state) {
  return applyActions(state, ...state.queuedLayers.map(({ key }) => ({ type: 'markReady', key })))
}

function advanceFrame(state) {
  return loadQueuedLayers(reducePlayback(state, { type: 'endFrame' }))
}

function startPlayback(frameCount) {
  return loadQueuedLayers(createPlaybackState(frameCount))
}

/** Every state along a random sequence of actions and image loads. */
const stateSequences = fc
  .tuple(
    fc.constantFrom(1, 2, 3, 5, 3000),
    fc.array(
      fc.tuple(
        fc.constantFrom('play', 'pause', 'toggleLoop', 'endFrame', 'scrub', 'seek', 'markReady'),
        fc.nat()
      ),
      { maxLength: 80, size: 'max' }
    )
  )
  .map(([frameCount, steps]) => {
    const states = [startPlayback(frameCount)]
    for (const [type, number] of steps) {
      const state = states.at(-1)
      const key = state.queuedLayers[number % 2]?.key
      states.push(reducePlayback(state, { type, key, index: number % frameCount }))
    }
    return states
  })

function assertOnEveryState(checkState) {
  fc.assert(fc.property(stateSequences, states => states.forEach(checkState)))
}

test('mounts at most four images', () => {
  assertOnEveryState(state => expect(listLayers(state).length).toBeLessThanOrEqual(4))
})

test('always displays a ready layer after the first one', () => {
  assertOnEveryState(state => expect(state.currentLayer.isReady).toBe(true))
})

test('stacks each layer above the older ones', () => {
  assertOnEveryState(state => {
    const keys = listLayers(state).map(({ key }) => key)
    expect(keys).toEqual([...new Set(keys)].sort((first, second) => first - second))
  })
})

test('displays the requested frame once the queued images load', () => {
  assertOnEveryState(state => {
    const settledState = loadQueuedLayers(loadQueuedLayers(state))
    expect(settledState.currentLayer.index).toBe(state.scrubIndex ?? state.targetIndex)
  })
})

test('holds the current frame while the next image loads', () => {
  const state = applyActions(
    createPlaybackState(3),
    { type: 'markReady', key: 0 },
    { type: 'endFrame' }
  )

  expect(state.currentLayer.index).toBe(0)
})

test('wraps to the first frame when looping', () => {
  const state = reducePlayback(startPlayback(2), { type: 'toggleLoop' })

  expect(advanceFrame(advanceFrame(state))).toMatchObject({
    status: 'playing',
    currentLayer: { index: 0 },
  })
})

test('loads one image at a time during a drag', () => {
  const drag = [100, 200, 300].map(index => ({ type: 'scrub', index }))

  const state = applyActions(startPlayback(10_000), ...drag)

  expect(state.queuedLayers.map(({ index }) => index)).toEqual([100])
})

test('pauses on a seek after the end', () => {
  const endedState = advanceFrame(advanceFrame(startPlayback(2)))

  expect(reducePlayback(endedState, { type: 'seek', index: 0 }).status).toBe('paused')
})

test('does not accumulate timer latency in deadlines', () => {
  const latencies = fc.array(fc.nat(250), { minLength: 600, maxLength: 600 })
  fc.assert(
    fc.property(latencies, latenciesMs => {
      const lastDeadlineMs = latenciesMs.reduce(
        (deadlineMs, latencyMs) => getFrameDeadlineMs(deadlineMs, deadlineMs + latencyMs, 500),
        0
      )
      expect(lastDeadlineMs).toBe(300_000)
    })
  )
})

test('gives a frame that is over half a frame late its full duration', () => {
  expect(getFrameDeadlineMs(1000, 1700, 1000)).toBe(2700)
})
