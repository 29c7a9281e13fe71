export const camera = {
  shutter: 'Take photo',
  switchFacing: 'Switch camera',
  overlay: 'Last photo overlay',
  overlayOpacity: 'Overlay strength',
  hideOverlay: 'Hide overlay',
  showOverlay: 'Show overlay',
  formatPercent: (fraction: number): string => `${Math.round(fraction * 100)}%`,
  formatOverlayHint: (name: string, dayCaption: string): string =>
    `Line ${name} up with the photo from ${dayCaption}`,
  formatFirstPhotoHint: (name: string): string =>
    `Put ${name}’s eyes in the rings. Next time, this photo will be your guide.`,
  saved: 'Photo saved',
  savedSideways: 'Sideways? Turn it upright.',
  rotate: 'Rotate',
  denied: {
    title: 'The camera is turned off',
    message:
      'Purrlapse needs it to show the last photo over the live picture. Photos stay on this phone.',
    action: 'Open settings',
  },
  failed: {
    title: 'The camera didn’t start',
    message: 'Another app may be using it. Close that app, then try again.',
  },
  captureFailed: { message: 'The photo wasn’t taken', detail: 'Please try again.' },
}
