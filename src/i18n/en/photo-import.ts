export const photoImport = {}
