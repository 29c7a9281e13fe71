export const camera = {
  shutter: 'Take photo',
  switchFacing: 'Switch camera',
  flip: 'Flip',
  attention: 'Look here',
  soundFailed: 'The sound couldn’t be played',
  turnTorchOn: 'Turn on the flashlight',
  turnTorchOff: 'Turn off the flashlight',
  zoom: {
    label: 'Zoom',
    inherited: 'Zoom as last time',
    changed: 'Zoomed in',
    formatReset: (status: string): string => `${status}, zoom out`,
  },
  overlay: 'Last photo overlay',
  overlayOpacity: 'Overlay strength',
  hideOverlay: 'Hide overlay',
  showOverlay: 'Show overlay',
  formatPercent: (fraction: number): string => `${Math.round(fraction * 100)}%`,
  formatOverlayHint: (name: string, dayNumber: number): string =>
    `Line ${name} up with the photo from ${dayNumber < 1 ? 'before Day 1' : `Day ${dayNumber}`}`,
  formatFirstPhotoHint: (name: string): string =>
    `Put ${name}’s eyes in the rings. Next time, this photo will be your guide.`,
  saved: 'Photo saved',
  savedSideways: 'Sideways? Turn it upright.',
  rotate: 'Rotate',
  retake: 'Retake',
  retakeOutcomes: {
    deleted: 'The first one is in Recently deleted.',
    kept: 'The first one couldn’t be removed.',
  },
  galleryCopy: {
    setting: {
      title: 'Copy new photos to gallery',
      detail: 'So your phone’s own backup has them',
    },
    offer: {
      title: 'Copy new photos to your gallery?',
      message:
        'Then your phone’s own backup has them too, starting with this one. You can change it in Settings.',
      confirmLabel: 'Copy new photos',
      cancelLabel: 'No thanks',
    },
    denied: {
      title: 'Purrlapse can’t add to your gallery',
      message:
        'Allow it to add photos in your phone’s settings, then turn on “Copy new photos to gallery” in Purrlapse’s Settings.',
      confirmLabel: 'Open settings',
    },
    failure: {
      message: 'Photo saved, but not copied to your gallery',
      details: {
        denied: 'Allow Purrlapse to add photos in your phone’s settings.',
        failed: 'To try again, open it and choose Save to gallery.',
      },
    },
  },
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
