/** The pencil colors of room canvases, which are the same in every theme. */
export const roomColors = {
  grid: '#DDD3C4',
  blue: '#8FBFE6',
  lightBlue: '#D6EAF9',
  pink: '#F7A596',
  lightPink: '#FFE9E3',
  wood: '#E3BB72',
  lightWood: '#F6E3BD',
  kibble: '#B5793F',
  green: '#A5D9A7',
  heatGlow: '#FFBE6B',
  granule: '#9C8F7A',
} as const
