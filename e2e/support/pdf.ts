import { execFileSync } from 'node:child_process'

const A4_POINTS = { width: 595, height: 842 }
/** In points from the top left corner. */
const WATERMARK_AREA = { x: 470, y: 775, width: 100, height: 35 }
const PRINTS_AREA = { x: 50, y: 100, width: 495, height: 600 }

function runPoppler(command: string, commandArguments: (string | number)[]): Buffer {
  return execFileSync(command, commandArguments.map(String))
}

/** Returns the fraction of an area's pixels that are clearly darker than paper. */
function getInkFraction(pdfPath: string, pageNumber: number, area: typeof PRINTS_AREA): number {
  const pageOptions = ['-gray', '-r', 72, '-f', pageNumber, '-l', pageNumber]
  const cropOptions = ['-x', area.x, '-y', area.y, '-W', area.width, '-H', area.height]
  const graymap = runPoppler('pdftoppm', [...pageOptions, ...cropOptions, pdfPath])
  const pixels = graymap.subarray(-area.width * area.height)
  return pixels.filter(value => value < 200).length / pixels.length
}

/** Reads a growth book with poppler, which shares no code with the app. */
export function inspectPdf(pdfPath: string) {
  const info = runPoppler('pdfinfo', ['-f', 1, '-l', 9999, pdfPath]).toString()
  const pageSizes = [...info.matchAll(/^Page +(\d+) size: +([\d.]+) x ([\d.]+)/gm)]
  const imageRows = runPoppler('pdfimages', ['-list', pdfPath]).toString().trim().split('\n')
  return {
    title: /^Title: +(.*)$/m.exec(info)?.[1],
    minImageDpi: Math.min(...imageRows.slice(2).map(row => Number(row.trim().split(/ +/).at(-4)))),
    pages: pageSizes.map(match => {
      const [pageNumber, width, height] = match.slice(1).map(Number)
      return {
        isA4: Math.abs(width - A4_POINTS.width) < 2 && Math.abs(height - A4_POINTS.height) < 2,
        isBlank: getInkFraction(pdfPath, pageNumber, PRINTS_AREA) < 0.02,
        hasWatermark: getInkFraction(pdfPath, pageNumber, WATERMARK_AREA) > 0.01,
      }
    }),
  }
}
