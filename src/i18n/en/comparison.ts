export const comparison = {
  title: 'Then and now',
  closingTitle: 'Look how you grew',
  shape: 'Shape',
  shapes: { story: 'Story', square: 'Square' },
  hint: 'Tap a print to choose another photo',
  missingHint: 'A photo is missing or damaged. Choose another, or restore a backup.',
  slots: {
    earlier: { label: 'Then', chooserTitle: 'Choose the “then” photo' },
    later: { label: 'Now', chooserTitle: 'Choose the “now” photo' },
  },
  empty: {
    title: 'It takes two photos',
    formatMessage: (name: string, photoCount: number): string =>
      photoCount === 0
        ? `Take one of ${name} today and another later, then see them side by side.`
        : `Take one more of ${name} to see it side by side with the first.`,
    action: 'Open the camera',
  },
}
