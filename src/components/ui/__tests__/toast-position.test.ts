import fc from 'fast-check'

import { getToastOffset, TOAST_GAP } from '../toast-position'

const AREA = { top: 50, bottom: 800 }
const TOAST_HEIGHT = 52
const TAB_BAR = { top: 750, bottom: 844 }

describe('getToastOffset', () => {
  it('leaves the toast at the bottom when it fits under an anchor', () => {
    expect(getToastOffset(AREA, TOAST_HEIGHT, [{ top: 600, bottom: 652 }])).toBe(0)
  })

  it('moves the toast above a tab bar', () => {
    expect(getToastOffset(AREA, TOAST_HEIGHT, [TAB_BAR])).toBe(50 + TOAST_GAP)
  })

  it('moves the toast above a floating button that is above a tab bar', () => {
    const floatingButton = { top: 678, bottom: 734 }

    expect(getToastOffset(AREA, TOAST_HEIGHT, [floatingButton, TAB_BAR])).toBe(122 + TOAST_GAP)
  })

  it('ignores an anchor that has scrolled below the area', () => {
    expect(getToastOffset(AREA, TOAST_HEIGHT, [{ top: 900, bottom: 952 }])).toBe(0)
  })

  it('stops at the top of the area', () => {
    expect(getToastOffset(AREA, TOAST_HEIGHT, [{ top: 0, bottom: 844 }])).toBe(750 - TOAST_HEIGHT)
  })

  it('overlaps no anchor when there is space above them', () => {
    const anchorArbitrary = fc
      .tuple(fc.integer({ min: 300, max: 900 }), fc.integer({ min: 1, max: 200 }))
      .map(([top, height]) => ({ top, bottom: top + height }))
    const property = fc.property(
      fc.array(anchorArbitrary),
      fc.integer({ min: 52, max: 200 }),
      (anchors, height) => {
        const bottom = AREA.bottom - getToastOffset(AREA, height, anchors)
        return anchors.every(anchor => anchor.top >= bottom || anchor.bottom <= bottom - height)
      }
    )

    expect(fc.check(property, { seed: 1 }).counterexample).toBeNull()
  })
})
