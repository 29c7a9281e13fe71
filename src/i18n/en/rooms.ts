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
  formatFloorNear: (shapeName: string, isLabel: boolean): string =>
    `Floor by ${isLabel ? shapeName : `the ${shapeName.toLowerCase()}`}`,
  formatFloorIn: (areaName: string): string => `Floor in ${areaName}`,
  regions: [
    ['top left', 'top', 'top right'],
    ['left', 'middle', 'right'],
    ['bottom left', 'bottom', 'bottom right'],
  ],
  removed: 'removed',
  formatQualifiedName: (name: string, qualifier: string): string => `${name} (${qualifier})`,
  formatNumberedName: (name: string, number: number): string => `${name} ${number}`,
  noLogs: 'No sightings yet',
  formatLogCount,
  formatLastLog: (shapeName: string): string => `Last seen: ${shapeName}`,
  start: {
    title: 'Start a room',
    blank: 'Draw a new room',
    formatCopy: (roomName: string): string => `Copy “${roomName}”`,
    formatCopyDetail: (catName: string): string => `${catName}’s drawing, without the sightings`,
  },
  draft: {
    title: 'Unsaved drawing',
    resume: 'Continue',
    restored: 'Your unsaved drawing is back',
  },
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
    blankRoom: {
      title: 'Save an empty room?',
      message: 'Nothing is drawn yet, and this would be the one room of the free version.',
      confirmLabel: 'Save empty room',
      cancelLabel: 'Keep drawing',
    },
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
    mode: 'View',
    modes: { logs: 'Sightings', spots: 'Favorite spots' },
    chooseShape: 'Choose a spot from a list',
    formatChooseTitle: (catName: string): string => `Where did you see ${catName}?`,
    roomCenter: 'Middle of the room',
    formatNoLogsHint: (catName: string): string =>
      `Tap the map where ${catName} is right now to leave the first paw print.`,
    emptyRange: 'No sightings on these days',
    showAllDays: 'Show all days',
    formatDotCount: (logCount: number): string => (logCount > 99 ? '99+' : String(logCount)),
  },
  range: {
    title: 'Days to show',
    presets: { today: 'Today', week: '7 days', month: '30 days', all: 'All' },
    start: 'From',
    end: 'To',
    apply: 'Show these days',
    formatRange: (start: string, end: string): string =>
      // No-break spaces keep each date on one line.
      [start, end].map(date => date.replaceAll(' ', '\u00A0')).join(' – '),
    formatButton: (rangeText: string): string => `Days to show, ${rangeText}`,
    formatFilteredCount: (shownCount: number, totalCount: number): string =>
      `${formatNumber(shownCount)} of ${formatLogCount(totalCount)}`,
  },
  spots: {
    usualPeriods: {
      morning: 'mostly mornings',
      afternoon: 'mostly afternoons',
      evening: 'mostly evenings',
      night: 'mostly at night',
    },
    formatAdd: (spotTitle: string): string => `Log a sighting now: ${spotTitle}`,
    formatLogged: (spotTitle: string): string => `Sighting saved: ${spotTitle}`,
  },
  log: {
    formatTitle: (catName: string): string => `Spotted ${catName}`,
    editTitle: 'Edit sighting',
    note: 'Note',
    notePlaceholder: 'Add a note (optional)',
    time: 'Time',
    now: 'Now',
    saveNew: 'Save new sighting',
    futureTime: 'Choose now or an earlier time.',
    repeat: 'Log here again',
    earlier: 'Earlier here',
    formatShowMore: (logCount: number): string => `Show more (${formatNumber(logCount)})`,
    saved: 'Sighting saved',
    delete: 'Delete sighting',
    deleteTitle: 'Delete this sighting?',
    deleted: 'Sighting deleted',
  },
}
