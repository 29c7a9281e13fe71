export const playback = {}
