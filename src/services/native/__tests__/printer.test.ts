import { printAsync, printToFileAsync } from 'expo-print'

import { printer } from '../printer'

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }))

const URI = 'file:///cache/book.pdf'

it('renders on A4 instead of the default US Letter', async () => {
  printToFileAsync.mockResolvedValue({ uri: URI, numberOfPages: 1 })
  await expect(printer.renderPdf('<p>')).resolves.toBe(URI)
  expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>', width: 595, height: 842 })
})

it('resolves when the user cancels the iOS dialog', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' })
  await expect(printer.printPdf(URI)).resolves.toBeUndefined()
})

it('rejects when the print job fails', async () => {
  const error = { code: 'ERR_PRINTING_JOB_FAILED' }
  printAsync.mockRejectedValue(error)
  await expect(printer.printPdf(URI)).rejects.toBe(error)
})
