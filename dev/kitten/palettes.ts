import type { KittenPose } from './kitten-pose'
import { getCyclicItem } from './seeded-random'

export interface CoatColors {
  light: string
  base: string
  shade: string
  stripe: string
  outline: string
  cream: string
  /** From the top of the iris to its bottom. */
  adultIris: string[]
}

export interface RoomColors {
  wall: string
  wallpaper: string
  floor: string
  floorLine: string
  fabric: string
  fabricLight: string
  fabricShade: string
  accent: string
  accentShade: string
}

export const WHITE = '#FFFDF8'
export const SHADOW_COLOR = '#4A2C3A'
export const PINK = '#F78F96'

export const COAT_COLORS: Record<KittenPose['coat'], CoatColors> = {
  ginger: {
    light: '#FFCB85',
    base: '#F9AC58',
    shade: '#E88B3E',
    stripe: '#D56F2C',
    outline: '#A85428',
    cream: '#FFF6E6',
    adultIris: ['#2F6B45', '#7DB356', '#DDEB8A'],
  },
  gray: {
    light: '#D3D3DC',
    base: '#B0B1BF',
    shade: '#8D8EA1',
    stripe: '#62637A',
    outline: '#504F66',
    cream: '#FCFAF8',
    adultIris: ['#96591A', '#E0A030', '#FFE58F'],
  },
}

const ROOM_COLORS: [RoomColors, ...RoomColors[]] = [
  {
    wall: '#C9E5DA',
    wallpaper: '#D6EDE3',
    floor: '#EBCDA6',
    floorLine: '#DDB98C',
    fabric: '#F58A7B',
    fabricLight: '#FCAE9F',
    fabricShade: '#D96A60',
    accent: '#5BA6C9',
    accentShade: '#3D83A8',
  },
  {
    wall: '#FBD9D5',
    wallpaper: '#FDE5E0',
    floor: '#F3DFC4',
    floorLine: '#E5CBA9',
    fabric: '#6DB5AC',
    fabricLight: '#9AD2C8',
    fabricShade: '#4C938D',
    accent: '#F0705F',
    accentShade: '#CB4F45',
  },
  {
    wall: '#C6DDF2',
    wallpaper: '#D4E7F7',
    floor: '#E8C9A4',
    floorLine: '#D8B387',
    fabric: '#F29CA8',
    fabricLight: '#FAC0C6',
    fabricShade: '#D67A8B',
    accent: '#4FAE9B',
    accentShade: '#348A7A',
  },
  {
    wall: '#D5CCEC',
    wallpaper: '#DFD8F2',
    floor: '#E6C8B2',
    floorLine: '#D5B298',
    fabric: '#7C94D1',
    fabricLight: '#A6B8E6',
    fabricShade: '#5D73B2',
    accent: '#EE7C92',
    accentShade: '#C95872',
  },
  {
    wall: '#FCEBC4',
    wallpaper: '#FEF3D8',
    floor: '#DDB793',
    floorLine: '#CBA17A',
    fabric: '#86B48A',
    fabricLight: '#B0D2AB',
    fabricShade: '#63946D',
    accent: '#9283D0',
    accentShade: '#6F60AE',
  },
]

export function getRoomColors(pose: KittenPose): RoomColors {
  return getCyclicItem(ROOM_COLORS, pose.paletteIndex)
}
