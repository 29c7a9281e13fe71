export const timeline = {
  camera: 'Camera',
  play: 'Play',
  select: 'Select',
  showGrid: 'Show as grid',
  showList: 'Show as list',
  photoMissing: 'Photo missing',
  choosePhoto: 'Choose a photo',
  empty: {
    title: 'Take the first photo',
    formatMessage: (name: string): string =>
      `Every photo after it lines up with the last, so you can watch ${name} grow.`,
    action: 'Open the camera',
  },
}
