import { Skia } from '@shopify/react-native-skia'

import { drawWithPaint } from '../primitives'

test('blurs with a mask filter that has no dispose method, as on a phone', () => {
  const createBlur = Skia.MaskFilter.MakeBlur.bind(Skia.MaskFilter)
  jest
    .spyOn(Skia.MaskFilter, 'MakeBlur')
    .mockImplementationOnce((...args) => Object.assign(createBlur(...args), { dispose: undefined }))
  const draw = jest.fn()

  drawWithPaint({ color: 'black', blurSigma: 2 }, draw)

  expect(draw).toHaveBeenCalledTimes(1)
})
