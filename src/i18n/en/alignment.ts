export const alignment = {}
