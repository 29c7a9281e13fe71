import { formatCount, formatNumber } from '../formats'

function formatLogCount(logCount: number): string {
  return formatCount(logCount, 'sighting')
}

export const rooms = {
  add: 'Add a room',
  empty: {
    title: 'Draw your home',
    formatMessage: (catName: string): string =>
      `Sketch a room, tap where you spot ${catName}, and find out which place is the favorite.`,
    action: 'Draw a room',
  },
  stampNames: {
    bed: 'Bed',
    sofa: 'Sofa',
    table: 'Table',
    litter: 'Litter box',
    window: 'Window',
    door: 'Door',
    plant: 'Plant',
    shelf: 'Shelf',
    catTree: 'Cat tree',
    foodBowl: 'Food bowl',
    cardboardBox: 'Cardboard box',
  },
  walls: 'Walls',
  floor: 'Floor',
  noLogs: 'No sightings yet',
  formatLogCount,
  formatLastLog: (shapeName: string): string => `Last seen: ${shapeName}`,
  editor: {
    formatDefaultName: (roomNumber: number): string =>
      roomNumber === 1 ? 'Our home' : `Room ${roomNumber}`,
    name: 'Room name',
    formatRename: (roomName: string): string => `Rename ${roomName}`,
    undo: 'Undo',
    redo: 'Redo',
    rotate: 'Rotate',
    label: 'Label',
    labelPlaceholder: 'Sunny window, nap corner…',
    deleteShape: 'Delete selected item',
    mode: 'Tool',
    modes: { move: 'Move', draw: 'Draw walls' },
    hints: {
      draw: 'Drag to draw your walls,\nthen add furniture below',
      move: 'Add furniture below,\nor choose Draw walls',
    },
    formatAddStamp: (stampName: string): string => `Add ${stampName.toLowerCase()}`,
    formatCanvasLabel: (shapeCount: number, selectedName: string | null): string =>
      `Floor plan with ${formatCount(shapeCount, 'item')}, ${selectedName ?? 'nothing'} selected`,
    actions: {
      selectNext: 'Select next item',
      addWalls: 'Add walls',
      moveUp: 'Move up',
      moveDown: 'Move down',
      moveLeft: 'Move left',
      moveRight: 'Move right',
      enlarge: 'Make bigger',
      shrink: 'Make smaller',
    },
    formatShapeLimit: (maxCount: number): string => `A room holds up to ${maxCount} items`,
    shapeLimitDetail: 'Delete one to add another.',
    deleteRoom: 'Delete room',
    formatDeleteTitle: (roomName: string): string => `Delete “${roomName}”?`,
    drawing: 'the drawing',
    formatDeleted: (roomName: string): string => `${roomName} was deleted`,
  },
  view: {
    formatSubtitle: (catName: string): string => `Tap where you saw ${catName}`,
    edit: 'Edit room',
    formatMapLabel: (roomName: string, logCount: number): string =>
      `Map of ${roomName} with ${formatLogCount(logCount)}`,
    formatFavorite: (shapeName: string): string => `Favorite spot: ${shapeName}`,
    noFavorite: 'No favorite spot yet',
    chooseShape: 'Choose a spot from a list',
    formatChooseTitle: (catName: string): string => `Where did you see ${catName}?`,
    roomCenter: 'Middle of the room',
    formatNoLogsHint: (catName: string): string =>
      `Tap the map where ${catName} is right now to leave the first paw print.`,
    emptyRange: 'No sightings on these days',
    showAllDays: 'Show all days',
    rangeStart: 'From',
    rangeEnd: 'To',
    formatRange: (start: string, end: string): string => `${start} – ${end}`,
    formatFilteredCount: (shownCount: number, totalCount: number): string =>
      `${formatNumber(shownCount)} of ${formatLogCount(totalCount)}`,
    formatDotCount: (logCount: number): string => (logCount > 99 ? '99+' : String(logCount)),
  },
  log: {
    formatTitle: (catName: string): string => `Spotted ${catName}`,
    note: 'Note',
    notePlaceholder: 'Note (optional)',
    time: 'Time',
    futureTime: 'Choose now or an earlier time.',
    repeat: 'Log here again',
    showEarlier: 'Show earlier sightings',
    saved: 'Sighting saved',
    delete: 'Delete sighting',
    deleteTitle: 'Delete this sighting?',
    deleted: 'Sighting deleted',
  },
}
