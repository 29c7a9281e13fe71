// Playwright serializes these functions and runs them in the page, so each is self-contained.

/**
 * Resolves once images have loaded and the DOM and finite animations have been still for 250 ms.
 * A screen that never stops, such as playback, resolves after 6 s.
 */
export async function waitUntilSettled(): Promise<void> {
  const quietPeriodMs = 250
  const quietFrameCount = 4
  const deadline = performance.now() + 6000

  let lastActivityTime = performance.now()
  let frameCount = 0
  const recordActivity = () => {
    lastActivityTime = performance.now()
    frameCount = 0
  }
  const isBusy = () =>
    document.querySelector('[data-testid="sheet-touch-blocker"]') !== null ||
    document.fonts.status === 'loading' ||
    window.purrlapse?.standIns.images.activeConversionCount > 0 ||
    [...document.images].some(
      image => !image.complete && image.checkVisibility({ visibilityProperty: true })
    ) ||
    document
      .getAnimations()
      .some(
        animation =>
          animation.playState === 'running' &&
          animation.effect.getComputedTiming().endTime !== Infinity
      )
  const isSettled = () =>
    frameCount >= quietFrameCount && performance.now() - lastActivityTime >= quietPeriodMs

  const observer = new MutationObserver(recordActivity)
  observer.observe(document.body, {
    attributes: true,
    characterData: true,
    childList: true,
    subtree: true,
  })
  while (!isSettled() && performance.now() < deadline) {
    await new Promise(requestAnimationFrame)
    frameCount += 1
    if (isBusy()) recordActivity()
  }
  observer.disconnect()
}

/**
 * Imitates a phone's text size setting, which react-native-web lacks, and returns the function
 * that undoes it. The scaling props never reach the DOM, so they are read from React's fibers.
 */
export function scaleText(fontScale: number): () => void {
  function getScale(element: HTMLElement): number {
    const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber$'))
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {}
      if (allowFontScaling === false) return 1
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier)
    }
    return fontScale
  }

  const texts = [
    ...document.querySelectorAll<HTMLElement>('[dir], [dir] span, input, textarea'),
  ].map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element)
    const inlineStyle = { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight }
    return { element, fontSize, lineHeight, inlineStyle }
  })
  for (const { element, fontSize, lineHeight } of texts) {
    const scale = getScale(element)
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`
  }
  return () =>
    texts.forEach(({ element, inlineStyle }) => Object.assign(element.style, inlineStyle))
}
